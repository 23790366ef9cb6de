import { once } from 'node:events';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** Resolves when a reply's headers arrive. Unlike fetch, it sends any Host or path as given and decodes nothing. */
export async function openReply(origin, path, options) {
    const [reply] = await once(request(origin, { path, agent: false, ...options }).end(), 'response');
    return reply;
}

export async function wholeReply(origin, path, options) {
    const reply = await openReply(origin, path, options);
    return { status: reply.statusCode, headers: reply.headers, body: await buffer(reply) };
}
