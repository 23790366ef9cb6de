import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { loadSharedSnapshot, onSnapshotShared } from '../../lib/device/glanceShare';
import { followSystemLanguage } from '../../lib/device/language';
import { deviceTimeZone } from '../../lib/device/timeZone';
import { faceAt, lastingFace } from '../../lib/glance/face';
import { t } from '../../lib/text';
import { clockText } from '../../lib/text/clock';
import { THEMES } from '../ui/theme';
import AndroidWidget from './AndroidWidget';

function drawing(snapshot, height) {
    const now = Date.now();
    const face = lastingFace(faceAt(snapshot, now));
    const stamp = t('glance.asOf', { time: clockText(now, deviceTimeZone()) });
    const inTheme = ({ colors }) => <AndroidWidget face={face} stamp={stamp} height={height} colors={colors} />;

    return { light: inTheme(THEMES.light), dark: inTheme(THEMES.dark) };
}

/** Redraws the widget when the app has a new snapshot, and when Android asks, which it does with the app closed. */
export function registerWidget() {
    registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
        followSystemLanguage();
        renderWidget(drawing(await loadSharedSnapshot(), widgetInfo.height));
    });
    onSnapshotShared(snapshot =>
        requestWidgetUpdate({ widgetName: 'NextBus', renderWidget: ({ height }) => drawing(snapshot, height) }),
    );
}
