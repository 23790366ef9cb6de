import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { directionChoices, towards, towardsFrom } from '../../lib/stops/describeStop';
import { t } from '../../lib/text';
import { SPACE } from '../ui/theme';
import LineSummary from './LineSummary';
import OptionRow from './OptionRow';

/** A line's checkbox and, once it is ticked where the line leaves both ways, its directions. */
export default function LineOption({ timetable, stopKey, line, checked, direction, onToggle, onDirection }) {
    const ways = checked ? directionChoices(timetable, stopKey, line.id) : [];
    const options = [
        { value: null, label: t('lines.bothDirections') },
        ...ways.map(way => ({ value: way.direction, label: towards(way.headsigns) })),
    ];

    return (
        <>
            <OptionRow role="checkbox" checked={checked} onPress={onToggle}>
                <LineSummary line={line} detail={towardsFrom(timetable, stopKey, line.id)} />
            </OptionRow>
            {ways.length > 0 && (
                <View role="radiogroup" aria-label={t('lines.direction', { line: line.shortName })} style={styles.ways}>
                    {options.map(({ value, label }) => (
                        <OptionRow
                            key={value}
                            role="radio"
                            checked={value === direction}
                            onPress={() => onDirection(value)}
                        >
                            <Text variant="bodyLarge">{label}</Text>
                        </OptionRow>
                    ))}
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    ways: { paddingLeft: SPACE.xxl, gap: SPACE.xs },
});
