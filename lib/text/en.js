export default {
    appName: 'Bus Board',
    common: {
        back: 'Back',
        cancel: 'Cancel',
        close: 'Close',
        demo: 'Demo',
        retry: 'Try again',
        save: 'Save',
    },
    storage: {
        unreadable: 'Some stored settings could not be read. A copy of them is kept on this device.',
        unwritable: 'This change could not be stored. Free some space on this device.',
    },

    date: {
        full: '%{date} %{month} %{year}',
        months: ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'],
        weekdays: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
    },
    arrival: {
        now: 'Now',
        min: 'min',
        live: 'LIVE',
        scheduled: 'SCHEDULED',
        atStop: 'At the stop',
        known: {
            approaching: 'Approaching',
            away: { one: '1 stop away', other: '%{count} stops away' },
            stops: { one: '1 stop', other: '%{count} stops' },
        },
        estimated: {
            approaching: 'Likely approaching',
            away: { one: 'About 1 stop away', other: 'About %{count} stops away' },
            stops: { one: '~1 stop', other: '~%{count} stops' },
        },
        spoken: {
            now: 'now',
            minutes: { one: 'in 1 minute', other: 'in %{count} minutes' },
            at: 'at %{time}',
            live: 'live',
            idle: 'last live estimate',
            neutral: 'scheduled',
        },
    },
    row: {
        cancelled: '%{time} cancelled',
        skipped: '%{time} cancelled at this stop',
        moreCancelled: '%{count} more cancelled',
        noBuses: 'No buses soon',
        nextBus: 'Next: %{when}',
        noneListed: 'None in the published timetable',
        notServed: 'No longer stops here',
        notServedDetail: 'The timetable has changed',
        expired: 'Timetable has ended',
        expiredDetail: 'Its last day was %{date}',
        lineLost: 'Line not found',
        lineLostDetail: 'It is not in the current timetable',
        noLines: 'No line can be boarded here.',
        spoken: {
            line: 'Line %{line}',
            lineTo: 'Line %{line} to %{headsign}',
            then: 'then %{time}',
            thenTo: 'then to %{headsign} %{time}',
        },
    },
    fault: {
        timeout: 'The server did not answer for 10 seconds.',
        unreachable: 'The server could not be reached.',
        refused: 'The server answered with error %{status}.',
        busy: 'The server is busy, and has asked for a pause.',
        cancelled: 'The download was cancelled.',
        interrupted: 'The app was closed before the last timetable import had finished.',
        diskFull: 'There is no room on this device to store the timetable.',
        unwritable: 'The timetable could not be stored: %{cause}',
        regionNotListed: 'The region "%{id}" is not among those that this app lists.',
        unexpected: 'Something went wrong: %{cause}',
        inFile: '%{file}: %{cause}',
        fileMissing: 'There is no file %{file}.',
        fileForbidden: 'There is no permission to read %{file}.',
        fileIsFolder: '%{file} is a folder, not a file.',
        flagRequired: '--%{flag} is required. See bus-board --help.',
        badMoment: '--at must be a date and time such as 2027-01-13T08:05:00-05:00, not "%{text}".',
        unknownStop: 'There is no stop with stop_id "%{stop}" in %{file}.',
        notZip: 'The timetable is not a zip file.',
        zipCutOff: 'The timetable zip is cut off before its end.',
        zipDamaged: 'The timetable zip is corrupt.',
        zipUnsupported: '%{file} is encrypted, or packed by a method other than Deflate.',
        severalFeeds: 'The zip holds more than one GTFS timetable.',
        missingFile: 'The zip is not a GTFS timetable: it has no %{file}.',
        emptyFile: '%{file} has no rows.',
        missingColumn:
            '%{file} has no %{column} column. Its first line must name the columns, in UTF-8 and separated by commas.',
        unclosedRow: '%{file}, line %{line}: a quote is never closed, or the row is over 1 MB long.',
        noService: 'The timetable has no trip that runs on any date.',
        badValue: {
            date: '%{file}, line %{line}: %{column} must be a date written YYYYMMDD, not "%{value}".',
            number: '%{file}, line %{line}: "%{value}" is not a number that %{column} can take.',
            position: '%{file}, line %{line}: %{column} must be in degrees, not "%{value}".',
            time: '%{file}, line %{line}: %{column} must be a time written HH:MM:SS, not "%{value}".',
            zone: '%{file}, line %{line}: %{column} must be a time zone such as America/Halifax, not "%{value}".',
        },
        tooLarge: {
            zip: 'The timetable zip is over the limit of %{limit} MB.',
            unzipped: 'The timetable unzips to more than the limit of %{limit} MB.',
            realtime: 'The live feed is over the limit of %{limit} MB.',
        },
        timetableDamaged: 'The stored timetable is damaged.',
        timetableVersion: 'The stored timetable has format %{version}, which this version of the app cannot read.',
        feedEmpty: 'The live feed is empty.',
        feedIsPage: 'The live feed is a web page or text, not GTFS-Realtime data.',
        feedDamaged: 'The live feed is cut off, or is not GTFS-Realtime data.',
    },

    span: {
        minutes: { zero: 'under a minute', one: '1 min', other: '%{count} min' },
        hours: { other: '%{count} hours' },
        days: { other: '%{count} days' },
    },
    timetable: {
        opening: 'Opening the timetable',
        downloading: 'Downloading the %{name} timetable',
        importing: 'Preparing the %{name} timetable',
        failed: 'The timetable could not be loaded',
        cancelled: 'No timetable yet',
        once: 'It stays on this device, so next time the board opens at once.',
    },
    banner: {
        hint: 'Explains more',
        age: 'Live data is %{span} old.',
        noData: 'No live data yet.',
        onPredictions: 'Times use its last estimates and the timetable.',
        onTimetable: 'Times come from the timetable.',
        offline: {
            title: 'Offline',
            explanation:
                'This device has no network. The last live estimates count for 10 minutes, with their LIVE tags in grey, and then the stored timetable takes over. New delays and cancellations are not shown. The board updates by itself when the network is back.',
        },
        error: {
            title: 'Live times are unavailable',
            explanation:
                'The last live estimates count for 10 minutes, and then the timetable takes over. New delays and cancellations are not shown. The board tries again by itself, at least once a minute.',
        },
        stale: {
            title: 'Live times are out of date',
            explanation:
                'Nothing has come from the agency for over 90 seconds. The last live estimates count for 10 minutes, with their LIVE tags in grey, and then the timetable takes over. The board tries again by itself, at least once a minute.',
        },
        frozen: {
            title: 'Live times are out of date',
            explanation:
                'The agency answers, but its data has stopped changing. The last live estimates count for 10 minutes, with their LIVE tags in grey, and then the timetable takes over. The board keeps checking every 30 seconds.',
        },
        busy: {
            title: 'Live times are on hold',
            explanation:
                'The agency is limiting requests. The board waits as long as it was asked to, then tries again by itself. Meanwhile, new delays and cancellations are not shown.',
        },
        expired: {
            title: 'The timetable has expired',
            detail: 'It ended on %{date}. Buses may be running that the board cannot show.',
            explanation:
                'The board asks the agency for a newer timetable every day, and takes it as soon as there is one.',
        },
        notBegun: {
            title: 'The timetable has not started',
            detail: 'It starts on %{date}. Buses may be running that the board cannot show.',
            explanation:
                'The agency has published only its next timetable. If that date has passed, check the date on this device.',
        },
        clock: {
            title: 'This device’s clock is wrong',
            slow: 'It is %{span} slow. Times use the agency’s clock.',
            fast: 'It is %{span} fast. Times use the agency’s clock.',
            explanation:
                'The agency’s server and its live data agree on the time, and this device does not, so the board follows them. Turn on automatic date and time in the device’s settings.',
        },
        stopLost: {
            title: 'This stop is not in the timetable',
            detail: 'The agency has moved, renamed or closed it.',
            explanation:
                'The board could not be sure which stop takes its place, so it shows no times. The stop stays saved in case it returns. To replace it, find the stop again.',
        },
        notUpdated: {
            title: 'The timetable could not be updated',
            detail: '%{cause}',
            explanation:
                'The board goes on with the timetable that it has, and tries again later. Your saved stops are untouched.',
        },
    },
};
