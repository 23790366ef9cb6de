import { execFileSync } from 'node:child_process';

import { demoFeed } from '../../lib/demo/feeds.js';

test("the demo zip's bytes are the same in every time zone and on every day", () => {
    const script = "import('./lib/demo/feeds.js').then(feeds => process.stdout.write(feeds.demoFeed('static', 0)))";
    const elsewhere = execFileSync(process.execPath, ['-e', script], { env: { TZ: 'Asia/Kathmandu' } });

    expect(elsewhere.equals(demoFeed('static', Date.UTC(2026, 2, 10)))).toBe(true);
});
