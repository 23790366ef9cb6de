import { createWidget } from 'expo-widgets';

import AppleWidget from './AppleWidget';

/** Stores the widget's layout where its extension can read it. */
export function registerWidget() {
    createWidget('NextBus', AppleWidget);
}
