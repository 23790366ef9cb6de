import assert from 'node:assert/strict';

import { demoFeed } from '../../lib/demo/feeds.js';
import { ENGINES } from '../../tests/support/engines.js';
import { importInPage } from '../../tests/support/importPage.js';
import { importZip } from '../../tests/support/openZip.js';

const ENGINE_OF = { ios: 'WebKit', android: 'Chromium' };

/** Runs an exported app's import page in the engine that its platform's web view has. */
export async function checkImportPage(exported, platform) {
    const zip = Buffer.from(demoFeed('static', 0));
    const damaged = Buffer.from(zip).fill(0, zip.length >> 1, (zip.length >> 1) + 9);
    const browser = await ENGINES[ENGINE_OF[platform]]();
    const imported = (bytes, options) => importInPage(browser, exported, bytes, options);

    try {
        const shares = [];
        const stored = await imported(zip, { onProgress: share => shares.push(share) });
        assert.ok(stored.equals(importZip(zip)), 'The page must give the same bytes as Node');
        assert.ok(shares.length > 0, 'The page must report its progress');

        await assert.rejects(imported(damaged), { code: 'zipDamaged' });
        await assert.rejects(imported(Buffer.from('<html>Sign in')), { code: 'notZip' });

        const cancel = new AbortController();
        await assert.rejects(imported(zip, { signal: cancel.signal, onProgress: () => cancel.abort() }), {
            code: 'cancelled',
        });

        const die = () => new Promise(() => browser.goto('about:blank'));
        assert.equal(await imported(zip, { readZip: die }), null, 'A dead page must be given up');
    } finally {
        await browser.close();
    }
}
