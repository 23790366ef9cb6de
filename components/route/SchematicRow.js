import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { TRACK_WIDTH } from '../../lib/route/schematic';
import { t } from '../../lib/text';
import { splitLineName, stopName } from '../../lib/timetable/names';
import LineBadge from '../ui/LineBadge';
import Tappable from '../ui/Tappable';
import { FONT, RADIUS, SPACE } from '../ui/theme';

/** How far a row reaches to either side of the spine before its name begins. */
export const SPINE_ROOM = 22;

/** A stop of the schematic: its dot, which spans the lines that call there, and its name. */
export default memo(function SchematicRow({ row, stop, lines, skippedBy, onPress, onFocus }) {
    const { colors } = useTheme();
    const height = row.home ? 22 : 14;
    const dot = {
        height,
        width: height + (row.lineIds.length - 1) * TRACK_WIDTH,
        backgroundColor: row.home ? colors.accent : colors.land,
        borderColor: skippedBy ? colors.error : colors.text,
    };
    const served = row.lineIds.map(lineId => lines.get(lineId));
    const nameOf = lineId => splitLineName(lines.get(lineId).shortName).badge ?? lines.get(lineId).shortName;
    const skip = skippedBy && t('route.skipped', { lines: skippedBy.map(nameOf).join(', ') });
    const spoken = [stopName(stop), ...served.map(line => line.shortName), skip, row.home && t('route.yourStop')];

    return (
        <Tappable
            testID={row.home ? 'home-stop' : undefined}
            aria-label={spoken.filter(Boolean).join(', ')}
            onPress={() => onPress(stop)}
            onFocus={() => onFocus(row.y)}
            style={styles.row}
        >
            <View style={styles.spine}>
                <View style={[styles.dot, dot]} />
            </View>
            <View style={[styles.label, row.home && [styles.home, { backgroundColor: colors.softAccent }]]}>
                <Text
                    numberOfLines={skip ? 1 : 2}
                    variant="bodyMedium"
                    style={(row.home || row.terminus) && styles.strong}
                >
                    {stopName(stop)}
                </Text>
                {skip && (
                    <Text numberOfLines={1} variant="labelMedium" style={!row.home && { color: colors.error }}>
                        {skip}
                    </Text>
                )}
                {row.badged && (
                    <View style={styles.badges}>
                        {served.map(line => (
                            <LineBadge key={line.id} line={line} size={11} style={styles.badge} />
                        ))}
                    </View>
                )}
            </View>
        </Tappable>
    );
});

const styles = StyleSheet.create({
    row: { flex: 1, flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.badge },
    spine: { width: 2 * SPINE_ROOM, alignItems: 'center' },
    dot: { borderRadius: RADIUS.pill, borderWidth: 2.5 },
    label: { flex: 1, paddingHorizontal: SPACE.sm, gap: 2 },
    home: { alignSelf: 'stretch', justifyContent: 'center', borderRadius: RADIUS.badge },
    strong: { fontFamily: FONT.heavy },
    badges: { flexDirection: 'row', gap: SPACE.xs },
    badge: { flexShrink: 1, overflow: 'hidden' },
});
