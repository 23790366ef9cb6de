import { Pressable, StyleSheet, View } from 'react-native';
import { Switch, Text, useTheme } from 'react-native-paper';

import { t } from '../../lib/text';
import { dayName, shortDayName, WEEK_FROM_MONDAY } from '../../lib/wall/wording';
import Glyph from '../ui/Glyph';
import MutedText from '../ui/MutedText';
import Tappable from '../ui/Tappable';
import { FONT, RADIUS, SPACE, TOUCH_TARGET } from '../ui/theme';
import TimeField from './TimeField';

// The weekend wraps as one, so that Sunday is never alone on a line.
const WEEK_PARTS = [WEEK_FROM_MONDAY.slice(0, 5), WEEK_FROM_MONDAY.slice(5)];

/** A line of help, or with `problem`, what is wrong with the control above it. */
export function Help({ problem = false, children }) {
    const { colors } = useTheme();

    return <MutedText {...(problem && { role: 'alert', style: { color: colors.error } })}>{children}</MutedText>;
}

export function SwitchRow({ label, help, value, onChange }) {
    return (
        <View style={styles.switchRow}>
            <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)} style={styles.words}>
                <Text variant="titleMedium">{label}</Text>
                <Help>{help}</Help>
            </Pressable>
            <Switch aria-label={label} value={value} onValueChange={onChange} />
        </View>
    );
}

export function DayPicker({ days, onChange }) {
    const { colors } = useTheme();

    function drawDay(day) {
        const chosen = days.includes(day);
        const color = chosen ? colors.onAccent : colors.text;
        return (
            <Tappable
                key={day}
                role="checkbox"
                aria-label={dayName(day)}
                aria-checked={chosen}
                onPress={() => onChange(chosen ? days.filter(other => other !== day) : [...days, day].sort())}
                style={[styles.day, { backgroundColor: chosen ? colors.accent : colors.mutedSurface }]}
            >
                <Text variant="labelLarge" style={{ color, fontFamily: FONT.heavy }}>
                    {shortDayName(day)}
                </Text>
                <Glyph name={chosen ? 'check' : 'minus'} color={color} size={14} />
            </Tappable>
        );
    }

    return (
        <View role="group" aria-label={t('wall.settings.days')} style={styles.days}>
            {WEEK_PARTS.map(part => (
                <View key={part[0]} style={[styles.days, styles.part, { flexGrow: part.length }]}>
                    {part.map(drawDay)}
                </View>
            ))}
        </View>
    );
}

/** Two of the form's times, side by side where they fit. */
export function TimePair({ names, form: { values, isValid, change } }) {
    return (
        <View style={styles.times}>
            {names.map(name => (
                <View key={name} style={styles.time}>
                    <Text variant="labelLarge">{t(`wall.settings.${name}`)}</Text>
                    <TimeField
                        label={t(`wall.settings.${name}`)}
                        value={values[name]}
                        invalid={!isValid(name)}
                        onChange={time => change(name, time)}
                    />
                    {!isValid(name) && <Help problem>{t('wall.settings.badTime')}</Help>}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    switchRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
    words: { flex: 1, minHeight: TOUCH_TARGET, gap: SPACE.xs },
    // With this gap, five days fit a line on a 320-point screen.
    days: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
    part: { maxWidth: '100%' },
    day: {
        flexGrow: 1,
        flexBasis: TOUCH_TARGET,
        minWidth: TOUCH_TARGET,
        minHeight: TOUCH_TARGET,
        paddingHorizontal: SPACE.xs,
        borderRadius: RADIUS.badge,
        alignItems: 'center',
        justifyContent: 'center',
    },
    times: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
    time: { flexGrow: 1, flexBasis: 136, gap: SPACE.xs },
});
