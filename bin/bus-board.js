#!/usr/bin/env node
import { VERSION } from '../launcher/packageInfo.cjs';
import { printable } from '../launcher/terminal.js';
import { Fault } from '../lib/Fault.js';
import { chooseLanguage, t } from '../lib/text/index.js';

// Loaded on demand, so that no command waits for another's libraries.
const COMMANDS = {
    arrivals: async () => (await import('../launcher/arrivalsCommand.js')).arrivalsCommand,
    serve: async () => (await import('../launcher/serveCommand.js')).serveCommand,
    check: async () => (await import('../launcher/checkCommand.js')).checkCommand,
};

async function main(argv) {
    if (argv[0] === 'help' || argv.includes('--help') || argv.includes('-h')) return console.log(t('command.help'));
    if (argv.includes('--version')) return console.log(VERSION);

    const [name, ...rest] = argv.length === 0 || argv[0].startsWith('-') ? ['serve', ...argv] : argv;
    if (!Object.hasOwn(COMMANDS, name)) throw new Fault('unknownCommand', { name });

    const command = await COMMANDS[name]();
    await command(rest);
}

function fail(error) {
    // The first sentence of parseArgs's message names the flag; the rest is advice for programmers.
    const fault = error.code?.startsWith?.('ERR_PARSE_ARGS')
        ? new Fault('badArguments', { cause: error.message.split(/\.\s/)[0] })
        : Fault.from(error);
    console.error(`bus-board: ${printable(fault.message)}`);
    process.exitCode = 1;
}

chooseLanguage([(process.env.LC_ALL || process.env.LC_MESSAGES || process.env.LANG || 'en').slice(0, 2)]);
// A reader such as `head` may stop listening before the output ends.
process.stdout.on('error', error => (error.code === 'EPIPE' ? process.exit() : fail(error)));
main(process.argv.slice(2)).catch(fail);
