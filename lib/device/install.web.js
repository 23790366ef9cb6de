import manifest from '../../public/manifest.json';
import { logged } from './log';

const standalone = window.matchMedia('(display-mode: standalone)');
// Full screen hides that the window is an app's.
let installed = standalone.matches;
standalone.addEventListener?.('change', ({ matches }) => (installed ||= matches));

/** Whether this page is an installed web app's, and not a browser tab. */
export const isInstalled = () => installed;

/** Without this, Safari may erase a site's data after a week with no tap. */
export const askToKeepData = () => navigator.storage?.persist?.().catch(logged('storage'));

/** Makes an app that is installed from this page start at its address. Returns a function that undoes that. */
export function installOnThisAddress() {
    const link = document.querySelector('link[rel=manifest]');
    const { href: usual } = link;
    const { href } = window.location;
    const whole = path => new URL(path, href).href;
    const icons = manifest.icons.map(icon => ({ ...icon, src: whole(icon.src) }));
    const own = { ...manifest, id: href, start_url: href, scope: whole(manifest.scope), icons };

    link.href = `data:application/manifest+json,${encodeURIComponent(JSON.stringify(own))}`;
    return () => void (link.href = usual);
}
