// Draws every size of the app's icon. The pictures are committed: run this only after changing the drawing.
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';

import { chromium } from '@playwright/test';

import { launchOptions } from './browser.js';

const ACCENT = '#be4936';
const CREAM = '#fff8f6';
const LIVE = '#a7eab1';

// The front of a bus, under the waves of a live signal, on a 100 by 100 grid.
const MARK = `
    <mask id="openings">
        <rect width="100" height="100" fill="#fff" />
        <rect x="32" y="22" width="24" height="5" rx="2.5" />
        <rect x="19" y="32" width="50" height="26" rx="5" />
        <circle cx="25" cy="71" r="5" />
        <circle cx="63" cy="71" r="5" />
    </mask>
    <g fill="${CREAM}" mask="url(#openings)">
        <rect x="12" y="16" width="64" height="69" rx="14" />
        <rect x="19" y="78" width="13" height="17" rx="4" />
        <rect x="56" y="78" width="13" height="17" rx="4" />
    </g>
    <path d="M70 10.5a12 12 0 0 1 11.5 11.5M70 1.5a21 21 0 0 1 20.5 20.5" transform="translate(2 -1)"
        fill="none" stroke="${LIVE}" stroke-width="4.5" stroke-linecap="round" />`;

/** `share` is how much of the picture's height the mark takes. */
function drawing({ width, height = width, share = 0.62, background = ACCENT, corner = 0 }) {
    const scale = (height * share) / 100;
    const [left, top] = [width / 2 - 47 * scale, height / 2 - 49 * scale];

    return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" style="display: block">
        <rect width="100%" height="100%" rx="${corner * width}" fill="${background}" />
        <g transform="translate(${left} ${top}) scale(${scale})">${MARK}</g>
    </svg>`;
}

const TV_SIZES = [
    [400, 240],
    [800, 480],
    [1280, 768],
    [1920, 720],
    [2320, 720],
    [3840, 1440],
    [4640, 1440],
];

const PICTURES = {
    'assets/icon.png': { width: 1024 },
    // Android shows only the middle two thirds, and may cut that to a circle.
    'assets/adaptive-icon.png': { width: 1024, share: 0.42, background: 'none' },
    'assets/favicon.png': { width: 96, share: 0.76, corner: 0.22 },
    'public/icon-192.png': { width: 192, share: 0.58 },
    'public/icon-512.png': { width: 512, share: 0.58 },
    ...Object.fromEntries(TV_SIZES.map(([width, height]) => [`assets/tv/${width}x${height}.png`, { width, height }])),
};

const browser = await chromium.launch(launchOptions());
const page = await browser.newPage();
for (const [path, picture] of Object.entries(PICTURES)) {
    await mkdir(dirname(path), { recursive: true });
    await page.setContent(drawing(picture));
    await page.locator('svg').screenshot({ path, omitBackground: true });
}
await browser.close();
