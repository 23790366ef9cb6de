import { useTheme } from 'react-native-paper';

import { TOUCH_TARGET } from '../ui/theme';

/** The browser's own slider, since the phones' one takes no keys on the web. */
export default function LevelSlider({ label, valueText, min, max, value, onChange }) {
    const { colors, dark } = useTheme();

    return (
        <input
            type="range"
            aria-label={label}
            aria-valuetext={valueText}
            min={min}
            max={max}
            value={value}
            onChange={event => onChange(Number(event.target.value))}
            style={{
                height: TOUCH_TARGET,
                margin: 0,
                accentColor: colors.accent,
                colorScheme: dark ? 'dark' : 'light',
            }}
        />
    );
}
