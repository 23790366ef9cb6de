import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { usesTwelveHours } from '../../lib/text';
import { clockTime } from '../../lib/time';
import { timeText } from '../../lib/wall/wording';
import PillButton from '../ui/PillButton';

// Loaded on first use, because the picker has no native half on tvOS.
const pickers = () => require('@react-native-community/datetimepicker');

/** The system's own time picker, for an "HH:mm" value. */
export default function TimeField({ label, value, onChange }) {
    const { colors, dark } = useTheme();
    const { default: DateTimePicker, DateTimePickerAndroid } = pickers();
    const picker = {
        mode: 'time',
        // Hermes and the picker may disagree about a zone's offset, but not about this one's.
        timeZoneName: 'UTC',
        value: new Date(`2001-01-15T${value}:00Z`),
        onValueChange: (_, date) => onChange(clockTime(date.getTime(), 'UTC')),
    };

    if (Platform.OS === 'android') {
        const open = () => DateTimePickerAndroid.open({ ...picker, is24Hour: !usesTwelveHours() });
        return (
            <PillButton
                tone="outline"
                label={timeText(value)}
                aria-label={`${label}, ${timeText(value)}`}
                onPress={open}
            />
        );
    }

    return (
        <DateTimePicker
            {...picker}
            display="compact"
            accessibilityLabel={label}
            accentColor={colors.accent}
            themeVariant={dark ? 'dark' : 'light'}
            style={styles.compact}
        />
    );
}

const styles = StyleSheet.create({
    compact: { alignSelf: 'flex-start' },
});
