import { THEMES } from '../../../components/ui/theme';
import { faceAt } from '../../../lib/glance/face';
import { DAY, MINUTE } from '../../../lib/time';
import { demoSnapshot, HOME, MORNING } from '../../support/snapshots';
import { homeScreen } from './homeScreen';
import { describeSharing } from './sharing';

const FAMILIES = ['systemSmall', 'systemMedium', 'accessoryRectangular', 'accessoryCircular', 'accessoryInline'];

const snapshot = demoSnapshot([HOME]);
const widget = homeScreen();
const { draw } = widget;

describe.each(FAMILIES)('%s', family => {
    test('fresh, it shows the next live bus and opens its stop', () => {
        const { words, url } = draw(family, faceAt(snapshot, MORNING));

        ['7', '08:06', 'LIVE'].forEach(word => expect(words).toContain(word));
        expect(url).toBe('busboard://?saved=home');
    });

    test('aged, the departed bus and LIVE are gone', () => {
        const { words } = draw(family, faceAt(snapshot, MORNING + 11 * MINUTE));

        ['08:15', 'ESTIMATE'].forEach(word => expect(words).toContain(word));
        expect(words).not.toMatch(/08:06|LIVE|min/);
    });

    test('run out, it says to open the app', () => {
        expect(draw(family, faceAt(snapshot, MORNING + 9 * DAY)).words).toMatch(/^[^\d]*Open Bus Board for times$/);
    });

    test('empty, it says to add a stop', () => {
        expect(draw(family, faceAt(demoSnapshot([]), MORNING)).words).toContain('Add a stop in Bus Board');
    });
});

test("the medium widget shows every line's next bus, and fills spare rows with later ones", () => {
    const times = stop => draw('systemMedium', faceAt(demoSnapshot([stop]), MORNING)).words.match(/\d\d:\d\d/g);

    expect(times(HOME)).toEqual(['08:06', '08:09', '08:21']);
    expect(times({ ...HOME, lineIds: ['7', '104'] })).toEqual(['08:06', '08:15', '08:21']);
});

test.each([
    ['light', { colorScheme: 'light' }],
    ['dark', { colorScheme: 'dark' }],
    ['dark', { colorScheme: 'light', showsContainerBackground: false }],
])("its colours are the %s theme's in %j", (theme, environment) => {
    const { styles } = draw('systemMedium', faceAt(snapshot, MORNING), environment);

    ['surface', 'text', 'mutedText', 'live'].forEach(name => expect(styles).toContain(THEMES[theme].colors[name]));
});

test('tinted, a badge has no fill to hide its text', () => {
    const face = faceAt(snapshot, MORNING);

    expect(draw('systemSmall', face).styles).toContain(face.buses[0].color);
    expect(draw('systemSmall', face, { widgetRenderingMode: 'accented' }).styles).not.toContain(face.buses[0].color);
});

describeSharing(widget);
