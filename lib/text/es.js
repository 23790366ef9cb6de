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

    date: {
        full: '%{date} %{month} %{year}',
        months: ['ene', 'feb', 'mar', 'abr', 'may', 'jun', 'jul', 'ago', 'sept', 'oct', 'nov', 'dic'],
        weekdays: ['dom', 'lun', 'mar', 'mié', 'jue', 'vie', 'sáb'],
    },
    arrival: {
        now: 'Ahora',
        min: 'min',
        live: 'EN VIVO',
        scheduled: 'PROGRAMADO',
        atStop: 'En la parada',
        known: {
            approaching: 'Llegando',
            away: { one: 'A 1 parada', other: 'A %{count} paradas' },
            stops: { one: '1 parada', other: '%{count} paradas' },
        },
        estimated: {
            approaching: 'Debería estar llegando',
            away: { one: 'A 1 parada aprox.', other: 'A unas %{count} paradas' },
            stops: { one: '~1 parada', other: '~%{count} paradas' },
        },
        spoken: {
            now: 'ahora',
            minutes: { one: 'en 1 minuto', other: 'en %{count} minutos' },
            at: 'a las %{time}',
            live: 'en vivo',
            idle: 'última estimación en vivo',
            neutral: 'programado',
        },
    },
    row: {
        cancelled: '%{time} cancelado',
        skipped: '%{time} no para aquí',
        moreCancelled: '%{count} cancelados más',
        noBuses: 'Sin autobuses próximos',
        nextBus: 'Siguiente: %{when}',
        noneListed: 'Ninguno en el horario publicado',
        notServed: 'Ya no para aquí',
        notServedDetail: 'El horario ha cambiado',
        expired: 'El horario ha caducado',
        expiredDetail: 'Su último día fue el %{date}',
        lineLost: 'Línea no encontrada',
        lineLostDetail: 'No está en el horario actual',
        noLines: 'Aquí no se puede subir a ninguna línea.',
        spoken: {
            line: 'Línea %{line}',
            lineTo: 'Línea %{line} a %{headsign}',
            then: 'después %{time}',
            thenTo: 'después a %{headsign} %{time}',
        },
    },
    fault: {
        timeout: 'El servidor no respondió en 10 segundos.',
        unreachable: 'No se pudo conectar con el servidor.',
        refused: 'El servidor respondió con el error %{status}.',
        busy: 'El servidor está ocupado y ha pedido una pausa.',
        cancelled: 'Se canceló la descarga.',
        interrupted: 'La app se cerró antes de terminar de importar el último horario.',
        diskFull: 'No hay espacio en este dispositivo para guardar el horario.',
        unwritable: 'No se pudo guardar el horario: %{cause}',
        regionNotListed: 'La región "%{id}" no está entre las que ofrece esta app.',
        unexpected: 'Algo salió mal: %{cause}',
        inFile: '%{file}: %{cause}',
        fileMissing: 'No existe el archivo %{file}.',
        fileForbidden: 'No hay permiso para leer %{file}.',
        fileIsFolder: '%{file} es una carpeta, no un archivo.',
        flagRequired: 'Falta --%{flag}. Consulta bus-board --help.',
        badMoment: '--at debe ser una fecha y hora como 2027-01-13T08:05:00-05:00, no "%{text}".',
        unknownStop: 'No hay ninguna parada con stop_id "%{stop}" en %{file}.',
        notZip: 'El horario no es un archivo zip.',
        zipCutOff: 'El zip del horario está cortado antes del final.',
        zipDamaged: 'El zip del horario está dañado.',
        zipUnsupported: '%{file} está cifrado o comprimido con un método distinto de Deflate.',
        severalFeeds: 'El zip contiene más de un horario GTFS.',
        missingFile: 'El zip no es un horario GTFS: le falta %{file}.',
        emptyFile: '%{file} no tiene filas.',
        missingColumn:
            '%{file} no tiene la columna %{column}. Su primera línea debe nombrar las columnas, en UTF-8 y separadas por comas.',
        unclosedRow: '%{file}, línea %{line}: hay unas comillas sin cerrar, o la fila supera 1 MB.',
        noService: 'El horario no tiene ningún viaje en ninguna fecha.',
        badValue: {
            date: '%{file}, línea %{line}: %{column} debe ser una fecha escrita AAAAMMDD, no "%{value}".',
            number: '%{file}, línea %{line}: "%{value}" no es un número válido para %{column}.',
            position: '%{file}, línea %{line}: %{column} debe estar en grados, no "%{value}".',
            time: '%{file}, línea %{line}: %{column} debe ser una hora escrita HH:MM:SS, no "%{value}".',
            zone: '%{file}, línea %{line}: %{column} debe ser una zona horaria como Europe/Madrid, no "%{value}".',
        },
        tooLarge: {
            zip: 'El zip del horario supera el límite de %{limit} MB.',
            unzipped: 'El horario descomprimido supera el límite de %{limit} MB.',
            realtime: 'Los datos en vivo superan el límite de %{limit} MB.',
        },
        timetableDamaged: 'El horario guardado está dañado.',
        timetableVersion: 'El horario guardado tiene el formato %{version}, que esta versión de la app no puede leer.',
        feedEmpty: 'Los datos en vivo están vacíos.',
        feedIsPage: 'Los datos en vivo son una página web o texto, no datos GTFS-Realtime.',
        feedDamaged: 'Los datos en vivo están cortados o no son datos GTFS-Realtime.',
    },

    span: {
        minutes: { zero: 'menos de un minuto', one: '1 min', other: '%{count} min' },
        hours: { other: '%{count} horas' },
        days: { other: '%{count} días' },
    },
    timetable: {
        opening: 'Abriendo el horario',
        downloading: 'Descargando el horario de %{name}',
        importing: 'Preparando el horario de %{name}',
        failed: 'No se pudo cargar el horario',
        cancelled: 'Aún no hay horario',
        once: 'Se queda en este dispositivo, así que la próxima vez el panel se abre al instante.',
    },
    banner: {
        hint: 'Explica más',
        age: 'Datos en vivo de hace %{span}.',
        noData: 'Aún no hay datos en vivo.',
        onPredictions: 'Se usan sus últimas estimaciones y el horario.',
        onTimetable: 'Los tiempos salen del horario.',
        offline: {
            title: 'Sin conexión',
            explanation:
                'Este dispositivo no tiene red. Las últimas estimaciones valen 10 minutos, con la etiqueta EN VIVO en gris, y después se usa el horario guardado. No se ven retrasos ni cancelaciones nuevos. El panel se actualiza solo cuando vuelve la red.',
        },
        error: {
            title: 'Tiempos en vivo no disponibles',
            explanation:
                'Las últimas estimaciones valen 10 minutos, y después se usa el horario. No se ven retrasos ni cancelaciones nuevos. El panel lo reintenta solo, al menos una vez por minuto.',
        },
        stale: {
            title: 'Tiempos en vivo desactualizados',
            explanation:
                'No llega nada de la empresa desde hace más de 90 segundos. Las últimas estimaciones valen 10 minutos, con la etiqueta EN VIVO en gris, y después se usa el horario. El panel lo reintenta solo, al menos una vez por minuto.',
        },
        frozen: {
            title: 'Tiempos en vivo desactualizados',
            explanation:
                'La empresa responde, pero sus datos han dejado de cambiar. Las últimas estimaciones valen 10 minutos, con la etiqueta EN VIVO en gris, y después se usa el horario. El panel sigue consultando cada 30 segundos.',
        },
        busy: {
            title: 'Tiempos en vivo en pausa',
            explanation:
                'La empresa está limitando las consultas. El panel espera lo que se le ha pedido y lo reintenta solo. Mientras tanto, no se ven retrasos ni cancelaciones nuevos.',
        },
        expired: {
            title: 'El horario ha caducado',
            detail: 'Terminó el %{date}. Puede haber autobuses que el panel no muestre.',
            explanation: 'El panel pide cada día un horario nuevo a la empresa, y lo usa en cuanto existe.',
        },
        notBegun: {
            title: 'El horario aún no ha empezado',
            detail: 'Empieza el %{date}. Puede haber autobuses que el panel no muestre.',
            explanation:
                'La empresa solo ha publicado su próximo horario. Si esa fecha ya pasó, revisa la fecha de este dispositivo.',
        },
        clock: {
            title: 'El reloj del dispositivo va mal',
            slow: 'Atrasa %{span}. Se usa el reloj de la empresa.',
            fast: 'Adelanta %{span}. Se usa el reloj de la empresa.',
            explanation:
                'El servidor de la empresa y sus datos en vivo coinciden en la hora y este dispositivo no, así que el panel los sigue a ellos. Activa la fecha y hora automáticas en los ajustes del dispositivo.',
        },
        stopLost: {
            title: 'Esta parada no está en el horario',
            detail: 'La empresa la ha movido, renombrado o cerrado.',
            explanation:
                'El panel no pudo saber con certeza qué parada la sustituye, así que no muestra tiempos. La parada sigue guardada por si vuelve. Para cambiarla, búscala de nuevo.',
        },
        notUpdated: {
            title: 'No se pudo actualizar el horario',
            detail: '%{cause}',
            explanation:
                'El panel sigue con el horario que tiene y lo reintenta más tarde. Tus paradas guardadas no cambian.',
        },
    },
};
