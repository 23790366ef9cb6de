/**
 * A problem is what is wrong with one row: `{ kind, file, line, column, value }`, where `kind` names its text under
 * `fault.badValue`. A timetable keeps them as a list of `{ file, garbled, count, examples }`.
 */
import { Fault } from '../../Fault.js';
import { t } from '../../text/index.js';

const MOST_EXAMPLES = 5;

/** The one kind that costs nothing but the look of a name. */
export const GARBLED = 'encoding';

export function noteProblem(groups, { file, line, problem }) {
    const garbled = problem.kind === GARBLED;
    const group =
        groups.find(each => each.file === file && each.garbled === garbled) ??
        groups[groups.push({ file, garbled, count: 0, examples: [] }) - 1];
    if (group.count++ < MOST_EXAMPLES) group.examples.push({ ...problem, file, line });
}

export const faultOf = ({ kind, ...details }) => new Fault(`badValue.${kind}`, details);

/** A line for each file's count, and one for each of its first rows. */
export const describeProblems = groups =>
    groups.flatMap(({ file, garbled, count, examples }) => [
        t(`command.setAside.${garbled ? 'garbled' : 'rows'}`, { file, count }),
        ...examples.map(example => faultOf(example).message),
    ]);
