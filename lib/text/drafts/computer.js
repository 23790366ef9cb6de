export default {
    en: {
        command: {
            help: `Live bus arrivals from open GTFS feeds.

bus-board [serve] [options]      Serve the app and open it in a browser
  --port N                       Port to listen on (4287; 0 picks a free one)
  --host H                       Address to listen on (127.0.0.1; 0.0.0.0 for the home network)
  --regions FILE                 Use this list of regions in place of the built-in one
  --sync-dir DIR                 Sync saved stops through this folder
  --no-open                      Do not open a browser

bus-board arrivals [options]     Print the next buses from feed files
  --gtfs ZIP                     The timetable (required)
  --stop ID                      A stop_id (required; repeat it for more stops)
  --trip-updates PB              A GTFS-Realtime trip updates file
  --vehicle-positions PB         A GTFS-Realtime vehicle positions file
  --at ISO                       The moment to show (now)
  --json                         Print Arrival records

bus-board check REGION           Fetch a region's feeds and report on them
  --regions FILE                 Look for the region in this list

bus-board --help | --version`,
            ready: 'Bus Board is at %{url} (Ctrl+C stops it)',
            alsoAt: 'On your network: %{url}',
            noBrowser: 'No browser could be opened. Open the address above yourself.',
            check: {
                feed: { static: 'Timetable', 'trip-updates': 'Trip updates', 'vehicle-positions': 'Vehicle positions' },
                age: '%{age} old',
                dates: 'runs %{first} to %{last}',
                lines: { one: '1 line', other: '%{count} lines' },
                matched: '%{matched} in the timetable (%{percent}%)',
                noMatch: 'No trip is in the timetable, so no time would be live.',
                notToday: 'The timetable does not cover today.',
                outsideBox: "No stop lies inside the region's bbox, which must be [west, south, east, north].",
                passed: 'No problems found.',
                problem: 'Problem',
                stale: 'The feed is over %{limit} old, so the board would say that it is out of date.',
                stops: { one: '1 stop', other: '%{count} stops' },
                trips: { one: '1 trip', other: '%{count} trips' },
                undated: 'no timestamp',
                unlisted: 'none listed',
                vehicles: { one: '1 vehicle', other: '%{count} vehicles' },
            },
            expected: {
                bbox: 'must be [west, south, east, north] in degrees',
                id: 'must be up to 64 letters, digits, dots, dashes or underscores, starting with a letter or digit',
                list: 'must be a JSON array',
                present: 'is missing',
                region: 'must be an object',
                text: 'must be text',
                unique: 'is already taken, by an earlier region or the demo town',
                url: 'must be an http or https URL',
            },
            reply: {
                faults: 'The faults are: %{faults}.',
                faultSet: 'Demo town fault: %{fault}.',
                forbidden: "Open Bus Board by this computer's IP address or name. Other sites may not call it.",
                localOnly: 'Only the computer that runs bus-board may do this.',
                method: 'Use %{Allow}.',
                notFound: 'Not found.',
                unreachable: "The agency's server could not be reached.",
            },
        },
        fault: {
            badArguments: '%{cause}. See bus-board --help.',
            badPort: '--port must be a number from 0 to 65535, not "%{port}".',
            cannotListen: 'Cannot listen on %{host}, port %{port} (%{cause}). Check --host and --port.',
            check: {
                brokenOff: 'The download broke off (%{cause}).',
                failed: { one: '1 problem found.', other: '%{count} problems found.' },
                noReply: 'The server did not answer (%{cause}).',
                whichRegion: 'Name one of these regions: %{ids}.',
            },
            emptyFlag: '--%{flag} needs a value.',
            noSyncFolder: '--sync-dir must be a folder that exists, and %{folder} is not one.',
            noWebBuild: 'The web app is not built. In a checkout, run "npm start"; otherwise install bus-board again.',
            portInUse: 'Port %{port} is in use. Bus Board may be running already; if not, choose another with --port.',
            regionsInvalid: 'In %{file}, %{place} %{expected}.',
            regionsUnreadable: 'Cannot read the regions in %{file}: %{cause}',
            unknownCommand: 'There is no command "%{name}". See bus-board --help.',
        },
    },
    es: {
        command: {
            help: `Llegadas de autobuses en vivo a partir de datos GTFS abiertos.

bus-board [serve] [opciones]     Sirve la app y la abre en un navegador
  --port N                       Puerto de escucha (4287; 0 elige uno libre)
  --host H                       Dirección de escucha (127.0.0.1; 0.0.0.0 para la red de casa)
  --regions ARCHIVO              Usa esta lista de regiones en lugar de la incluida
  --sync-dir CARPETA             Sincroniza las paradas guardadas mediante esta carpeta
  --no-open                      No abre el navegador

bus-board arrivals [opciones]    Muestra los próximos autobuses a partir de archivos
  --gtfs ZIP                     El horario (obligatorio)
  --stop ID                      Un stop_id (obligatorio; repítelo para más paradas)
  --trip-updates PB              Un archivo GTFS-Realtime de actualizaciones de viajes
  --vehicle-positions PB         Un archivo GTFS-Realtime de posiciones de vehículos
  --at ISO                       El momento que se muestra (ahora)
  --json                         Imprime registros Arrival

bus-board check REGIÓN           Descarga los datos de una región e informa sobre ellos
  --regions ARCHIVO              Busca la región en esta lista

bus-board --help | --version`,
            ready: 'Bus Board está en %{url} (Ctrl+C lo detiene)',
            alsoAt: 'En tu red: %{url}',
            noBrowser: 'No se pudo abrir un navegador. Abre tú la dirección de arriba.',
            check: {
                feed: {
                    static: 'Horario',
                    'trip-updates': 'Actualizaciones de viajes',
                    'vehicle-positions': 'Posiciones de vehículos',
                },
                age: 'de hace %{age}',
                dates: 'válido del %{first} al %{last}',
                lines: { one: '1 línea', other: '%{count} líneas' },
                matched: '%{matched} en el horario (%{percent} %)',
                noMatch: 'Ningún viaje está en el horario, así que no habría horas en vivo.',
                notToday: 'El horario no cubre el día de hoy.',
                outsideBox:
                    'Ninguna parada queda dentro del bbox de la región, que debe ser [oeste, sur, este, norte].',
                passed: 'No se encontraron problemas.',
                problem: 'Problema',
                stale: 'Los datos tienen más de %{limit}, así que el panel los daría por desactualizados.',
                stops: { one: '1 parada', other: '%{count} paradas' },
                trips: { one: '1 viaje', other: '%{count} viajes' },
                undated: 'sin marca de tiempo',
                unlisted: 'no hay',
                vehicles: { one: '1 vehículo', other: '%{count} vehículos' },
            },
            expected: {
                bbox: 'debe ser [oeste, sur, este, norte] en grados',
                id: 'debe tener hasta 64 letras, cifras, puntos o guiones, y empezar por letra o cifra',
                list: 'debe ser una lista JSON',
                present: 'falta',
                region: 'debe ser un objeto',
                text: 'debe ser texto',
                unique: 'ya lo usa una región anterior o la ciudad de demostración',
                url: 'debe ser una URL http o https',
            },
            reply: {
                faults: 'Los fallos son: %{faults}.',
                faultSet: 'Fallo de la ciudad de demostración: %{fault}.',
                forbidden: 'Abre Bus Board con la IP o el nombre de este equipo. Otros sitios no pueden llamarlo.',
                localOnly: 'Solo puede hacerlo el equipo que ejecuta bus-board.',
                method: 'Usa %{Allow}.',
                notFound: 'No encontrado.',
                unreachable: 'No se pudo conectar con el servidor de la empresa de transporte.',
            },
        },
        fault: {
            badArguments: '%{cause}. Consulta bus-board --help.',
            badPort: '--port debe ser un número de 0 a 65535, no "%{port}".',
            cannotListen: 'No se puede escuchar en %{host}, puerto %{port} (%{cause}). Revisa --host y --port.',
            check: {
                brokenOff: 'La descarga se interrumpió (%{cause}).',
                failed: { one: 'Se encontró 1 problema.', other: 'Se encontraron %{count} problemas.' },
                noReply: 'El servidor no respondió (%{cause}).',
                whichRegion: 'Indica una de estas regiones: %{ids}.',
            },
            emptyFlag: '--%{flag} necesita un valor.',
            noSyncFolder: '--sync-dir debe ser una carpeta que exista, y %{folder} no lo es.',
            noWebBuild:
                'La app web no está compilada. En el repositorio, ejecuta "npm start"; si no, reinstala bus-board.',
            portInUse:
                'El puerto %{port} está en uso. Quizá Bus Board ya esté en marcha; si no, elige otro con --port.',
            regionsInvalid: 'En %{file}, %{place} %{expected}.',
            regionsUnreadable: 'No se pueden leer las regiones de %{file}: %{cause}',
            unknownCommand: 'No existe el comando "%{name}". Consulta bus-board --help.',
        },
    },
};
