import { DEMO_REGION } from '../lib/demo/region.js';
import { FEED_KINDS } from '../lib/feeds/kinds.js';
import { relayFeed } from './relayFeed.js';
import { shareReplies } from './sharedReplies.js';

/**
 * Gives each feed of the listed regions and the demo town a path on the launcher. Returns a handler for each path, and
 * the regions as the page sees them, with those paths for URLs. No other URL can be reached through the launcher.
 */
export function feedRoutes(regions, demoServer, now) {
    const handlers = new Map();

    const pageRegions = [...regions, DEMO_REGION].map(region => {
        const pathOfUrl = new Map([[null, null]]);
        const paths = FEED_KINDS.map(({ name, field, every }) => {
            const url = region[field] ?? null;
            if (!pathOfUrl.has(url)) {
                const shared = every && shareReplies(every, now);
                pathOfUrl.set(url, `/feeds/${region.id}/${name}`);
                handlers.set(pathOfUrl.get(url), (request, response) =>
                    region === DEMO_REGION
                        ? demoServer.serve(name, request, response)
                        : relayFeed(url, request, response, shared),
                );
            }
            return [field, pathOfUrl.get(url)];
        });
        return { ...region, ...Object.fromEntries(paths) };
    });

    return { handlers, pageRegions };
}
