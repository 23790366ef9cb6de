import { useWindowDimensions } from 'react-native';

import { deviceKind, ownTextScale } from '../../lib/device/display';

const TABLET_SHORT_SIDE = 600;
const TWO_PANE_WIDTH = 720;

function formOf(width, height) {
    if (deviceKind) return deviceKind === 'tv' ? 'tv' : 'watch';
    return Math.min(width, height) >= TABLET_SHORT_SIDE ? 'tablet' : 'phone';
}

/** Sorts the screen into 'watch', 'phone', 'tablet' or 'tv'. `textScale` is the user's text size, 1 by default. */
export default function useScreenSize() {
    const { width, height, fontScale } = useWindowDimensions();
    const form = formOf(width, height);

    return {
        width,
        height,
        form,
        round: deviceKind === 'watch-round',
        twoPanes: form === 'tablet' && width >= TWO_PANE_WIDTH,
        textScale: fontScale * ownTextScale,
    };
}
