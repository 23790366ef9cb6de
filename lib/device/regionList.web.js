import axios from 'axios';

const TIMEOUT_MS = 10000;

/** The launcher's list, whose feed addresses are its own. */
export const listRegions = async () => (await axios.get('/regions.json', { timeout: TIMEOUT_MS })).data;
