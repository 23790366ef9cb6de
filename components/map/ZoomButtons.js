import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { t } from '../../lib/text';
import RoundButton from '../ui/RoundButton';
import { SPACE, TOUCH_TARGET } from '../ui/theme';

export const ZOOM_STEP = 1.75;
/** The corner that the buttons take. */
export const ZOOM_CORNER = { width: TOUCH_TARGET + SPACE.sm, height: 2 * (TOUCH_TARGET + SPACE.sm) };

export default function ZoomButtons({ side, onZoom }) {
    const { colors } = useTheme();
    const look = [styles.button, { backgroundColor: colors.surface, borderColor: colors.outline }];

    return (
        <View style={[styles.buttons, { [side]: SPACE.sm }]}>
            <RoundButton icon="plus" label={t('map.zoomIn')} style={look} onPress={() => onZoom(ZOOM_STEP)} />
            <RoundButton icon="minus" label={t('map.zoomOut')} style={look} onPress={() => onZoom(1 / ZOOM_STEP)} />
        </View>
    );
}

const styles = StyleSheet.create({
    buttons: { position: 'absolute', zIndex: 1, bottom: SPACE.sm, gap: SPACE.sm },
    button: { borderWidth: StyleSheet.hairlineWidth },
});
