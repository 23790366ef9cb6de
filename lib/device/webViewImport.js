/**
 * The app's end of an import in the system's web view. On iOS the page may read no file, so both the zip and the result
 * cross the bridge, as base64 that expo-file-system makes and reads natively.
 */
import { readAsStringAsync } from 'expo-file-system/legacy';

import { isAppVisible } from './appVisibility';
import { writing } from './files';
import { createImportBridge } from './importBridge';

let jobs = [];
let host = null;

function setJobs(next) {
    jobs = next;
    host?.();
}

export const currentImports = () => jobs;

/** Says that a component will draw a page for each of `currentImports()`. Returns the function that withdraws that. */
export function offerWebView(onChange) {
    host = onChange;
    return () => {
        host = null;
        jobs.forEach(job => job.giveUp());
    };
}

/**
 * Imports the file `zip`, by way of the file `output`. Resolves to the timetable's bytes, or to null when the web view
 * is missing, silent or killed. Rejects with the zip's Fault.
 */
export async function importInWebView(zip, output, options) {
    if (!host) return null;

    writing(0, () => output.create({ overwrite: true }));
    const job = createImportBridge({
        ...options,
        size: zip.size,
        readZip: (position, length) => readAsStringAsync(zip.uri, { encoding: 'base64', position, length }),
        writePart: part => writing(part.length, () => output.write(part, { encoding: 'base64', append: true })),
        isVisible: isAppVisible,
    });

    try {
        setJobs([...jobs, { ...job, key: zip.uri }]);
        return (await job.outcome) ? await output.bytes() : null;
    } finally {
        setJobs(jobs.filter(({ key }) => key !== zip.uri));
        output.delete();
    }
}
