/* global importScripts */
// Keeps the app's own files, so that it reopens while the launcher or the network is down. It never holds data.
importScripts('/app-files.js');

const CACHE_PREFIX = 'bus-board-app-';
const CACHE = CACHE_PREFIX + self.APP_BUILD.version;
const APP_PATHS = new Set(self.APP_BUILD.paths);
const DATA_PATH = /^\/(feeds|sync|regions\.json)(\/|$)/;
const PAGE = '/index.html';

async function storeBuild() {
    const cache = await caches.open(CACHE);
    await cache.addAll([...APP_PATHS].map(path => new Request(path, { cache: 'no-cache' })));
    await self.skipWaiting();
}

async function dropOtherBuilds() {
    const stale = (await caches.keys()).filter(name => name.startsWith(CACHE_PREFIX) && name !== CACHE);
    await Promise.all(stale.map(name => caches.delete(name)));
    await self.clients.claim();
}

const storedOrFetched = async (path, request) => (await caches.match(path, { cacheName: CACHE })) ?? fetch(request);

self.addEventListener('install', event => event.waitUntil(storeBuild()));
self.addEventListener('activate', event => event.waitUntil(dropOtherBuilds()));
self.addEventListener('fetch', event => {
    const { request } = event;
    const { origin, pathname } = new URL(request.url);
    if (request.method !== 'GET' || origin !== self.location.origin || DATA_PATH.test(pathname)) return;

    if (APP_PATHS.has(pathname)) event.respondWith(storedOrFetched(pathname, request));
    else if (request.mode === 'navigate') event.respondWith(storedOrFetched(PAGE, request));
});
