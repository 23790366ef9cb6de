import { ScrollView, StyleSheet, View } from 'react-native';

import { figureText } from '../../lib/text/clock';
import { useStopHints } from '../../lib/state/stopHints';
import { syncNow, useSync } from '../../lib/state/sync';
import { useBoard } from '../../lib/state/useBoard';
import { stopTitle } from '../../lib/stops/savedStop';
import { detailLine, t } from '../../lib/text';
import { stopName } from '../../lib/timetable/names';
import LineBadge from '../ui/LineBadge';
import Tag from '../ui/Tag';
import TvButton from './TvButton';
import TvText from './TvText';

function NextBus({ row: { line, arrivals, empty }, scale }) {
    const [next] = arrivals;

    return (
        <View style={[styles.across, { width: 340 * scale, gap: 16 * scale }]}>
            <LineBadge line={line} size={(line.shortName.length > 4 ? 18 : 34) * scale} style={styles.badge} />
            <View style={styles.figure}>
                <TvText heavy={!empty} size={(empty ? 26 : 44) * scale} numberOfLines={2}>
                    {empty ? empty.title : figureText(next)}
                </TvText>
                {next && <Tag label={next.tag} tone={next.tone} size={20 * scale} />}
            </View>
        </View>
    );
}

// Reading each stop's board also fetches its timetable, which the top shelf needs.
function StopButton({ stop, hint, scale, ...props }) {
    const { rows, pending, banner, demo } = useBoard(stop);
    const detail = detailLine(
        stop.customName && stopName(stop),
        hint,
        demo && t('common.demo'),
        (pending ?? banner)?.title,
    );

    return (
        <TvButton scale={scale} style={[styles.across, { gap: 16 * scale }]} {...props}>
            <View style={styles.fill}>
                <TvText heavy size={48 * scale} numberOfLines={2}>
                    {stopTitle(stop)}
                </TvText>
                {detail ? (
                    <TvText size={28 * scale} color={banner ? 'warning' : 'mutedText'}>
                        {detail}
                    </TvText>
                ) : null}
            </View>
            {rows?.map(row => (
                <NextBus key={row.key} row={row} scale={scale} />
            ))}
        </TvButton>
    );
}

function NoStops({ scale }) {
    const fault = useSync(sync => sync.fault);

    return (
        <View style={[styles.fill, styles.middle, { gap: 40 * scale }]}>
            <TvText heavy role="heading" aria-level={1} size={76 * scale}>
                {t('tv.noStops')}
            </TvText>
            <TvText size={40 * scale} color="mutedText" style={styles.advice}>
                {fault?.message ?? t('tv.howToAdd')}
            </TvText>
            <TvButton preferred scale={scale} onPress={syncNow}>
                <TvText heavy size={36 * scale}>
                    {t('tv.checkAgain')}
                </TvText>
            </TvButton>
        </View>
    );
}

export default function TvStopList({ stops, focusId, scale, onOpen }) {
    const hints = useStopHints(stops);
    if (stops.length === 0) return <NoStops scale={scale} />;
    const focused = stops.find(stop => stop.id === focusId) ?? stops[0];

    return (
        <>
            <TvText heavy role="heading" aria-level={1} size={64 * scale} style={{ marginBottom: 32 * scale }}>
                {t('tv.title')}
            </TvText>
            <ScrollView contentContainerStyle={{ gap: 24 * scale }}>
                {stops.map((stop, index) => (
                    <StopButton
                        key={stop.id}
                        stop={stop}
                        hint={hints[index]}
                        scale={scale}
                        preferred={stop === focused}
                        onPress={() => onOpen(stop)}
                    />
                ))}
            </ScrollView>
        </>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    across: { flexDirection: 'row', alignItems: 'center' },
    middle: { alignItems: 'center', justifyContent: 'center' },
    badge: { maxWidth: '45%' },
    figure: { flex: 1, alignItems: 'flex-start' },
    advice: { maxWidth: '65%', textAlign: 'center' },
});
