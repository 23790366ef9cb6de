import { create } from 'zustand';

import { onAppVisibility } from '../device/appVisibility';
import { followSystemLanguage } from '../device/language';

export const useLanguage = create(() => ({ code: null }));

/** The language is changed in the system's settings, so it is read again on each return to the app. */
export function startLanguage() {
    const follow = () => useLanguage.setState({ code: followSystemLanguage() });
    follow();
    onAppVisibility(visible => visible && follow());
}
