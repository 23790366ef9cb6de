import { Fault } from '../lib/Fault.js';
import { chooseLanguage, t } from '../lib/text/index.js';
import { VERSION } from './packageInfo.cjs';
import { printable } from './terminal.js';

async function main(commands, argv) {
    if (argv[0] === 'help' || argv.includes('--help') || argv.includes('-h')) return console.log(t('command.help'));
    if (argv.includes('--version')) return console.log(VERSION);

    const [name, ...rest] = argv.length === 0 || argv[0].startsWith('-') ? ['serve', ...argv] : argv;
    if (!Object.hasOwn(commands, name)) throw new Fault('unknownCommand', { name });

    const command = await commands[name]();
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

/** Runs the command that the arguments name. Each of `commands` resolves to a function of the other arguments. */
export function runCommandLine(commands) {
    chooseLanguage([(process.env.LC_ALL || process.env.LC_MESSAGES || process.env.LANG || 'en').slice(0, 2)]);
    // A reader such as `head` may stop listening before the output ends.
    process.stdout.on('error', error => (error.code === 'EPIPE' ? process.exit() : fail(error)));
    main(commands, process.argv.slice(2)).catch(fail);
}
