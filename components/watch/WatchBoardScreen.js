import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { figureText } from '../../lib/text/clock';
import { soonestFirst } from '../../lib/board/board';
import { DEMO_REGION } from '../../lib/demo/region';
import { useSelectedStop } from '../../lib/state/savedStops';
import { useBoard } from '../../lib/state/useBoard';
import { stopTitle } from '../../lib/stops/savedStop';
import { detailLine, t } from '../../lib/text';
import LineBadge from '../ui/LineBadge';
import Tag from '../ui/Tag';
import { SPACE } from '../ui/theme';
import WatchButton from './WatchButton';
import WatchFrame from './WatchFrame';
import WatchNote from './WatchNote';

const TAG_SIZE = 10;

function LineRow({ row: { line, headsign, arrivals, empty, notes, spoken } }) {
    const { colors } = useTheme();
    const [next, second] = arrivals;

    return (
        <View
            testID="line-row"
            accessible
            role="group"
            aria-label={spoken}
            style={[styles.row, { borderColor: colors.hairline }]}
        >
            <View style={styles.across}>
                <LineBadge line={line} size={13} />
                <Text variant="labelLarge" numberOfLines={1} style={styles.shrinks}>
                    {headsign}
                </Text>
            </View>
            {next ? (
                <>
                    <Text variant="titleMedium">
                        <Text testID="next-time" variant="headlineLarge">
                            {next.figure}
                        </Text>
                        {next.unit && ` ${next.unit}`}
                    </Text>
                    <View style={[styles.across, styles.wraps]}>
                        <Tag label={next.tag} tone={next.tone} size={TAG_SIZE} />
                        <WatchNote>{next.whereShort}</WatchNote>
                    </View>
                </>
            ) : (
                <>
                    <Text variant="titleMedium" style={styles.centred}>
                        {empty.title}
                    </Text>
                    <WatchNote>{empty.detail}</WatchNote>
                </>
            )}
            {second && (
                <View style={[styles.across, styles.wraps, styles.low]}>
                    <WatchNote>{t('watch.then', { time: figureText(second) })}</WatchNote>
                    <Tag label={second.tag} tone={second.tone} size={TAG_SIZE} />
                </View>
            )}
            {second?.headsign && <WatchNote>{second.headsign}</WatchNote>}
            {notes.length > 0 && <WatchNote color={empty?.closed ? undefined : 'accent'}>{notes.join('\n')}</WatchNote>}
        </View>
    );
}

function StopBoard({ stop, onStops }) {
    const { rows, pending, banner, demo } = useBoard(stop, { active: useIsFocused() });

    return (
        <WatchFrame title={stopTitle(stop)} back={false}>
            {banner && (
                <WatchNote testID="data-banner" role="status" color="warning">
                    {banner.title}
                </WatchNote>
            )}
            {pending && <WatchNote role="status">{detailLine(pending.title, pending.message)}</WatchNote>}
            {soonestFirst(rows ?? []).map(row => (
                <LineRow key={row.key} row={row} />
            ))}
            {demo && <WatchNote>{t('common.demo')}</WatchNote>}
            <WatchButton label={t('saved.title')} onPress={onStops} />
        </WatchFrame>
    );
}

export default function WatchBoardScreen({ navigation }) {
    const stop = useSelectedStop();
    if (stop) return <StopBoard key={stop.id} stop={stop} onStops={() => navigation.navigate('SavedStops')} />;

    return (
        <WatchFrame title={t('saved.none')} back={false}>
            <WatchButton strong label={t('watch.addNearby')} onPress={() => navigation.navigate('FindStop')} />
            <WatchButton
                label={t('watch.tryDemo')}
                onPress={() => navigation.navigate('FindStop', { region: DEMO_REGION.id })}
            />
        </WatchFrame>
    );
}

const styles = StyleSheet.create({
    row: { alignItems: 'center', gap: 1, paddingBottom: SPACE.md, borderBottomWidth: 1 },
    across: {
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        columnGap: SPACE.xs,
    },
    wraps: { flexWrap: 'wrap' },
    // A round face narrows here.
    low: { maxWidth: '88%' },
    centred: { textAlign: 'center' },
    shrinks: { flexShrink: 1 },
});
