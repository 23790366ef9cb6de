import { AppRegistry } from 'react-native';

import { registerWidget } from '../../../components/widgets/registerWidget';

const WIDGET = { widgetName: 'NextBus', widgetId: 1, width: 320, height: 200 };
const mockDrawings = [];

// Only the library's native half is replaced.
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
    AndroidWidget: {
        getWidgetInfo: async widgetName => (widgetName === 'NextBus' ? [{ widgetId: 1, height: 200 }] : []),
        drawWidgetById: ({ light }) => mockDrawings.push(light),
    },
}));

const textsOf = node => [node.props.text, ...(node.children ?? []).flatMap(textsOf)].filter(Boolean);

/** A home screen with the widget on it. `shown` is its last drawing, and `redraw` is Android's half-hourly update. */
export function homeScreen() {
    const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
    registerWidget();
    const task = register.mock.calls[0][1]();

    function shown() {
        const drawing = mockDrawings.at(-1);
        return { words: textsOf(drawing).join(' | '), url: drawing.props.clickActionData.uri };
    }

    async function redraw() {
        await task({ ...WIDGET, widgetAction: 'WIDGET_UPDATE' });
        return shown();
    }

    return { shown, redraw, updates: () => mockDrawings.length };
}
