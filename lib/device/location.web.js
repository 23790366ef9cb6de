// expo-location's web side reuses a fix of any age, and cannot prompt in a browser without the Permissions API.
export async function locate({ ask }) {
    if (!window.isSecureContext || !navigator.geolocation) return { status: 'unavailable' };

    if (!ask) {
        const permission = await navigator.permissions?.query({ name: 'geolocation' });
        if (permission?.state !== 'granted') return { status: permission?.state === 'denied' ? 'denied' : 'unasked' };
    }

    return new Promise(resolve =>
        navigator.geolocation.getCurrentPosition(
            ({ coords }) => resolve({ status: 'found', position: { lat: coords.latitude, lon: coords.longitude } }),
            error => resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
            { enableHighAccuracy: true },
        ),
    );
}
