import { createWidget } from 'expo-widgets';

import { registerWidget } from '../../../components/widgets/registerWidget';
import { faceAt, readSnapshot } from '../../../lib/glance/face';
import { loadAppleWidget } from '../../support/widgetRuntime';

const HOME_SCREEN = { colorScheme: 'light', widgetRenderingMode: 'fullColor', widgetContentMargins: { top: 16 } };
// The views that expo-widgets can draw, of those that the widget might use.
const DRAWABLE = /^(Text|[HVZ]Stack|Spacer|Image|AccessoryWidgetBackground)View$/;
const mockShared = [];

jest.mock('expo-widgets', () => ({ createWidget: jest.fn() }));
jest.mock('expo', () => {
    const expo = jest.requireActual('expo');
    const standIn = { share: json => mockShared.push(json) };
    return {
        ...expo,
        requireNativeModule: name => (name === 'GlanceShare' ? standIn : expo.requireNativeModule(name)),
    };
});

const nodesOf = node => [node, ...[node.props.children ?? []].flat().flatMap(nodesOf)];

/** A home screen with the widget on it, run in expo-widgets' own runtime. `shown` draws the last snapshot shared. */
export function homeScreen() {
    registerWidget();
    const render = loadAppleWidget(createWidget.mock.calls[0][1]);

    function draw(family, face, environment) {
        const nodes = nodesOf(render(face, { ...HOME_SCREEN, widgetFamily: family, ...environment }));
        const modifiers = nodes.flatMap(node => node.props.modifiers ?? []);
        const words = [...nodes.map(node => node.props.text), ...modifiers.map(each => each.label)].filter(Boolean);
        expect(nodes.map(node => node.type).filter(type => !DRAWABLE.test(type))).toEqual([]);

        return {
            words: words.join(' | '),
            url: modifiers.find(each => each.$type === 'widgetURL').url,
            styles: JSON.stringify(modifiers),
        };
    }

    const shown = () => draw('systemMedium', faceAt(readSnapshot(mockShared.at(-1)), Date.now()));

    return { draw, shown, updates: () => mockShared.length };
}
