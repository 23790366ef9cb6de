import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: it shows that it was pressed, and takes the keyboard. */
export default function Tappable({ role = 'button', disabled, style, ...props }) {
    // react-native-web presses on Space only for buttons.
    function pressOnSpace(event) {
        if (event.key !== ' ' || role === 'button' || disabled) return;
        event.preventDefault();
        if (!event.repeat) props.onPress?.(event);
    }

    return (
        <Pressable
            onKeyDown={pressOnSpace}
            role={role}
            disabled={disabled}
            style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.65 },
    disabled: { opacity: 0.4 },
});
