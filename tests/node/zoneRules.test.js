import fc from 'fast-check';
import moment from 'moment-timezone';

import rules from '../../data/zoneRules.js';
import { DAY, MINUTE } from '../../lib/time.js';
import { offsetAt } from '../../lib/zones.js';

// The one test that reads the real date: it is there to fail as the rules grow old.
test('the zone rules are under a year old and last five more (else update moment-timezone, and run scripts/zoneRules.js)', () => {
    expect(Date.now() - Date.parse(rules.published)).toBeLessThan(365 * DAY);
    expect(rules.lastYear).toBeGreaterThan(new Date().getUTCFullYear() + 5);
});

test("they are the package's, in every zone", () => {
    const instants = fc.sample(fc.integer({ min: Date.UTC(2007, 0), max: Date.UTC(rules.lastYear, 11) }), { seed: 12 });
    const differs = name => at => offsetAt(at, name) + moment.tz.zone(name).utcOffset(at) * MINUTE !== 0;

    expect(rules.version).toBe(moment.tz.dataVersion);
    expect(moment.tz.names().filter(name => instants.some(differs(name)))).toEqual([]);
});
