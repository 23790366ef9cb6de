import { useIsFocused } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { useSavedStop, useSelectedStop } from '../../lib/state/savedStops';
import { useBoard } from '../../lib/state/useBoard';
import { stopTitle } from '../../lib/stops/savedStop';
import { detailLine, t } from '../../lib/text';
import useKeepInSync from '../stops/useKeepInSync';
import LineBadge from '../ui/LineBadge';
import PillButton from '../ui/PillButton';
import Tag from '../ui/Tag';
import Tappable from '../ui/Tappable';
import { FONT, SPACE } from '../ui/theme';

function LineRow({ row: { line, headsign, arrivals, empty } }) {
    const [next] = arrivals;

    return (
        <View testID="line-row" style={styles.row}>
            <LineBadge line={line} style={styles.badge} />
            <Text variant="titleSmall" numberOfLines={1} style={styles.fill}>
                {headsign}
            </Text>
            {next && <Tag label={next.tag} tone={next.tone} size={10} />}
            <Text variant="labelMedium" style={styles.time}>
                {next && (
                    <Text testID="next-time" variant="headlineSmall">
                        {next.figure}
                    </Text>
                )}
                {empty ? empty.title : next.unit && ` ${next.unit}`}
            </Text>
        </View>
    );
}

function StopSummary({ stop, onOpen }) {
    const { colors } = useTheme();
    const { rows, pending, banner, demo } = useBoard(stop, { active: useIsFocused() });
    const title = detailLine(stopTitle(stop), demo && t('common.demo'));
    const warning = (banner ?? pending)?.title;

    return (
        <Tappable role="link" onPress={onOpen} style={styles.content}>
            <Text variant="titleMedium" role="heading" aria-level={1} numberOfLines={1} style={styles.title}>
                {title}
            </Text>
            {warning && (
                <Text testID={banner && 'data-banner'} variant="labelMedium" style={{ color: colors.warning }}>
                    {warning}
                </Text>
            )}
            {rows?.map(row => (
                <LineRow key={row.key} row={row} />
            ))}
        </Tappable>
    );
}

/** One stop's next buses, for a small window on a desktop: the stop named by `saved`, else the selected one. */
export default function WidgetScreen({ navigation, route }) {
    const asked = route.params?.saved;
    const [named, selected] = [useSavedStop(asked), useSelectedStop()];
    const stop = asked ? named : selected;
    useKeepInSync();

    return (
        <ScrollView role="main" contentContainerStyle={styles.page}>
            {stop ? (
                <StopSummary key={stop.id} stop={stop} onOpen={() => navigation.push('Board', { saved: stop.id })} />
            ) : (
                <View style={styles.content}>
                    <Text variant="titleMedium" role="heading" aria-level={1} style={styles.title}>
                        {t(asked ? 'saved.gone' : 'saved.none')}
                    </Text>
                    {selected ? (
                        <PillButton tone="strong" label={t('crash.back')} onPress={() => navigation.popTo('Board')} />
                    ) : (
                        <PillButton
                            tone="strong"
                            label={t('saved.add')}
                            onPress={() => navigation.navigate('FindStop')}
                        />
                    )}
                </View>
            )}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    page: { flexGrow: 1 },
    content: { flexGrow: 1, padding: SPACE.md, gap: SPACE.sm },
    title: { fontFamily: FONT.heavy },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
    badge: { maxWidth: '30%' },
    fill: { flex: 1 },
    time: { minWidth: 64, textAlign: 'right' },
});
