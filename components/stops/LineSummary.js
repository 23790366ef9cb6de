import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { normalCase } from '../../lib/text/normalCase';
import { splitLineName } from '../../lib/timetable/names';
import LineBadge from '../ui/LineBadge';
import { SPACE } from '../ui/theme';

/** A line's badge beside its long name and a `detail`. At a large text size the words go under it. */
export default function LineSummary({ line, detail }) {
    const name =
        splitLineName(line.shortName).beside ?? (line.longName !== line.shortName && normalCase(line.longName ?? ''));

    return (
        <View style={styles.row}>
            <LineBadge line={line} size={16} wide />
            <View style={styles.words}>
                {name ? <Text variant="titleSmall">{name}</Text> : null}
                {detail ? <Text variant="bodyMedium">{detail}</Text> : null}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.md, rowGap: SPACE.xs },
    words: { flexGrow: 1, flexBasis: '50%' },
});
