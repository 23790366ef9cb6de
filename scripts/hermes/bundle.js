import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { build } from 'esbuild';

import { ROOT } from '../../launcher/packageInfo.cjs';

const require = createRequire(import.meta.url);
const CACHE = path.join(ROOT, '.expo', 'hermes');
const hashOf = (...parts) => createHash('sha256').update(parts.join('\n')).digest('hex');
const TOOLS = hashOf(...['package-lock.json', 'babel.config.cjs'].map(name => fs.readFileSync(path.join(ROOT, name))));

/** A file as the app's Babel preset gives it to Metro. */
function transformed(filename, profile, counted) {
    const source = fs.readFileSync(filename, 'utf8');
    const cached = path.join(CACHE, hashOf(TOOLS, profile, counted, filename, source));
    if (fs.existsSync(cached)) return fs.readFileSync(cached, 'utf8');

    const { presets } = require('../../babel.config.cjs');
    const { transformSync } = require('@babel/core');
    const options = {
        filename,
        cwd: ROOT,
        configFile: false,
        babelrc: false,
        compact: false,
        sourceType: 'unambiguous',
    };
    // Counters go in first, as some of the preset's plugins trip over those that are added in the same pass.
    const input = counted ? transformSync(source, { ...options, plugins: ['istanbul'] }).code : source;
    const { code } = transformSync(input, {
        ...options,
        presets: presets.map(preset => [preset, { unstable_transformProfile: profile }]),
        caller: { name: 'metro', bundler: 'metro', platform: 'android', isDev: false },
    });
    // Several programs may be bundled at once.
    const draft = `${cached}.${randomUUID()}`;
    fs.mkdirSync(CACHE, { recursive: true });
    fs.writeFileSync(draft, code);
    fs.renameSync(draft, cached);
    return code;
}

/** Babel makes every file CommonJS, so each is resolved anew, which drops what its package.json says of its kind. */
const throughBabel = (profile, counted) => ({
    name: 'babel',
    setup({ onResolve, onLoad, resolve }) {
        onResolve({ filter: /./ }, async ({ path: name, kind, importer, resolveDir, pluginData }) => {
            if (pluginData) return null;
            const {
                path: file,
                errors,
                namespace,
            } = await resolve(name, { kind, importer, resolveDir, pluginData: true });
            return namespace === 'file' || errors.length > 0 ? { path: file, errors } : null;
        });
        onLoad({ filter: /\.([cm]?js|ts)$/ }, ({ path: file }) => ({
            contents: transformed(file, profile, counted.includes(file)),
        }));
    },
});

/**
 * One script that runs `modules` in turn, with packages resolved as for a phone. With a Babel `profile` it is for
 * Hermes, and the files in `counted` count the lines that run.
 */
export async function bundle(modules, { profile, counted = [], alias }) {
    const all = profile ? ['scripts/hermes/shims.js', ...modules] : modules;
    const contents = all.map(file => `require(${JSON.stringify(path.resolve(ROOT, file))});`).join('\n');
    const { outputFiles } = await build({
        stdin: { contents, resolveDir: ROOT },
        absWorkingDir: ROOT,
        bundle: true,
        write: false,
        format: 'iife',
        mainFields: ['react-native', 'browser', 'main'],
        conditions: ['react-native', 'browser'],
        define: { global: 'globalThis', __DEV__: 'false', 'process.env.NODE_ENV': '"production"' },
        alias,
        logLevel: 'silent',
        plugins: profile ? [throughBabel(profile, counted)] : [],
    });
    return outputFiles[0].text;
}
