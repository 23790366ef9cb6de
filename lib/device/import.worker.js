/* global FileReaderSync */
import { Fault } from '../Fault';
import { importTimetable } from '../timetable/import';

// Each read of a Blob is a round trip to the browser's main process, so it takes more than the importer asks for.
const READ_AHEAD = 1 << 21;

function blobSource(blob) {
    const reader = new FileReaderSync();
    let start = 0;
    let bytes = new Uint8Array(0);

    function read(offset, length) {
        if (offset < start || offset + length > start + bytes.length) {
            start = offset;
            bytes = new Uint8Array(reader.readAsArrayBuffer(blob.slice(offset, offset + Math.max(length, READ_AHEAD))));
        }
        return bytes.subarray(offset - start, offset - start + length);
    }
    return { size: blob.size, read };
}

self.onmessage = ({ data: zip }) => {
    try {
        const bytes = importTimetable(blobSource(zip), progress => self.postMessage({ progress }));
        self.postMessage({ bytes }, [bytes.buffer]);
    } catch (error) {
        const { code, details } = Fault.from(error);
        self.postMessage({ fault: { code, details } });
    }
};
