import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { t } from '../../lib/text';
import StopChips from '../board/StopChips';
import PillButton from '../ui/PillButton';
import { RADIUS, SPACE, WALL_COLORS } from '../ui/theme';
import { FOOT_SHARE } from './useWallControls';

/** The stops' chips, when there is a choice, and the way out. */
export default function WallControls({ place, stops, selectedId, onSelect, onLeave }) {
    return (
        <SafeAreaView
            edges={place === 'foot' ? ['bottom'] : []}
            style={[styles.bar, { bottom: place === 'foot' ? SPACE.sm : `${FOOT_SHARE * 100}%` }]}
        >
            {stops.length > 1 && (
                <StopChips stops={stops} selectedId={selectedId} onSelect={onSelect} style={styles.chips} />
            )}
            <PillButton icon="close" label={t('wall.exit')} onPress={onLeave} />
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    bar: {
        position: 'absolute',
        alignSelf: 'center',
        maxWidth: '94%',
        padding: SPACE.md,
        gap: SPACE.md,
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        borderRadius: RADIUS.card,
        borderWidth: 1,
        borderColor: WALL_COLORS.outline,
        backgroundColor: WALL_COLORS.background,
    },
    chips: { maxWidth: '100%' },
});
