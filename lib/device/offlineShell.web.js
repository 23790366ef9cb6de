// Missing on plain http from another machine. The development server has no build to keep.
const workers = __DEV__ ? undefined : navigator.serviceWorker;

// With the launcher down, the stored build goes on serving and the next check tries again.
const tryLater = () => {};

/** Has the browser keep the app's files, and reloads when a new build replaces them, since the old ones are then gone. */
export function keepAppOffline() {
    if (!workers) return;

    let servedFromStore = Boolean(workers.controller);
    workers.addEventListener('controllerchange', () => {
        if (servedFromStore) window.location.reload();
        servedFromStore = true;
    });
    workers.register('/sw.js', { updateViaCache: 'none' }).catch(tryLater);
}

/** Browsers look for a new build when a page opens, which a wall board may not do for months. */
export function checkForNewBuild() {
    workers
        ?.getRegistration()
        .then(registration => registration?.update())
        .catch(tryLater);
}
