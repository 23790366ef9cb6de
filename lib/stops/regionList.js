import { compareText } from '../compare.js';
import { foldText } from './foldText.js';

/** The regions whose name or agency holds the query, by name, with the demo town last. */
export function matchingRegions(regions, query) {
    const phrase = foldText(query);

    return regions
        .filter(region => ` ${foldText(`${region.name} ${region.agency ?? ''}`)}`.includes(` ${phrase}`))
        .sort((a, b) => Boolean(a.demo) - Boolean(b.demo) || compareText(foldText(a.name), foldText(b.name)));
}
