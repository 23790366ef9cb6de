/** Where a browser has `navigator.connection`, NetInfo listens to that alone, and misses these events. */
export function onConnection(listener) {
    const report = () => listener(navigator.onLine);
    window.addEventListener('online', report);
    window.addEventListener('offline', report);
    report();
}
