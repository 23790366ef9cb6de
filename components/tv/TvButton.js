import { useState } from 'react';
import { useTheme } from 'react-native-paper';

import { useRemoteFocus } from '../../lib/device/remote';
import Tappable from '../ui/Tappable';
import { RADIUS } from '../ui/theme';

/** A card that shows when the remote is on it. It takes the remote on appearing when `preferred`. */
export default function TvButton({ preferred, scale, style, ...props }) {
    const { colors } = useTheme();
    const [focused, setFocused] = useState(false);
    const look = {
        // The border shows the focus, in place of a browser's ring.
        outlineStyle: 'solid',
        outlineWidth: 0,
        padding: 28 * scale,
        borderRadius: RADIUS.card * scale,
        borderWidth: 4 * scale,
        borderColor: focused ? colors.accent : colors.hairline,
        backgroundColor: focused ? colors.mutedSurface : colors.surface,
    };

    return (
        <Tappable
            {...useRemoteFocus(preferred)}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={[look, style]}
            {...props}
        />
    );
}
