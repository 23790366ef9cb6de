import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'bus-board/';

export const readValue = name => AsyncStorage.getItem(PREFIX + name);

export const writeValue = (name, text) => AsyncStorage.setItem(PREFIX + name, text);

/** Calls back when another browser tab changes the value. Nothing else can. */
export function onValueChangedElsewhere(name, listener) {
    globalThis.addEventListener?.('storage', event => event.key === PREFIX + name && listener());
}
