import { StyleSheet } from 'react-native';
import { IconButton, useTheme } from 'react-native-paper';

import { TOUCH_TARGET } from './theme';

/** An icon in a circle. `plain` leaves the circle unfilled. */
export default function RoundButton({ label, plain = false, style, ...props }) {
    const { colors } = useTheme();

    return (
        <IconButton
            accessibilityLabel={label}
            iconColor={colors.text}
            containerColor={plain ? undefined : colors.softAccent}
            style={[styles.button, style]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    button: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2, margin: 0 },
});
