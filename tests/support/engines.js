/**
 * The system's three browser engines behind one small interface: `{ goto(url), evaluate(action, ...args), close() }`.
 * Playwright drives only its own builds of Firefox and WebKit. None of these can reach another computer.
 */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { chromium } from '@playwright/test';
import puppeteer from 'puppeteer-core';

import { installBrowser, installWithApt, launchOptions, onPath } from '../../scripts/browser.js';

const PATIENCE_MS = 120_000;

function programOf(names, packages) {
    if (!onPath(names) && !installWithApt(packages)) throw new Error(`Install ${packages.join(', ')}.`);
    return onPath(names);
}

async function pageOf(browser) {
    const page = await browser.newPage();
    return {
        goto: url => page.goto(url),
        evaluate: (action, ...args) => page.evaluate(`(${action})(...${JSON.stringify(args)})`),
        close: () => browser.close(),
    };
}

/** Under Playwright, the page's own thread copies every reply for DevTools, which would count as the app's time. */
export function launchChromium(defaultViewport) {
    installBrowser();
    const { executablePath = chromium.executablePath(), args } = launchOptions();
    const asRoot = process.getuid?.() === 0 ? ['--no-sandbox'] : [];

    return puppeteer.launch({
        executablePath,
        args: [...args, ...asRoot, '--accept-lang=en'],
        defaultViewport,
        networkEnabled: false,
    });
}

const openChromium = async () => pageOf(await launchChromium());

async function openFirefox() {
    const executablePath = programOf(['firefox-esr', 'firefox'], ['firefox-esr']);
    const extraPrefsFirefox = { 'network.dns.forceResolve': '127.0.0.1', 'intl.accept_languages': 'en-GB' };
    return pageOf(await puppeteer.launch({ browser: 'firefox', executablePath, extraPrefsFirefox }));
}

async function freePort() {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address();
    await once(server.close(), 'close');
    return port;
}

async function openWebKit() {
    const program = programOf(['WebKitWebDriver'], ['webkit2gtk-driver']);
    const screen = programOf(['xvfb-run'], ['xvfb', 'xauth']);
    const port = await freePort();
    const driver = spawn(screen, ['-a', program, `--port=${port}`], { stdio: 'ignore', detached: true });

    async function send(method, path, body) {
        const reply = await fetch(`http://127.0.0.1:${port}${path}`, { method, body: body && JSON.stringify(body) });
        const { value } = await reply.json();
        if (!reply.ok) throw new Error(`WebKit: ${value.error}: ${value.message}`);
        return value;
    }

    await until(() => send('GET', '/status').catch(() => false), 'WebKitWebDriver');
    const { sessionId } = await send('POST', '/session', { capabilities: {} });
    const session = `/session/${sessionId}`;
    return {
        goto: url => send('POST', `${session}/url`, { url }),
        evaluate: (action, ...args) =>
            send('POST', `${session}/execute/sync`, { script: `return (${action})(...arguments)`, args }),
        close: () => send('DELETE', session).finally(() => process.kill(-driver.pid)),
    };
}

/** Resolves to `check`'s first result that is not falsy. */
export async function until(check, what) {
    for (const start = Date.now(); Date.now() - start < PATIENCE_MS; await sleep(100)) {
        const result = await check();
        if (result) return result;
    }
    throw new Error(`Gave up waiting for ${what}.`);
}

export const ENGINES = { Chromium: openChromium, Firefox: openFirefox, WebKit: openWebKit };
