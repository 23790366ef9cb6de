import { renderUnicodeCompact } from 'uqr';

import { greeting } from '../../../launcher/greeting.js';

const [OWN, HOME] = ['http://127.0.0.1:4287', 'http://192.168.1.20:4287'];

test('only an address that another device can reach gets a QR code', () => {
    const code = renderUnicodeCompact(HOME, { border: 2 });

    expect(greeting(OWN, [HOME])).toContain(code);
    expect(greeting(HOME, [])).toContain(code);
    expect(greeting(OWN, []).split('\n')).toHaveLength(1);
});
