import { Text, useTheme } from 'react-native-paper';

/** Secondary text. Draws nothing when there is none. */
export default function MutedText({ children, style, ...props }) {
    const { colors } = useTheme();
    if (!children) return null;

    return (
        <Text variant="bodyMedium" style={[{ color: colors.mutedText }, style]} {...props}>
            {children}
        </Text>
    );
}
