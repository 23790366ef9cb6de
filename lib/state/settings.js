import * as v from 'valibot';

import { createStoredStore } from './stored';

export const APPEARANCES = ['system', 'light', 'dark'];

export const useSettings = createStoredStore({
    name: 'settings',
    schema: v.object({ appearance: v.picklist(APPEARANCES) }),
    initial: { appearance: 'system' },
});

export const setAppearance = appearance => useSettings.setState({ appearance });
