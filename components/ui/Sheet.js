import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import Panel from './Panel';
import { SPACE } from './theme';

/**
 * A card over the screen, for a question, a menu or an explanation. Escape, back and a tap outside dismiss it.
 * Paper's Dialog neither holds the keyboard's focus in a browser nor closes on Escape.
 */
export default function Sheet({ title, onDismiss, children }) {
    const { colors } = useTheme();

    return (
        <Modal
            transparent
            aria-label={title}
            supportedOrientations={['portrait', 'landscape']}
            onRequestClose={onDismiss}
        >
            <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
                <Panel style={styles.panel}>
                    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                        <Text variant="titleLarge" role="heading" aria-level={2}>
                            {title}
                        </Text>
                        {children}
                    </ScrollView>
                </Panel>
                <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onDismiss} />
            </View>
        </Modal>
    );
}

const styles = StyleSheet.create({
    backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
    panel: { zIndex: 1, width: '100%', maxWidth: 440, maxHeight: '90%', padding: 0, overflow: 'hidden' },
    content: { padding: SPACE.xl, gap: SPACE.md },
});
