import { t } from '../text/index.js';
import { foldText } from './foldText.js';

/** The demo town is always labelled as one. */
export const regionTitle = region => (region.demo ? t('find.demoRegion', { name: region.name }) : region.name);

/** The regions whose name or agency holds the query, by name, with the demo town last. */
export function matchingRegions(regions, query) {
    const phrase = foldText(query);

    return regions
        .filter(region => ` ${foldText(`${regionTitle(region)} ${region.agency ?? ''}`)}`.includes(` ${phrase}`))
        .sort((a, b) => Boolean(a.demo) - Boolean(b.demo) || a.name.localeCompare(b.name));
}
