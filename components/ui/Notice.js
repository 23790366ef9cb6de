import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import Glyph from './Glyph';
import Panel from './Panel';
import { RADIUS, SPACE } from './theme';

/** An empty, waiting or failed state: what is so, and as `children`, what to do next. */
export default function Notice({ icon, title, message, children }) {
    const { colors } = useTheme();

    return (
        <Panel style={styles.panel}>
            {icon && (
                <View style={[styles.icon, { backgroundColor: colors.softAccent }]}>
                    <Glyph name={icon} color={colors.text} size={36} />
                </View>
            )}
            <Text variant="titleLarge" role="heading" aria-level={2} style={styles.centred}>
                {title}
            </Text>
            {message ? (
                <Text variant="bodyLarge" style={[styles.centred, { color: colors.mutedText }]}>
                    {message}
                </Text>
            ) : null}
            {children}
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { padding: SPACE.xl },
    icon: { alignSelf: 'center', padding: SPACE.lg, borderRadius: RADIUS.pill },
    centred: { textAlign: 'center' },
});
