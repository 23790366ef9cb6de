import { renderUnicodeCompact } from 'uqr';

import { isLoopback } from '../lib/sync/loopback.js';
import { t } from '../lib/text/index.js';

/** What the launcher prints once it is ready: its addresses, and a QR code of the first that another device can reach. */
export function greeting(url, otherUrls) {
    const shared = [url, ...otherUrls].find(each => !isLoopback(new URL(each).hostname));

    return [
        t('command.ready', { url }),
        ...otherUrls.map(other => t('command.alsoAt', { url: other })),
        ...(shared ? [t('command.scan', { url: shared }), renderUnicodeCompact(shared, { border: 2 })] : []),
    ].join('\n');
}
