import { expect } from '@playwright/test';

export const WALL = '/wall?region=demo&stop=market-square-east&lines=7,22,104';

/** Runs in the page: a wake lock that tests can count, refuse and take away. Headless Chromium has no screen to lock. */
function installWakeLock() {
    const locks = new Set();
    window.wakeLocks = {
        refuse: false,
        held: () => locks.size,
        revoke: () => [...locks].forEach(lock => lock.release()),
    };

    async function request() {
        if (window.wakeLocks.refuse) throw new DOMException('Refused', 'NotAllowedError');
        const lock = new EventTarget();
        lock.release = async () => locks.delete(lock) && lock.dispatchEvent(new Event('release'));
        locks.add(lock);
        return lock;
    }
    Object.defineProperty(Navigator.prototype, 'wakeLock', { configurable: true, value: { request } });
}

export const grantWakeLocks = page => page.addInitScript(installWakeLock);

export const expectWakeLocks = (page, count) =>
    expect.poll(() => page.evaluate(() => window.wakeLocks.held())).toBe(count);

export async function openWall(page, params = '') {
    await page.goto(WALL + params);
    await expect(page.getByTestId('line-row')).toHaveCount(3);
    await expect(liveTags(page).first()).toBeVisible();
}

export const liveTags = page => page.getByTestId('wall-content').getByText('LIVE', { exact: true });

/** A list that gains the path of each request for data that the page sends from now on. */
export function recordDataRequests(page) {
    const paths = [];
    page.on('request', request => {
        const { pathname } = new URL(request.url());
        if (/^\/(feeds|sync|regions)/.test(pathname)) paths.push(pathname);
    });
    return paths;
}

/** Runs in the page: every piece of the wall's text that is cut short, off screen, outside its row or over another. */
export function findLayoutFaults() {
    const content = document.querySelector('[data-testid=wall-content]');
    const walker = document.createTreeWalker(content, NodeFilter.SHOW_TEXT);
    const pieces = [];
    while (walker.nextNode()) {
        const element = walker.currentNode.parentElement;
        pieces.push({ element, text: element.textContent, box: element.getBoundingClientRect() });
    }

    const within = (box, outer) =>
        box.left >= outer.left - 1 &&
        box.right <= outer.right + 1 &&
        box.top >= outer.top - 1 &&
        box.bottom <= outer.bottom + 1;
    const overlap = (a, b) =>
        Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 &&
        Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 1;
    const screen = new DOMRect(4, 4, innerWidth - 8, innerHeight - 8);

    return pieces.flatMap(({ element, text, box }, index) => {
        const row = element.closest('[data-testid=line-row]')?.getBoundingClientRect();
        const halfLine = parseFloat(getComputedStyle(element).fontSize) / 2;
        const isCut =
            element.scrollWidth > element.clientWidth + 1 || element.scrollHeight > element.clientHeight + halfLine;

        return [
            isCut && `cut short: ${text}`,
            !within(box, screen) && `off screen: ${text}`,
            row && !within(box, row) && `outside its row: ${text}`,
            ...pieces.slice(index + 1).map(other => overlap(box, other.box) && `${text} covers ${other.text}`),
        ].filter(Boolean);
    });
}
