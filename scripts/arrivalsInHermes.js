// `bus-board arrivals`, worked out in Hermes. HERMES may name another binary than the one from npm.
import { arrivalsCommand, FILE_FLAGS } from '../launcher/arrivalsCommand.js';
import { runCommandLine } from '../launcher/commandLine.js';
import { withFileSource } from '../launcher/fileSource.js';
import { Fault } from '../lib/Fault.js';
import { checkLimit } from '../lib/limits.js';
import { language } from '../lib/text/index.js';
import { findHermes, runProgram } from './hermes/engines.js';

function readWhole({ size, read }) {
    checkLimit('zip', size);
    return read(0, size);
}

async function reportInHermes(flags) {
    const files = {};
    for (const file of FILE_FLAGS.flatMap(flag => flags[flag] ?? []))
        files[file] = await withFileSource(file, readWhole);

    const input = { flags, language: language(), clock: Date.now() };
    const { report, fault } = await runProgram(findHermes(), ['scripts/hermes/arrivalsGuest.js'], { input, files });
    if (fault) throw new Fault(fault.code, fault.details);
    return report;
}

runCommandLine({ arrivals: () => argv => arrivalsCommand(argv, reportInHermes) });
