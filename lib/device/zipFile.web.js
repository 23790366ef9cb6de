import { Fault } from '../Fault';

function importInWorker(zip, { signal, onProgress }) {
    const worker = new Worker(new URL('./import.worker', window.location.href));

    return new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Fault('cancelled')));
        worker.onerror = event => reject(Fault.from(event.message ?? 'the importer could not be loaded'));
        worker.onmessage = ({ data: { progress, bytes, fault } }) => {
            if (bytes) resolve(bytes);
            else if (fault) reject(new Fault(fault.code, fault.details));
            else onProgress(progress);
        };
        worker.postMessage(zip);
    }).finally(() => worker.terminate());
}

/** A zip on its way in: `append` its bytes, `import` it, then `discard` it. Browsers keep large Blobs on disk. */
export function createZipFile() {
    const parts = [];

    return {
        append: bytes => parts.push(new Blob([bytes])),
        import: options => importInWorker(new Blob(parts), options),
        discard: () => parts.splice(0),
    };
}
