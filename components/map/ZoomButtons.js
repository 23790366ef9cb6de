import { StyleSheet, View } from 'react-native';

import { t } from '../../lib/text';
import RoundButton from '../ui/RoundButton';
import { SPACE } from '../ui/theme';

export const ZOOM_STEP = 1.75;

export default function ZoomButtons({ onZoom }) {
    return (
        <View style={styles.buttons}>
            <RoundButton icon="plus" label={t('map.zoomIn')} onPress={() => onZoom(ZOOM_STEP)} />
            <RoundButton icon="minus" label={t('map.zoomOut')} onPress={() => onZoom(1 / ZOOM_STEP)} />
        </View>
    );
}

const styles = StyleSheet.create({
    buttons: { position: 'absolute', zIndex: 1, right: SPACE.sm, bottom: SPACE.sm, gap: SPACE.sm },
});
