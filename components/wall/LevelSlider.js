import { useTheme } from 'react-native-paper';

import { TOUCH_TARGET } from '../ui/theme';

// Loaded on first use, because the slider has no native half on tvOS.
const sliders = () => require('@react-native-community/slider');

export default function LevelSlider({ label, valueText, min, max, value, onChange }) {
    const { colors } = useTheme();
    const { default: Slider } = sliders();

    return (
        <Slider
            accessibilityLabel={label}
            accessibilityValue={{ text: valueText }}
            minimumValue={min}
            maximumValue={max}
            step={1}
            value={value}
            onValueChange={level => onChange(Math.round(level))}
            tapToSeek
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={colors.accent}
            style={{ height: TOUCH_TARGET }}
        />
    );
}
