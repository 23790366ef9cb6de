import { HOUR, MINUTE, SECOND } from '../../lib/time';
import { isPredicted, localTime, runsAround } from './town';

const LEAVES_AFTER = 30 * SECOND;

function words(at, tag, now) {
    const minutes = Math.floor((at - now) / MINUTE);
    return `${minutes <= 0 ? 'Now' : minutes < 60 ? minutes : localTime(at)} ${tag}`;
}

const live = (run, now) => words(run.scheduledAt + run.delay, 'LIVE', now);
const scheduled = (run, now) => words(run.scheduledAt, 'SCHEDULED', now);

/**
 * What is wrong with a board's rows, or undefined. With `predictedAt`, the time of the live data behind them, they must
 * be exactly the next two buses. Without it, each must be the true or the timetabled time of one of the next three.
 */
export function judgeRows(rows, { now, edition, predictedAt }) {
    const runs = runsAround(now, edition).filter(run => run.scheduledAt + run.delay + LEAVES_AFTER >= now);

    for (const { line, arrivals } of rows) {
        const shown = arrivals.map(({ figure, tag }) => `${figure} ${tag}`);
        const coming = runs.filter(run => run.lineId === line.shortName && run.scheduledAt < now + 12 * HOUR);
        const exact = coming.slice(0, 2).map(run => (isPredicted(run, predictedAt) ? live : scheduled)(run, now));
        const possible = coming.slice(0, 3).flatMap(run => [scheduled(run, now), run.delay !== null && live(run, now)]);
        const isRight = predictedAt
            ? shown.join() === exact.join()
            : shown.length === 2 && shown.every(each => possible.includes(each));

        if (!isRight) return `line ${line.shortName} shows [${shown}], not [${exact}]`;
    }
    return undefined;
}
