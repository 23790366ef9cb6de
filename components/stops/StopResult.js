import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { badgeLines, codeLabel, whichStop } from '../../lib/stops/describeStop';
import { detailLine, t } from '../../lib/text';
import { stopName } from '../../lib/timetable/names';
import LineBadge from '../ui/LineBadge';
import ListRow from '../ui/ListRow';
import { SPACE } from '../ui/theme';

/** A stop among results. One with `metres` shows how far it is. */
export default function StopResult({ timetable, stop, onPress }) {
    const { lines, more } = badgeLines(timetable, stop);

    return (
        <ListRow
            testID="stop-result"
            title={stopName(stop)}
            detail={detailLine(codeLabel(stop), whichStop(timetable, stop.stopKey))}
            trailing={
                stop.metres !== undefined && (
                    <Text variant="labelLarge">{t('find.metres', { metres: stop.metres })}</Text>
                )
            }
            onPress={onPress}
        >
            <View style={styles.badges}>
                {lines.map(line => (
                    <LineBadge key={line.id} whole line={line} size={12} />
                ))}
                {more > 0 && <Text variant="labelLarge">{t('find.moreLines', { more })}</Text>}
            </View>
        </ListRow>
    );
}

const styles = StyleSheet.create({
    badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.xs },
});
