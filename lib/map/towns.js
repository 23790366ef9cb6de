import { nearest } from './plane.js';
import { project, unitsPerMetre } from './projection.js';

const REACH_METRES = 10000;

/** The name of the town or district nearest to a position, or null when the basemap has none within 10 km. */
export const nearestTownName = (basemap, { lat, lon }) =>
    nearest(basemap.towns, project(lat, lon), REACH_METRES * unitsPerMetre(lat))?.name ?? null;
