import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { codeLabel, detailLine, towardsFrom } from '../../lib/stops/describeStop';
import { t } from '../../lib/text';
import LineBadge from '../ui/LineBadge';
import ListRow from '../ui/ListRow';
import { SPACE } from '../ui/theme';

/** A stop among results. One with `metres` shows how far it is. */
export default function StopRow({ timetable, stop, onPress }) {
    return (
        <ListRow
            testID="stop-result"
            title={stop.name}
            detail={detailLine(codeLabel(stop), towardsFrom(timetable, stop.stopKey))}
            trailing={
                stop.metres !== undefined && (
                    <Text variant="labelLarge">{t('find.metres', { metres: stop.metres })}</Text>
                )
            }
            onPress={onPress}
        >
            <View style={styles.badges}>
                {stop.lineIds.map(lineId => (
                    <LineBadge key={lineId} line={timetable.line(lineId)} size={12} />
                ))}
            </View>
        </ListRow>
    );
}

const styles = StyleSheet.create({
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
});
