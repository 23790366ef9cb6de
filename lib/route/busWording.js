import { t } from '../text/index.js';

function describeWhere({ stopsAway, atStop, reported }) {
    if (atStop) return t('arrival.atStop');
    if (stopsAway < 0) return t('route.pastYourStop');
    return t(`arrival.${reported ? 'known' : 'estimated'}.${stopsAway === 0 ? 'approaching' : 'away'}`, {
        count: stopsAway,
    });
}

/** One of busesInTurn's `buses` in words. */
export function describeBus(timetable, bus, buses) {
    return {
        where: describeWhere(bus),
        turn: t('route.busTurn', { place: buses.indexOf(bus) + 1, total: buses.length, headsign: bus.headsign }),
        nextStop: t('route.nextStop', { name: timetable.stop(bus.branch.stopKeys[bus.nextStop]).name }),
    };
}
