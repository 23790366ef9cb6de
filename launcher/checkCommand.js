import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { demoFeed } from '../lib/demo/feeds.js';
import { DEMO_REGION } from '../lib/demo/region.js';
import { Fault } from '../lib/Fault.js';
import { FEED_KINDS } from '../lib/feeds/kinds.js';
import { MEGABYTE } from '../lib/limits.js';
import { t } from '../lib/text/index.js';
import { openTimetable } from '../lib/timetable/Timetable.js';
import { downloadFeed } from './downloadFeed.js';
import { alertFindings, realtimeFindings, timetableFindings } from './feedFindings.js';
import { importFile } from './fileSource.js';
import { ignoredFields, readRegions } from './regions.js';
import { printable } from './terminal.js';

const sizeText = bytes =>
    bytes < MEGABYTE ? `${(bytes / 1000).toFixed(1)} kB` : `${(bytes / MEGABYTE).toFixed(1)} MB`;

async function findRegion(argv) {
    const options = { regions: { type: 'string' } };
    const { values, positionals } = parseArgs({ args: argv, options, allowPositionals: true });
    const regions = [...(await readRegions(values.regions)), DEMO_REGION];

    const region = positionals.length === 1 && regions.find(({ id }) => id === positionals[0]);
    if (!region) throw new Fault('check.whichRegion', { ids: regions.map(({ id }) => id).join(', ') });
    return { region, ignored: await ignoredFields(region.id, values.regions) };
}

/** Yields `{ name, facts, problems }` for each feed. One that fails does not stop the others. */
async function* examineFeeds(region, folder) {
    let timetable = null;

    async function examine(name, url) {
        const file = path.join(folder, name);
        if (region.demo) fs.writeFileSync(file, demoFeed(name, Date.now()));
        else await downloadFeed(url, file, name === 'static' ? 'zip' : 'realtime');

        if (name === 'static') timetable = openTimetable(await importFile(file));
        const { facts, ...findings } =
            name === 'static'
                ? timetableFindings(timetable, region, Date.now())
                : (name === 'alerts' ? alertFindings : realtimeFindings)(fs.readFileSync(file), timetable, Date.now());
        return { facts: [sizeText(fs.statSync(file).size), ...facts], ...findings };
    }

    for (const { name, field } of FEED_KINDS) {
        const findings = region[field]
            ? await examine(name, region[field]).catch(error => ({ facts: [], problems: [Fault.from(error).message] }))
            : { facts: [t('command.check.unlisted')], problems: [] };
        yield { name, ...findings };
    }
}

export async function checkCommand(argv) {
    const { region, ignored } = await findRegion(argv);
    const folder = fs.mkdtempSync(path.join(tmpdir(), 'bus-board-'));
    // A zip is large, so it must also go when the user interrupts.
    process.once('exit', () => fs.rmSync(folder, { recursive: true, force: true }));
    process.once('SIGINT', () => process.exit(130));

    console.log(printable(region.name));
    if (ignored.length > 0) console.log(printable(t('command.check.ignored', { fields: ignored.join(', ') })));
    let count = 0;
    for await (const { name, facts, notes = [], problems } of examineFeeds(region, folder)) {
        console.log(`${t(`command.check.feed.${name}`)}: ${facts.join(', ')}`.trimEnd());
        notes.forEach(note => console.log(`  ${printable(note)}`));
        problems.forEach(problem => console.log(`  ${t('command.check.problem')}: ${printable(problem)}`));
        count += problems.length;
    }

    if (count > 0) throw new Fault('check.failed', { count });
    console.log(t('command.check.passed'));
}
