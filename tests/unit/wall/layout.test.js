import fc from 'fast-check';

import { emWidth, fitText } from '../../../lib/text/fitText';
import { layoutFrame } from '../../../lib/wall/frameLayout';
import { layoutRows } from '../../../lib/wall/rowLayout';

const ROUNDING = 1e-6;
const BANNER = {
    title: 'Live times are out of date',
    detail: 'Live data is 4 minutes old. Times use its last estimates and the timetable.',
};
const FIGURES = [
    ['4', 'min'],
    ['59', 'min'],
    ['Now', null],
    ['Ahora', null],
    ['09:20', null],
];

const anyText = maxLength =>
    fc
        .string({ minLength: 1, maxLength, size: 'max', unit: fc.constantFrom(...'Waeil 7-é駅前') })
        .filter(text => text.trim());
const anyArrival = fc
    .record({
        time: fc.constantFrom(...FIGURES),
        tag: fc.constantFrom('LIVE', 'SCHEDULED', 'PROGRAMADO'),
        where: fc.option(anyText(28)),
        whereShort: fc.option(anyText(16)),
        headsign: fc.option(anyText(60)),
    })
    .map(({ time: [figure, unit], ...rest }) => ({ figure, unit, ...rest }));
const anyRow = fc
    .record({
        line: fc.record({ shortName: anyText(30) }),
        headsign: anyText(60),
        arrivals: fc.array(anyArrival, { maxLength: 2 }),
        via: fc.option(anyText(30)),
        notes: fc.array(anyText(20), { maxLength: 2 }),
    })
    .map(row => ({ ...row, empty: row.arrivals.length ? null : { title: 'No buses soon', detail: 'Mon 06:10' } }));
const anyScreen = fc
    .record({ width: fc.integer({ min: 320, max: 3840 }), height: fc.integer({ min: 320, max: 3840 }) })
    .filter(({ width, height }) => width / height < 4 && height / width < 4);

const bodyOf = (screen, extras) =>
    layoutFrame(screen, { title: 'Market Square', clock: { figure: '08:00' }, ...extras }).body;

function extentOf(
    { shape, gap, badge, headsign, under, wordsWidth, status, next, nextHeight, second, secondWidth },
    empty,
) {
    const secondHeight = second?.height ?? 0;
    const beside = empty || shape === 'tall' ? 0 : gap + secondWidth;
    if (shape === 'wide') {
        return {
            width: badge.width + gap + wordsWidth + gap + next.width + beside,
            height: Math.max(
                badge.height,
                headsign.height + (under?.height ?? 0) + status.height,
                next.height,
                secondHeight,
            ),
        };
    }
    const first = Math.max(next.height, nextHeight) + status.height;
    return {
        width: next.width + beside,
        height: badge.height + (shape === 'tall' ? first + gap + secondHeight : Math.max(first, secondHeight)),
    };
}

test('any rows fit any screen, with or without a banner', () => {
    fc.assert(
        fc.property(
            fc.array(anyRow, { minLength: 1, maxLength: 3 }),
            anyScreen,
            fc.option(fc.constant(BANNER)),
            (rows, screen, banner) => {
                const body = bodyOf(screen, { banner });
                layoutRows(rows, body).forEach((layout, index) => {
                    const { width, height } = extentOf(layout, rows[index].empty);
                    expect(width).toBeLessThanOrEqual(body.width + ROUNDING);
                    expect(height).toBeLessThanOrEqual(body.height / rows.length + ROUNDING);
                    expect((layout.next.figure ?? layout.next.title).fontSize).toBeGreaterThan(10);
                    expect(layout.headsign.fontSize).toBeGreaterThan(0);
                });
            },
        ),
        { seed: 1, numRuns: 300 },
    );
});

test('with three lines at 1280x800 the next figure is at least 160 px, whatever else shows', () => {
    const body = bodyOf(
        { width: 1280, height: 800 },
        { banner: BANNER, footnote: 'This screen cannot be kept awake.' },
    );

    fc.assert(
        fc.property(fc.array(anyRow, { minLength: 3, maxLength: 3 }), rows =>
            layoutRows(rows, body).every(({ next }) => !next.figure || next.figure.fontSize >= 160),
        ),
        { seed: 2, numRuns: 200 },
    );
});

test('a board has one size of headsign, and a line’s number fills its badge', () => {
    fc.assert(
        fc.property(fc.array(anyRow, { minLength: 2, maxLength: 3 }), anyScreen, (rows, screen) => {
            expect(new Set(layoutRows(rows, bodyOf(screen)).map(({ headsign }) => headsign.fontSize)).size).toBe(1);
        }),
        { seed: 3, numRuns: 50 },
    );

    const rows = ['7', '22', '104'].map(shortName => ({
        line: { shortName },
        headsign: 'Harbour',
        arrivals: [{ figure: '4', unit: 'min', tag: 'LIVE' }],
        notes: [],
    }));
    for (const { badge } of layoutRows(rows, bodyOf({ width: 1280, height: 800 })))
        expect(badge.name.fontSize).toBeGreaterThan(80);
});

test('nothing changes size as the minutes count down', () => {
    const layoutAt = figure => {
        const row = {
            line: { shortName: '7' },
            headsign: 'Harbour',
            arrivals: [{ figure, unit: 'min', tag: 'LIVE' }],
            notes: [],
        };
        return layoutRows([row, row], { width: 1200, height: 680 });
    };

    expect(layoutAt('9')).toEqual(layoutAt('10'));
});

test('text keeps its size while it fits, then shrinks a little, then wraps', () => {
    const text = 'North Hospital';
    const fitIn = ems => fitText(text, { width: ems * 40, height: 200, size: 40 });

    expect(fitIn(emWidth(text) + 1)).toMatchObject({ fontSize: 40, lines: 1 });
    expect(fitIn(emWidth(text) * 0.9)).toMatchObject({ fontSize: expect.closeTo(36), lines: 1 });
    expect(fitIn(emWidth(text) * 0.7)).toMatchObject({ fontSize: 40, lines: 2 });
});
