import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'bus-board/';

export const readValue = name => AsyncStorage.getItem(PREFIX + name);

export const writeValue = (name, text) => AsyncStorage.setItem(PREFIX + name, text);

export const listValues = async () =>
    (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(PREFIX)).map(key => key.slice(PREFIX.length));

/** Calls back when another browser tab changes the value. Nothing else can. */
export function onValueChangedElsewhere(name, listener) {
    globalThis.addEventListener?.('storage', event => event.key === PREFIX + name && listener());
}
