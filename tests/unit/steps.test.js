import { runToEnd, inBlocks, sharedSteps } from '../../lib/steps.js';

test('blocks cover a length once, in order', () => {
    const blocks = [];
    runToEnd(inBlocks(7, (...block) => blocks.push(block), 3));
    expect(blocks).toEqual([
        [0, 3],
        [3, 6],
        [6, 7],
    ]);
});

test('shared work that one caller began is finished by another, and done once', () => {
    const taken = [];
    const stepsFor = sharedSteps(function* ({ count }) {
        for (let step = 0; step < count; step++) yield taken.push(step);
        return 'result';
    });
    const owner = { count: 3 };
    const begun = stepsFor(owner);
    begun.next();

    expect([runToEnd(stepsFor(owner)), runToEnd(begun), runToEnd(stepsFor(owner))]).toEqual([
        'result',
        'result',
        'result',
    ]);
    expect(taken).toEqual([0, 1, 2]);
});
