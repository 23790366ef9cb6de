import { Fault } from '../Fault.js';
import { awaitedHasBegun, handoverDelay, supersedes } from '../freshness/timetableChecks.js';
import { dayAt } from '../time.js';
import { openTimetable } from '../timetable/Timetable.js';

export const timetableFile = regionId => `${regionId}.timetable`;

/** `{ validators, serverAt, bytes }` of a changed zip, imported, or null. */
async function downloadAndImport({ requests, files, checks, boardClock }, region, current, { cancel, report }) {
    const check = checks.read(region.id);
    const isKnown = current && check?.timetableId === current.id && !awaitedHasBegun(current, check, boardClock.now());
    const zip = files.createZipFile(region.id);
    let received = 0;

    function onPiece(piece, share) {
        zip.append(piece);
        report({ phase: 'downloading', share, received: (received += piece.length) });
    }

    try {
        report({ phase: 'downloading', share: 0, received });
        const reply = await requests.zip(region.staticUrl, { known: isKnown ? check : null, cancel, onPiece });
        if (!reply) return null;

        // If the system kills the app here, the next start says so, and does not walk into the same wall at once.
        checks.note(region.id, { importing: true });
        const onProgress = share => report({ phase: 'importing', share, received });
        onProgress(0);
        return { ...reply, bytes: await zip.import({ signal: cancel, onProgress }) };
    } finally {
        if (checks.read(region.id)?.importing) checks.note(region.id, { importing: false });
        zip.discard();
    }
}

/**
 * Asks for a region's zip, and resolves to `{ timetable, fault }`: the timetable to use from now on, and why it could
 * not be stored if so. The stored one is replaced only by one that is whole. Rejects when nothing new could be had.
 */
export async function fetchTimetable(services, region, current, options) {
    const { files, checks, boardClock } = services;
    const result = await downloadAndImport(services, region, current, options);
    const checkedAt = boardClock.now();
    if (!result) {
        checks.note(region.id, { checkedAt });
        return { timetable: current, fault: null };
    }

    const next = openTimetable(result.bytes);
    const changed = next.id !== current?.id;
    const awaitedDelay = changed && current ? handoverDelay(next, current) : 0;
    // Until the handover, it is still the day before for both timetables.
    const asOf = (result.serverAt ?? checkedAt) - awaitedDelay;
    const replaces = changed && supersedes(next, current, asOf);
    const timetable = replaces ? next : current;
    const fault = replaces
        ? await files.writeFile(timetableFile(region.id), result.bytes).then(() => null, Fault.from)
        : null;
    const awaitedDay = next.id !== timetable.id && next.firstDay > dayAt(asOf, next.timezone) ? next.firstDay : null;

    checks.note(region.id, { ...result.validators, timetableId: timetable.id, checkedAt, awaitedDay, awaitedDelay });
    return { timetable, fault };
}
