export default {
    en: {
        map: { label: 'Map', you: 'Your location', zoomIn: 'Zoom in', zoomOut: 'Zoom out' },
    },
    es: {
        map: { label: 'Mapa', you: 'Tu ubicación', zoomIn: 'Acercar', zoomOut: 'Alejar' },
    },
};
