// Writes data/zoneRules.js from moment-timezone's copy of the IANA database. Run it after updating that package.
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import moment from 'moment-timezone';

// From the year of the GTFS standard's own sample feed.
const [FIRST_YEAR, LAST_YEAR] = [2007, 2045];
const [FROM, UNTIL] = [Date.UTC(FIRST_YEAR, 0), Date.UTC(LAST_YEAR + 1, 0)];
const MINUTE = 60_000;

function rulesOf(name) {
    const zone = moment.tz.zone(name);
    const offsetAt = instant => -zone.utcOffset(instant);
    const changes = zone.untils.filter(at => at > FROM && at < UNTIL && offsetAt(at) !== offsetAt(at - 1));
    const numbers = changes.flatMap((at, i) => [(at - (changes[i - 1] ?? 0)) / MINUTE, offsetAt(at)]);
    return [offsetAt(FROM), ...numbers].map(number => number.toString(36)).join(' ');
}

const changelog = readFileSync(createRequire(import.meta.url).resolve('moment-timezone/changelog.md'), 'utf8');
const release = changelog.split('### ').find(notes => notes.includes(`\`${moment.tz.dataVersion}\``));
const namesByRules = new Map();
for (const name of moment.tz.names())
    namesByRules.set(rulesOf(name), [...(namesByRules.get(rulesOf(name)) ?? []), name]);

const data = {
    version: moment.tz.dataVersion,
    published: /\d{4}-\d\d-\d\d/.exec(release)[0],
    lastYear: LAST_YEAR,
    zones: [...namesByRules].map(([rules, names]) => [names.join(' ').toLowerCase(), rules]),
};
writeFileSync(
    new URL('../data/zoneRules.js', import.meta.url),
    `// Written by scripts/zoneRules.js, and read by lib/zones.js.\nexport default ${JSON.stringify(data, null, 1)};\n`,
);
