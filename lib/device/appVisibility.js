import { AppState } from 'react-native';

/** 'inactive' counts as visible: on iOS it means a control panel or another window lies over part of the app. */
export const isAppVisible = () => AppState.currentState !== 'background';

export function onAppVisibility(listener) {
    let visible = isAppVisible();
    const subscription = AppState.addEventListener('change', state => {
        if (visible !== (state !== 'background')) listener((visible = !visible));
    });
    return () => subscription.remove();
}
