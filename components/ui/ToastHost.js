import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { hideToast, useToast } from '../../lib/state/toast';

const SHOWN_MS = 5000;

export default function ToastHost() {
    const message = useToast(state => state.message);
    if (!message) return null;

    return (
        <Snackbar
            key={message}
            visible
            duration={SHOWN_MS}
            onDismiss={hideToast}
            wrapperStyle={styles.wrapper}
            style={styles.toast}
        >
            {message}
        </Snackbar>
    );
}

const styles = StyleSheet.create({
    // Above a screen's footer button.
    wrapper: { bottom: 72, alignItems: 'center' },
    toast: { width: '92%', maxWidth: 560 },
});
