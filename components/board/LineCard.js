import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { t } from '../../lib/text';
import LineBadge from '../ui/LineBadge';
import MutedText from '../ui/MutedText';
import Panel from '../ui/Panel';
import RoundButton from '../ui/RoundButton';
import Tappable from '../ui/Tappable';
import { FONT, RADIUS, SPACE, TOUCH_TARGET } from '../ui/theme';
import ArrivalTimes from './ArrivalTimes';

/** One watched line, `width` wide. A screen reader hears it as one sentence. */
export default function LineCard({ row, width, onPress }) {
    const { colors } = useTheme();
    const { line, headsign, arrivals, empty, notes, spoken, lost } = row;

    return (
        <View testID="line-row">
            <Tappable style={styles.target} onPress={onPress}>
                <Panel role="img" aria-label={spoken} style={styles.card}>
                    <View style={styles.heading}>
                        <LineBadge line={line} size={18} />
                        <Text variant="titleMedium" style={styles.headsign}>
                            {headsign}
                        </Text>
                    </View>
                    {empty ? (
                        <View style={styles.empty}>
                            <Text variant="headlineSmall">{empty.title}</Text>
                            <MutedText>{empty.detail}</MutedText>
                        </View>
                    ) : (
                        <ArrivalTimes arrivals={arrivals} width={width - 2 * SPACE.lg} />
                    )}
                    <MutedText style={{ color: colors.error }}>{notes.join(' · ')}</MutedText>
                </Panel>
            </Tappable>
            {!lost && (
                <RoundButton
                    plain
                    icon="information-outline"
                    label={t('board.lineInfo', { line: line.shortName })}
                    style={styles.info}
                    onPress={onPress}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    target: { borderRadius: RADIUS.card },
    card: { gap: 0, paddingVertical: SPACE.md },
    heading: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: SPACE.sm,
        paddingRight: TOUCH_TARGET - SPACE.md,
    },
    headsign: { flexGrow: 1, flexBasis: '50%', fontFamily: FONT.heavy },
    empty: { paddingVertical: SPACE.md },
    info: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
});
