'use dom';

import { strFromU8, strToU8 } from 'fflate';
import { useEffect, useRef } from 'react';

import { Fault } from '../../lib/Fault';
import { importTimetable } from '../../lib/timetable/import';
import { readingAhead } from '../../lib/timetable/zip/readAhead';

const REPORT_EVERY_MS = 200;
const PART = 1 << 20;

// Newer web views do these natively, in a tenth of the time.
const fromBase64 = text => Uint8Array.fromBase64?.(text) ?? strToU8(atob(text), true);
const toBase64 = bytes => bytes.toBase64?.() ?? btoa(strFromU8(bytes, true));

async function runImport({ size, readZip, report, writePart, end }) {
    const read = async (offset, length) => fromBase64(await readZip(offset, length));
    let reportedAt = 0;

    // A message leaves the page only when the work pauses, and silence is taken for death. Reading pauses by itself.
    function onProgress(share) {
        if (Math.abs(Date.now() - reportedAt) < REPORT_EVERY_MS) return null;
        reportedAt = Date.now();
        const answered = report(share);
        return share === 1 ? answered : null;
    }

    try {
        const bytes = await importTimetable(readingAhead({ size, read }), { onProgress });
        // Messages arrive in the order in which they are sent.
        const starts = Array.from({ length: Math.ceil(bytes.length / PART) }, (_, part) => part * PART);
        await Promise.all(starts.map(at => writePart(toBase64(bytes.subarray(at, at + PART)))));
        end(null);
    } catch (error) {
        const { code, details } = Fault.from(error);
        end({ code, details });
    }
}

/** The importer, run in the system's web view for its JIT. Its props are lib/device/importBridge.js's bridge. */
export default function ImportPage(bridge) {
    const first = useRef(bridge);
    useEffect(() => void runImport(first.current), []);
    return null;
}
