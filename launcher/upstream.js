import axios from 'axios';

import { VERSION } from './packageInfo.cjs';

const USER_AGENT = `bus-board/${VERSION} (GTFS arrivals board)`;

/**
 * Asks an agency for a feed, following redirects. Resolves to the reply whatever its status, with `data` as a stream.
 * `timeout` is the longest silence, before or during the reply.
 */
export function requestFeed(url, { headers, ...options }) {
    return axios(url, {
        headers: { 'User-Agent': USER_AGENT, Accept: '*/*', ...headers },
        responseType: 'stream',
        validateStatus: null,
        maxRedirects: 10,
        ...options,
    });
}
