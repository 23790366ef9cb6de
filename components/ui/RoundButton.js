import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import Glyph from './Glyph';
import Tappable from './Tappable';
import { RADIUS, TOUCH_TARGET } from './theme';

/** An icon in a circle. `plain` leaves the circle unfilled. */
export default function RoundButton({ icon, label, plain = false, style, ...props }) {
    const { colors } = useTheme();

    return (
        <Tappable
            aria-label={label}
            style={[styles.button, !plain && { backgroundColor: colors.softAccent }, style]}
            {...props}
        >
            <Glyph name={icon} color={colors.text} />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        borderRadius: RADIUS.pill,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
