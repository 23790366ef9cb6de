import { importFile } from '../../launcher/fileSource.js';
import { branchesAt } from '../../lib/route/branches.js';
import { layOutSchematic } from '../../lib/route/schematic.js';
import { MAX_LINES } from '../../lib/stops/selection.js';
import { openTimetable } from '../../lib/timetable/Timetable.js';
import { schematicFaults } from '../support/schematicRules.js';

test.each(['halifax', 'limassol'])('every stop in %s has a sound schematic', async feed => {
    const timetable = openTimetable(await importFile(`../shared/feeds/${feed}/gtfs.zip`));
    const faults = timetable.stops.flatMap(({ stopKey, lineIds }) => {
        const branches = branchesAt(timetable, { stopKey, lineIds: lineIds.slice(0, MAX_LINES) });
        return schematicFaults(branches, layOutSchematic(branches, stopKey)).map(fault => `${stopKey}: ${fault}`);
    });

    expect(timetable.stops.length).toBeGreaterThan(500);
    expect(faults).toEqual([]);
});
