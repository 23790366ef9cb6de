import { Fault } from '../Fault';
import { importTimetable } from '../timetable/import';
import { readingAhead } from '../timetable/zip/readAhead';

self.onmessage = async ({ data: zip }) => {
    const read = async (offset, length) => new Uint8Array(await zip.slice(offset, offset + length).arrayBuffer());
    let reported = 0;

    function onProgress(progress) {
        if (progress - reported >= 0.01) self.postMessage({ progress: (reported = progress) });
    }

    try {
        const bytes = await importTimetable(readingAhead({ size: zip.size, read }), { onProgress });
        self.postMessage({ bytes }, [bytes.buffer]);
    } catch (error) {
        const { code, details } = Fault.from(error);
        self.postMessage({ fault: { code, details } });
    }
};
