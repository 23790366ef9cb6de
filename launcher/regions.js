import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import * as v from 'valibot';

import { DEMO_REGION } from '../lib/demo/region.js';
import { Fault } from '../lib/Fault.js';
import { REALTIME_KINDS } from '../lib/feeds/kinds.js';
import { t } from '../lib/text/index.js';
import { ROOT } from './packageInfo.cjs';

const BUILT_IN_FILE = path.join(ROOT, 'data', 'regions.json');
const MAX_FILE_MB = 5;

const isWebUrl = text => URL.canParse(text) && ['http:', 'https:'].includes(new URL(text).protocol);
const isBox = ([west, south, east, north]) =>
    west >= -180 && west <= east && east <= 180 && south >= -90 && south <= north && north <= 90;

// Each message is a key under `command.expected`.
const text = v.pipe(v.string('text'), v.nonEmpty('text'));
const url = v.pipe(v.string('url'), v.check(isWebUrl, 'url'));
const optional = schema => v.optional(v.nullable(schema), null);

const regionList = v.array(
    v.object(
        {
            id: v.pipe(v.string('id'), v.regex(/^[a-z\d][\w.-]{0,63}$/i, 'id')),
            name: text,
            bbox: v.pipe(v.array(v.number('bbox'), 'bbox'), v.length(4, 'bbox'), v.check(isBox, 'bbox')),
            staticUrl: url,
            ...Object.fromEntries(REALTIME_KINDS.map(({ field }) => [field, optional(url)])),
            country: optional(v.string('text')),
            agency: optional(v.string('text')),
            timezone: optional(v.string('text')),
            attribution: optional(v.string('text')),
            license: optional(v.string('text')),
            licenseUrl: optional(url),
        },
        issue => (issue.expected === 'Object' ? 'region' : 'present'),
    ),
    'list',
);

function invalid(file, keys, expected) {
    const field = keys.map(key => (typeof key === 'number' ? `[${key}]` : `.${key}`)).join('');
    return new Fault('regionsInvalid', { file, field: `regions${field}`, expected: t(`command.expected.${expected}`) });
}

/** Checks a list of regions and fills in its optional fields. `file` names the list in a fault. */
export function parseRegions(list, file) {
    const { success, output, issues } = v.safeParse(regionList, list, { abortEarly: true });
    if (!success) throw invalid(file, issues[0].path?.map(step => step.key) ?? [], issues[0].message);

    const taken = new Set([DEMO_REGION.id]);
    output.forEach(({ id }, index) => {
        if (taken.has(id)) throw invalid(file, [index, 'id'], 'unique');
        taken.add(id);
    });
    return output;
}

async function readList(file) {
    try {
        if ((await stat(file)).size > MAX_FILE_MB * 2 ** 20) throw new Error(`> ${MAX_FILE_MB} MB`);
        // TextDecoder drops the byte order mark that some editors write.
        return JSON.parse(new TextDecoder().decode(await readFile(file)));
    } catch (error) {
        throw new Fault('regionsUnreadable', { file, cause: error.message });
    }
}

export const readRegions = async (file = BUILT_IN_FILE) => parseRegions(await readList(file), file);

/** The fields of a listed region that nothing reads, such as a misspelt URL's. A `note` is for people. */
export async function ignoredFields(id, file = BUILT_IN_FILE) {
    const written = (await readList(file)).find(region => region.id === id) ?? {};
    return Object.keys(written).filter(field => field !== 'note' && !Object.hasOwn(regionList.item.entries, field));
}
