import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Fault } from '../lib/Fault';
import { t } from '../lib/text';
import Notice from './ui/Notice';
import PillButton from './ui/PillButton';
import { SPACE } from './ui/theme';

/** What the root error boundary shows in place of the screens. */
export default function Crash({ error, resetErrorBoundary }) {
    return (
        <SafeAreaView role="main" style={styles.fill}>
            <ScrollView contentContainerStyle={styles.content}>
                <Notice
                    icon="alert-circle-outline"
                    title={t('crash.title')}
                    message={`${Fault.from(error).message}\n${t('crash.detail')}`}
                >
                    <PillButton tone="strong" label={t('crash.back')} onPress={resetErrorBoundary} />
                </Notice>
            </ScrollView>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    content: { flexGrow: 1, justifyContent: 'center', alignSelf: 'center', maxWidth: 560, padding: SPACE.lg },
});
