import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { t } from '../../lib/text';
import RoundButton from './RoundButton';
import ScreenHeader from './ScreenHeader';
import { SPACE } from './theme';

/**
 * A screen with a back button, clear of the system bars and the keyboard. `footer` stays in view.
 * Pass `scroll={false}` for a screen that holds its own list or map, and `wide` to let it fill a large screen.
 */
export default function ScreenFrame({ title, subtitle, right, footer, scroll = true, wide = false, children }) {
    const navigation = useNavigation();
    const column = [styles.column, !wide && styles.narrow];
    const goBack = () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Board'));

    return (
        <SafeAreaView role="main" style={styles.fill}>
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                <View style={column}>
                    <ScreenHeader
                        title={title}
                        subtitle={subtitle}
                        left={<RoundButton icon="arrow-left" label={t('common.back')} onPress={goBack} />}
                        right={right}
                    />
                </View>
                {scroll ? (
                    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[column, styles.content]}>
                        {children}
                    </ScrollView>
                ) : (
                    <View style={[column, styles.content, styles.fill]}>{children}</View>
                )}
                {footer && <View style={[column, styles.content, styles.footer]}>{footer}</View>}
            </KeyboardAvoidingView>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    column: { width: '100%', alignSelf: 'center', paddingHorizontal: SPACE.lg },
    narrow: { maxWidth: 720 },
    content: { gap: SPACE.md, paddingBottom: SPACE.lg },
    footer: { paddingTop: SPACE.sm },
});
