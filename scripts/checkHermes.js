/**
 * Requires the same results of Node and Hermes: from every test in tests/unit, which must run nearly all of the pure
 * modules' lines in Hermes, or with `node scripts/checkHermes.js FOLDER...` from the real feeds in those folders.
 */
import fs from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { ROOT } from '../launcher/packageInfo.cjs';
import { findHermes, NODE, runProgram } from './hermes/engines.js';

const LEAST_COVERED = 0.95;
const IMPURE = /lib[\\/](state|device)[\\/]/;
const FEED_FILES = ['gtfs.zip', 'trip-updates.pb', 'vehicle-positions.pb'];

const hermes = findHermes();
const filesIn = (folder, ending) =>
    fs
        .readdirSync(path.join(ROOT, folder), { recursive: true })
        .filter(name => name.endsWith(ending))
        .map(name => path.join(ROOT, folder, name));

function fail(message) {
    console.error(message);
    process.exitCode = 1;
}

/** Resolves to the coverage in Hermes. */
async function compare({ name, modules, ...options }) {
    const run = engine => runProgram(engine, ['tests/engines/recorder.js', ...modules], options);
    const [expected, got] = [await run(NODE), await run(hermes)];

    expected.results.forEach(({ name: test, records }, i) => {
        const others = got.results[i].records;
        const at = [...records, undefined].findIndex((record, place) => record !== others[place]);
        if (at >= 0) fail(`DIFFERENT ${name}: ${test}\n  Node:   ${records[at]}\n  Hermes: ${others[at]}`);
    });
    console.log(`${name}: ${expected.results.flatMap(result => result.records).length} results compared`);
    return got.coverage ?? {};
}

async function compareAll(jobs) {
    const coverages = [];
    async function work() {
        for (let job = jobs.shift(); job; job = jobs.shift()) {
            const { name } = job;
            await compare(job).then(
                coverage => coverages.push(coverage),
                error => fail(`FAILED ${name}: ${error.message.slice(0, 2000)}`),
            );
        }
    }
    await Promise.all(Array.from({ length: availableParallelism() }, work));
    return coverages;
}

function checkCoverage(coverages) {
    const ran = new Map();
    for (const { path: file, statementMap, s: counts } of coverages.flatMap(Object.values)) {
        for (const [id, { start }] of Object.entries(statementMap)) {
            const line = `${path.relative(ROOT, file)}:${start.line}`;
            ran.set(line, ran.get(line) || counts[id] > 0);
        }
    }
    const missed = [...ran.keys()].filter(line => !ran.get(line));
    const share = 1 - missed.length / ran.size;
    console.log(`Hermes ran ${(share * 100).toFixed(1)}% of the pure modules' ${ran.size} lines.`);
    if (!(share >= LEAST_COVERED)) fail(`That is under ${LEAST_COVERED * 100}%. Not run: ${missed.join(' ')}`);
}

async function checkUnitTests() {
    const counted = filesIn('lib', '.js').filter(file => !IMPURE.test(file));
    const alias = { 'fast-check': './tests/engines/fewerRuns.js' };
    const tests = filesIn('tests/unit', '.test.js').map(file => ({ name: path.relative(ROOT, file), modules: [file] }));
    const jobs = [...tests, { name: 'loading every pure module', modules: counted }];
    checkCoverage(await compareAll(jobs.map(job => ({ ...job, counted, alias }))));
}

function feedJob(folder) {
    const names = FEED_FILES.filter(name => fs.existsSync(path.join(folder, name)));
    const files = Object.fromEntries(names.map(name => [name, fs.readFileSync(path.join(folder, name))]));
    const { at } = JSON.parse(fs.readFileSync(path.join(folder, 'case.json')));
    return { name: folder, modules: ['tests/engines/realFeed.js'], files, input: { at, files: names } };
}

const feeds = process.argv
    .slice(2)
    .flatMap(root => fs.readdirSync(root).map(name => path.join(root, name)))
    .filter(folder => fs.existsSync(path.join(folder, 'case.json')));
await (process.argv.length > 2 ? compareAll(feeds.map(feedJob)) : checkUnitTests());
