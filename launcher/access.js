import { isIP } from 'node:net';

/** Endings that home networks give a computer's name, and that nobody can register on the internet. */
const HOME_DOMAINS = ['local', 'lan', 'home', 'home.arpa', 'internal', 'localdomain'];

/** The names by which a browser may address the launcher. */
export function ownNames(listenHost, computerName) {
    const short = computerName.split('.')[0];
    const names = ['localhost', listenHost, computerName, short, ...HOME_DOMAINS.map(domain => `${short}.${domain}`)];
    return names.map(name => name.toLowerCase());
}

/** A web site can point a name of its own at this computer, but it cannot do that with an IP address. */
function isOwnHost(host, names) {
    const [, bracketed, plain] = /^(?:\[(.+)\]|([^:]+?)\.?)(?::\d+)?$/.exec(host) ?? [];
    const name = bracketed ?? plain ?? '';
    return isIP(name) !== 0 || names.includes(name);
}

/** Whether a request is addressed to this launcher, and comes from the app, from a link to it, or from no web page. */
export function isAllowed({ method, headers }, names) {
    const host = headers.host?.toLowerCase() ?? '';
    if (!isOwnHost(host, names)) return false;
    if (headers.origin !== undefined) return [`http://${host}`, `https://${host}`].includes(headers.origin);

    // Another site's <img> or <script> sends no Origin.
    const fromAnotherSite = ['cross-site', 'same-site'].includes(headers['sec-fetch-site']);
    return !fromAnotherSite || (method === 'GET' && headers['sec-fetch-mode'] === 'navigate');
}
