import { hostname } from 'node:os';

import sirv from 'sirv';

import { isLoopback } from '../lib/sync/loopback.js';
import { t } from '../lib/text/index.js';
import { isAllowed, ownNames } from './access.js';
import { DEMO_FAULTS } from './demoServer.js';
import { feedRoutes } from './feedRoutes.js';
import { WEB_BUILD } from './packageInfo.cjs';
import { replyText } from './replies.js';
import { createSyncHandler } from './syncRoutes.js';

const COMMON_HEADERS = new Map([
    ['X-Content-Type-Options', 'nosniff'],
    ['X-Frame-Options', 'SAMEORIGIN'],
    ['Referrer-Policy', 'same-origin'],
]);
const FAULT_PATH = '/demo/fault/';

const notFound = (request, response) => replyText(response, 404, t('command.reply.notFound'));
const wrongMethod = (response, Allow) => replyText(response, 405, t('command.reply.method', { Allow }), { Allow });

/** sirv leaves a file open when its reader drops the connection. */
function closeWith(socket, file) {
    const close = () => file.destroy();
    socket.setMaxListeners(0).once('close', close);
    file.once('close', () => socket.off('close', close));
    if (socket.destroyed) close();
}

/** The launcher's answer to every request. */
export function createRoutes({ host, regions, syncDir, demoServer, now }) {
    const names = ownNames(host, hostname());
    const { handlers, pageRegions } = feedRoutes(regions, demoServer, now);
    const handleSync = createSyncHandler({ syncDir });
    // `dev` reads the folder on each request, so a rebuild needs no restart.
    const serveApp = sirv(WEB_BUILD, { dev: true, etag: true, single: true, onNoMatch: notFound });

    function switchFault(fault, request, response) {
        if (!isLoopback(request.socket.remoteAddress)) return replyText(response, 403, t('command.reply.localOnly'));
        if (request.method !== 'POST') return wrongMethod(response, 'POST');
        if (!DEMO_FAULTS.includes(fault)) {
            return replyText(response, 404, t('command.reply.faults', { faults: DEMO_FAULTS.join(', ') }));
        }
        demoServer.setFault(fault);
        replyText(response, 200, t('command.reply.faultSet', { fault }));
    }

    return async function route(request, response) {
        const [path] = request.url.split('?');
        response.setHeaders(COMMON_HEADERS);

        if (!isAllowed(request, names)) return replyText(response, 403, t('command.reply.forbidden'));
        if (path === '/sync' || path.startsWith('/sync/')) return handleSync(request, response);
        if (path.startsWith(FAULT_PATH)) return switchFault(path.slice(FAULT_PATH.length), request, response);
        if (request.method !== 'GET' && request.method !== 'HEAD') return wrongMethod(response, 'GET, HEAD');

        if (path.startsWith('/feeds/')) {
            // The app corrects its clock by a feed's Date, so only the agency may supply one.
            response.sendDate = false;
            return (handlers.get(path) ?? notFound)(request, response);
        }
        if (path === '/regions.json') {
            response.writeHead(200, { 'Content-Type': 'application/json', 'Cache-Control': 'no-cache' });
            return response.end(JSON.stringify(pageRegions));
        }
        response.once('pipe', file => closeWith(request.socket, file));
        serveApp(request, response);
    };
}
