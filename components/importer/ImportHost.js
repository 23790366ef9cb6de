import { useSyncExternalStore } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { currentImports, offerWebView } from '../../lib/device/webViewImport';

function Page({ job: { bridge, giveUp } }) {
    // Loading it throws where the web view's native module is missing.
    const ImportPage = require('./ImportPage').default;
    // By default a dead view is reloaded, which would begin the import again and again.
    const dom = { onContentProcessDidTerminate: giveUp, onRenderProcessGone: giveUp };
    return <ImportPage {...bridge} dom={dom} />;
}

/** Holds an unseen web view for each import under way. iOS suspends a web view that is in no window. */
export default function ImportHost() {
    return useSyncExternalStore(offerWebView, currentImports).map(job => (
        <View key={job.key} aria-hidden style={styles.unseen}>
            <ErrorBoundary fallback={null} onError={job.giveUp}>
                <Page job={job} />
            </ErrorBoundary>
        </View>
    ));
}

const styles = StyleSheet.create({
    unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
