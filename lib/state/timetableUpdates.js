import * as v from 'valibot';

import { writeFile } from '../device/files';
import { createZipFile } from '../device/zipFile';
import { Fault } from '../Fault';
import { awaitedHasBegun, handoverDelay, supersedes } from '../freshness/timetableChecks';
import { dayAt } from '../time';
import { openTimetable } from '../timetable/Timetable';
import { boardNow } from './clock';
import { requestZip } from './requests';
import { createStoredStore } from './stored';

const Check = v.partial(
    v.object({
        timetableId: v.number(),
        checkedAt: v.number(),
        etag: v.nullable(v.string()),
        lastModified: v.nullable(v.string()),
        awaitedDay: v.nullable(v.number()),
        awaitedDelay: v.number(),
        importing: v.boolean(),
    }),
);

/** For each region, when its zip was last checked and what the server said of it. */
const useChecks = createStoredStore({
    name: 'timetable-checks',
    version: 1,
    schema: v.record(v.string(), Check),
    initial: {},
});

export const lastCheck = regionId => useChecks.getState()[regionId];

const noteCheck = (regionId, facts) => useChecks.setState({ [regionId]: { ...lastCheck(regionId), ...facts } });

export const timetableFile = regionId => `${regionId}.timetable`;

/** `{ validators, bytes }` of a changed zip, imported, or null. */
async function downloadAndImport(region, current, { cancel, report }) {
    const check = lastCheck(region.id);
    const known =
        current && check?.timetableId === current.id && !awaitedHasBegun(current, check, boardNow()) ? check : null;
    const zip = createZipFile(region.id);

    try {
        let received = 0;
        report({ phase: 'downloading', progress: null, received });
        const validators = await requestZip(region.staticUrl, {
            known,
            cancel,
            onPiece(piece, progress) {
                zip.append(piece);
                report({ phase: 'downloading', progress, received: (received += piece.length) });
            },
        });
        if (!validators) return null;

        // If the system kills the app here, the next start says so, and does not walk into the same wall at once.
        noteCheck(region.id, { importing: true });
        const onProgress = progress => report({ phase: 'importing', progress, received });
        onProgress(0);
        return { validators, bytes: await zip.import({ signal: cancel, onProgress }) };
    } finally {
        if (lastCheck(region.id)?.importing) noteCheck(region.id, { importing: false });
        zip.discard();
    }
}

/**
 * Asks for a region's zip, and resolves to `{ timetable, fault }`: the timetable to use from now on, and why it could
 * not be stored if so. The stored one is replaced only by one that is whole. Rejects when nothing new could be had.
 */
export async function fetchTimetable(region, current, options) {
    const result = await downloadAndImport(region, current, options);
    const checkedAt = boardNow();
    if (!result) {
        noteCheck(region.id, { checkedAt });
        return { timetable: current, fault: null };
    }

    const next = openTimetable(result.bytes);
    const changed = next.id !== current?.id;
    const awaitedDelay = changed && current ? handoverDelay(next, current) : 0;
    // Until the handover, it is still the day before for both timetables.
    const asOf = checkedAt - awaitedDelay;
    const replaces = changed && supersedes(next, current, asOf);
    const timetable = replaces ? next : current;
    const fault = replaces
        ? await writeFile(timetableFile(region.id), result.bytes).then(() => null, Fault.from)
        : null;
    const awaitedDay = next.id !== timetable.id && next.firstDay > dayAt(asOf, next.timezone) ? next.firstDay : null;

    noteCheck(region.id, { ...result.validators, timetableId: timetable.id, checkedAt, awaitedDay, awaitedDelay });
    return { timetable, fault };
}
