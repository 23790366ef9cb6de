import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { recheckLocation, useLocation, useLocationTrouble } from '../../lib/state/location';
import { useRegions } from '../../lib/state/regions';
import { regionAt } from '../../lib/stops/nearby';
import { t } from '../../lib/text';
import RoundButton from '../ui/RoundButton';
import { SPACE } from '../ui/theme';
import MutedText from '../ui/MutedText';

/** Why no stops nearby are listed, when the location is the reason. */
export default function LocationNote() {
    const position = useLocation(location => location.position);
    const state = useLocationTrouble();
    const regions = useRegions(state => state.regions);
    if (position && regionAt(regions, position)) return null;

    return (
        <View style={styles.note}>
            <View role="status" style={styles.text}>
                <Text variant="titleSmall">{t(`location.${state}.title`)}</Text>
                <MutedText>{t(`location.${state}.detail`)}</MutedText>
            </View>
            <RoundButton
                icon="crosshairs-gps"
                label={t('location.use')}
                onPress={() => recheckLocation({ ask: true })}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    note: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingBottom: SPACE.sm },
    text: { flex: 1 },
});
