/** fast-check for an engine with no JIT: the same seeds, and the first few of each property's runs. */
import fc from '../../node_modules/fast-check';

const MOST_RUNS = 12;

export default { ...fc, assert: (property, options) => fc.assert(property, { ...options, numRuns: MOST_RUNS }) };
