export default {
    appName: 'Bus Board',
    common: {
        back: 'Atrás',
        cancel: 'Cancelar',
        close: 'Cerrar',
        demo: 'Demo',
        retry: 'Reintentar',
        save: 'Guardar',
    },
    storage: {
        unreadable: 'No se pudieron leer algunos ajustes guardados. Queda una copia en este dispositivo.',
        unwritable: 'No se pudo guardar este cambio. Libera espacio en este dispositivo.',
    },
};
