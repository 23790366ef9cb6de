import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

/** Small centred text. `color` names one of the theme's. */
export default function WatchNote({ color = 'mutedText', ...props }) {
    const { colors } = useTheme();
    return <Text variant="bodySmall" style={[styles.note, { color: colors[color] }]} {...props} />;
}

const styles = StyleSheet.create({
    note: { textAlign: 'center' },
});
