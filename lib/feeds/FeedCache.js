import { strFromU8, strToU8 } from 'fflate';

import { DECODERS } from './decoders.js';

const VERSION = 2;

/** A region's last replies, a file for each part of the Feed, for a start with no network. */
export class FeedCache {
    constructor(regionId, { files, log }) {
        Object.assign(this, { regionId, files, log });
        this.written = {};
    }

    /** Resolves to the fields of a Feed that were kept. */
    async read() {
        const readPart = async part => {
            const bytes = await this.files.readFile(`${this.regionId}.${part}`);
            const cached = bytes && JSON.parse(strFromU8(bytes));
            return cached?.version === VERSION ? cached.feed : {};
        };
        const parts = Object.keys(DECODERS).map(part => readPart(part).catch(error => this.log('cache', error)));
        return Object.assign({}, ...(await Promise.all(parts)));
    }

    write(feed) {
        for (const part of Object.keys(DECODERS).filter(name => feed[name] && feed[name] !== this.written[name])) {
            const kept = { [part]: feed[part], ...(part === 'realtime' && { dataAt: feed.dataAt }) };
            const bytes = strToU8(JSON.stringify({ version: VERSION, feed: kept }));
            this.written[part] = feed[part];
            this.files.writeFile(`${this.regionId}.${part}`, bytes).catch(error => this.log('cache', error));
        }
    }
}
