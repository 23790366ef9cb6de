import { Fault } from '../Fault';
import { importSteps, SHORT_PIECE } from '../timetable/import';
import { fileNamed, writing } from './files';
import { inSlices } from './inSlices';
import { importInWebView } from './webViewImport';

function importInSlices(source, { signal, onProgress }) {
    function onPause(progress) {
        if (signal.aborted) throw new Fault('cancelled');
        onProgress(progress ?? 1);
    }
    return inSlices(importSteps(source, { pieceSize: SHORT_PIECE }), { onPause });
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
        import: async options =>
            (await importInWebView(file, fileNamed(`${regionId}.imported`), options)) ??
            importInSlices({ size: handle.size, read }, options),
        discard() {
            handle.close();
            file.delete();
        },
    };
}
