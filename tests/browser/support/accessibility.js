import { expect } from '@playwright/test';
import axe from 'axe-core';

const STANDARDS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Fails on any WCAG A or AA fault that axe-core finds. axe needs timers, so the clock must be running. */
export async function expectAccessible(page) {
    await page.evaluate(axe.source);
    const findFaults = () =>
        page.evaluate(async runOnly => {
            const { violations } = await window.axe.run({ runOnly, resultTypes: ['violations'] });
            return violations.flatMap(({ id, nodes }) =>
                nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
            );
        }, STANDARDS);

    // Text that is still fading in has too little contrast.
    await expect.poll(findFaults).toEqual([]);
}
