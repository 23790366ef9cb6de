const page = document.documentElement;

// Browsers refuse full screen until the page is tapped, and some never offer it. The board works either way.
const ignoreRefusal = () => {};

export function enterFullScreen() {
    page.toggleAttribute('data-wall', true);
    if (document.fullscreenElement || navigator.userActivation?.isActive === false) return;

    page.requestFullscreen?.({ navigationUI: 'hide' })
        // Without the lock, the browser keeps Escape for itself and only leaves full screen.
        .then(() => navigator.keyboard?.lock(['Escape']))
        .catch(ignoreRefusal);
}

export function leaveFullScreen() {
    page.toggleAttribute('data-wall', false);
    navigator.keyboard?.unlock();
    if (document.fullscreenElement) document.exitFullscreen().catch(ignoreRefusal);
}
