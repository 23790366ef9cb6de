import { Fault } from '../Fault';
import { importSteps, PIECE_SIZE } from '../timetable/import';
import { fileNamed, writing } from './files';

// With one step's overrun, a slice stays under 50 ms.
const SLICE_MS = 12;

/** Runs the import on the UI's thread, a short slice at a time. */
export async function importInSlices(source, { signal, onProgress }) {
    const steps = importSteps(source, PIECE_SIZE.short);
    let progress = 0;

    for (;;) {
        if (signal.aborted) throw new Fault('cancelled');
        const until = performance.now() + SLICE_MS;
        do {
            const { done, value } = steps.next();
            if (done) return value;
            progress = value ?? progress;
        } while (performance.now() < until);

        onProgress(progress);
        await new Promise(resolve => setTimeout(resolve, 0));
    }
}

/** A zip on its way in: `append` its bytes, `import` it, then `discard` it. It lies in a file, never whole in memory. */
export function createZipFile(regionId) {
    const file = fileNamed(`${regionId}.zip`);
    const handle = writing(1 << 20, () => {
        file.create({ intermediates: true, overwrite: true });
        return file.open();
    });

    function read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
    }

    return {
        append: bytes => writing(bytes.length + (1 << 20), () => handle.writeBytes(bytes)),
        import: options => importInSlices({ size: handle.size, read }, options),
        discard() {
            handle.close();
            file.delete();
        },
    };
}
