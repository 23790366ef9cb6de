import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { detailLine, t } from '../../lib/text';
import { figureText } from '../../lib/text/clock';
import MutedText from '../ui/MutedText';
import Panel from '../ui/Panel';
import Tag from '../ui/Tag';
import { FONT, SPACE } from '../ui/theme';

export const DEPARTURES_LISTED = 5;

function Departure({ arrival }) {
    const { colors } = useTheme();
    const { time, tag, tone, last, headsign, spoken } = arrival;

    return (
        <View
            testID="departure"
            role="listitem"
            accessible
            aria-label={[spoken, headsign && t('stop.to', { destination: headsign })].filter(Boolean).join(', ')}
            style={[styles.departure, { borderColor: colors.hairline }]}
        >
            <View style={styles.across}>
                <Text variant="titleMedium" style={styles.time}>
                    {time}
                </Text>
                <Tag label={tag} tone={tone} />
                <Text variant="bodyLarge" style={styles.wait}>
                    {figureText(arrival) !== time && figureText(arrival)}
                </Text>
            </View>
            <MutedText variant="bodySmall">
                {detailLine(last, headsign && t('stop.to', { destination: headsign }))}
            </MutedText>
        </View>
    );
}

/** A Row's buses as a short list. */
export default function Departures({ row: { arrivals, empty, notes } }) {
    return (
        <Panel title={t('route.departures')} style={styles.panel}>
            {empty ? (
                <View>
                    <Text variant="titleMedium">{empty.title}</Text>
                    <MutedText>{empty.detail}</MutedText>
                </View>
            ) : (
                <View role="list">
                    {arrivals.map((arrival, index) => (
                        <Departure key={index} arrival={arrival} />
                    ))}
                </View>
            )}
            <MutedText>{detailLine(...notes)}</MutedText>
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { gap: SPACE.xs, paddingVertical: SPACE.md },
    departure: { paddingVertical: SPACE.xs, borderTopWidth: StyleSheet.hairlineWidth },
    across: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.md },
    time: { fontFamily: FONT.heavy, fontVariant: ['tabular-nums'] },
    wait: { marginLeft: 'auto' },
});
