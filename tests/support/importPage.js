/**
 * Stands in for @expo/dom-webview, as its Swift and Kotlin behave: the page is opened from file:// and may read no other
 * file, its messages are text, and each answer is a script for it to evaluate.
 */
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { WebSocketServer } from 'ws';

import { createImportBridge } from '../../lib/device/importBridge.js';

function installBridge(url, injected) {
    const socket = new WebSocket(url);
    const waiting = [];
    socket.onmessage = ({ data }) => (0, eval)(data);
    socket.onopen = () => waiting.forEach(text => socket.send(text));

    window.ReactNativeWebView = {
        injectedObjectJson: () => JSON.stringify(injected),
        postMessage: text => (socket.readyState === WebSocket.OPEN ? socket.send(text) : waiting.push(text)),
    };
}

async function answer(bridge, { type, data }) {
    if (type !== '$$native_action') return 'true';

    const result = await bridge[data.actionId](...data.args);
    const detail = { type: '$$native_action_result', data: { uid: data.uid, actionId: data.actionId, result } };
    return `window.dispatchEvent(new CustomEvent("$$dom_event", ${JSON.stringify({ detail })}));`;
}

function pageWithBridge(exported, ...setUp) {
    const folder = path.join(exported, 'www.bundle');
    const html = fs.readFileSync(
        path.join(
            folder,
            fs.readdirSync(folder).find(name => name.endsWith('.html')),
        ),
        'utf8',
    );
    const script = `<script>(${installBridge})(...${JSON.stringify(setUp)})</script>`;
    fs.writeFileSync(
        path.join(folder, 'bridged.htm'),
        html.replace('<head>', () => `<head>${script}`),
    );
    return pathToFileURL(path.join(folder, 'bridged.htm')).href;
}

/** Imports the Buffer `zip` with the page in an exported app. Resolves as `importInWebView` does. */
export async function importInPage(browser, exported, zip, options) {
    const parts = [];
    const { bridge, outcome } = createImportBridge({
        size: zip.length,
        readZip: (at, length) => zip.toString('base64', at, at + length),
        writePart: part => void parts.push(Buffer.from(part, 'base64')),
        isVisible: () => true,
        onProgress() {},
        signal: new AbortController().signal,
        ...options,
    });
    const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
    server.on('connection', page =>
        page.on('message', async text => page.send(await answer(bridge, JSON.parse(text)))),
    );
    await once(server, 'listening');

    const { size, ...actions } = bridge;
    const injected = { EXPO_DOM_HOST_OS: 'ios', initialProps: { props: { size }, names: Object.keys(actions) } };
    try {
        const url = pageWithBridge(exported, `ws://127.0.0.1:${server.address().port}`, injected);
        const [whole] = await Promise.all([outcome, browser.goto(url)]);
        return whole ? Buffer.concat(parts) : null;
    } finally {
        server.clients.forEach(page => page.terminate());
        server.close();
    }
}
