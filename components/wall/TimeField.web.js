import { useTheme } from 'react-native-paper';

import { FONT, RADIUS, SPACE, TOUCH_TARGET } from '../ui/theme';

/** The browser's own time field. Its value is "HH:mm", or empty while a part is missing. */
export default function TimeField({ label, value, invalid, onChange }) {
    const { colors, dark, fonts } = useTheme();
    const style = {
        boxSizing: 'border-box',
        width: '100%',
        minHeight: TOUCH_TARGET,
        padding: `0 ${SPACE.md}px`,
        border: `1px solid ${invalid ? colors.error : colors.outline}`,
        borderRadius: RADIUS.badge,
        background: 'transparent',
        color: colors.text,
        colorScheme: dark ? 'dark' : 'light',
        fontFamily: FONT.medium,
        fontSize: fonts.bodyLarge.fontSize,
    };

    return (
        <input
            type="time"
            aria-label={label}
            aria-invalid={invalid}
            value={value}
            onChange={event => onChange(event.target.value)}
            style={style}
        />
    );
}
