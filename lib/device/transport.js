import axios from 'axios';
import { Platform } from 'react-native';

import { version } from '../../package.json';
import { CLIENT_HEADER } from '../feeds/kinds';
import { newId } from './ids';

// One agency refuses the platforms' default User-Agent. A browser asks only the launcher, which sends this one for it.
const HEADERS = Platform.OS === 'web' ? { [CLIENT_HEADER]: newId() } : { 'User-Agent': `bus-board/${version}` };
const DEMO = 'demo:';

/** A phone has no launcher to serve the demo town, so it makes the same bytes itself. */
function demoReply(url) {
    const { demoFeed } = require('../demo/feeds');
    return { status: 200, header: () => null, bytes: demoFeed(url.slice(DEMO.length), Date.now()) };
}

/** A small reply, whole: `{ status, header(name), bytes }`. `onSize` hears its size as soon as that is known. */
export async function getWhole(url, { signal, onSize }) {
    if (url.startsWith(DEMO)) return demoReply(url);

    const { status, headers, data } = await axios.get(url, {
        signal,
        headers: { ...HEADERS, Accept: '*/*', 'Cache-Control': 'no-cache' },
        responseType: 'arraybuffer',
        validateStatus: null,
        onDownloadProgress: ({ loaded, total = 0 }) => onSize(Math.max(loaded, total)),
    });
    return { status, header: name => headers[name] ?? null, bytes: new Uint8Array(data) };
}

/**
 * A large reply, piece by piece: `{ status, header(name), read() }`, where `read` gives undefined at the end.
 * This uses fetch, since axios cannot stream on a phone.
 */
export async function getStream(url, { signal, headers }) {
    if (url.startsWith(DEMO)) {
        const { bytes, ...reply } = demoReply(url);
        const pieces = [bytes];
        return { ...reply, read: async () => pieces.pop() };
    }

    const response = await fetch(url, { signal, headers: { ...HEADERS, ...headers }, cache: 'no-store' });
    const reader = response.body?.getReader();
    return {
        status: response.status,
        header: name => response.headers.get(name),
        read: async () => (await reader?.read())?.value,
    };
}
