import regions from '../../data/regions.json';
import { DEMO_REGION } from '../demo/region';

export const listRegions = async () => [...regions, DEMO_REGION];
