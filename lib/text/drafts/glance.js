export default {
    en: {
        glance: {
            asOf: 'As of %{time}',
            lastEstimate: 'ESTIMATE',
            noStops: 'Add a stop in Bus Board',
            notShared: 'The widgets could not be updated.',
            openApp: 'Open Bus Board for times',
            stopChanged: 'This stop has changed. Open Bus Board',
        },
        tv: {
            title: 'Your stops',
            noStops: 'No stops yet',
            howToAdd: 'Save a stop in Bus Board on an iPhone or iPad that uses the same iCloud account as this TV.',
            checkAgain: 'Check again',
            place: 'Stop %{place} of %{count}',
        },
        watch: {
            addNearby: 'Add a nearby stop',
            tryDemo: 'Try the demo town',
            noneNearby: 'No stops within %{metres} m',
            then: 'then %{time}',
            only: 'Only %{towards}',
        },
    },
    es: {
        glance: {
            asOf: 'A las %{time}',
            lastEstimate: 'ESTIMADO',
            noStops: 'Añade una parada en Bus Board',
            notShared: 'No se pudieron actualizar los widgets.',
            openApp: 'Abre Bus Board para ver horarios',
            stopChanged: 'Esta parada cambió. Abre Bus Board',
        },
        tv: {
            title: 'Tus paradas',
            noStops: 'Aún no hay paradas',
            howToAdd:
                'Guarda una parada en Bus Board en un iPhone o iPad con la misma cuenta de iCloud que este televisor.',
            checkAgain: 'Volver a comprobar',
            place: 'Parada %{place} de %{count}',
        },
        watch: {
            addNearby: 'Añadir parada cercana',
            tryDemo: 'Probar la ciudad demo',
            noneNearby: 'No hay paradas a menos de %{metres} m',
            then: 'luego %{time}',
            only: 'Solo %{towards}',
        },
    },
};
