import { boxesMeet, boxHolds, cornersOf, widened } from './plane.js';

/**
 * A patch is `{ width, height, dx, dy }` in pixels, where `dx` and `dy` lead from a mark's point to the patch's middle.
 * A label is a patch with `text`, `align`, `rows`, `fontSize` and `lineHeight`.
 */

const FONT_SIZE = 12;
const LINE_HEIGHT = 15;
// Generous for the app's font, so that few names are cut short. Capitals are wider.
const LETTER_WIDTH = { mixed: 7, capitals: 8, square: 12 };
const ONE_ROW_LETTERS = 20;
const MOST_LETTERS = 24;
const PADDING = 10;
const GAP = 2;
const TOWN_ROOM = 14;
// On the town, or under or over a pin that stands there.
const TOWN_SHIFTS = [0, 32, -64];

/** Where a mark's patch lies, in pixels from the plane's origin. */
export function pixelBox({ x, y }, scale, { width, height, dx, dy }) {
    const [left, top] = [x * scale + dx - width / 2, y * scale + dy - height / 2];
    return { left, top, right: left + width, bottom: top + height };
}

function measure(text, textScale) {
    const rows = text.length > ONE_ROW_LETTERS ? 2 : 1;
    const letters = rows === 1 ? text.length : Math.min(text.length / 2 + 3, MOST_LETTERS);
    const letterWidth =
        LETTER_WIDTH[/[\u3000-\u9fff]/.test(text) ? 'square' : text === text.toUpperCase() ? 'capitals' : 'mixed'];
    const [fontSize, lineHeight] = [FONT_SIZE * textScale, LINE_HEIGHT * textScale];

    return {
        text,
        rows,
        fontSize,
        lineHeight,
        width: letters * letterWidth * textScale + PADDING,
        height: rows * lineHeight,
    };
}

function spotsAround({ kind, dot }, label) {
    const [across, down] = [(dot.width + label.width) / 2 + GAP, (dot.height + label.height) / 2 + 2 * GAP];
    const beside = [
        { ...label, dx: across, dy: dot.dy, align: 'left' },
        { ...label, dx: -across, dy: dot.dy, align: 'right' },
    ];
    const stacked = [-down, down].map(dy => ({ ...label, dx: 0, dy: dot.dy + dy, align: 'center' }));

    // The focus is usually in the middle of the map, where a name beside it would run off a phone's edge.
    return kind === 'focus' ? [...stacked, ...beside] : [...beside, ...stacked];
}

const meetsAny = (boxes, wanted) => boxes.some(box => boxesMeet(box, wanted));

const inPixels = ({ left, top, right, bottom }, scale) => ({
    left: left * scale,
    top: top * scale,
    right: right * scale,
    bottom: bottom * scale,
});

/**
 * `labelFor(mark, text, mayShift)` finds a label clear of the labels before it, and of the dots given to `keepClear`, or none. It goes
 * beside its mark's dot, or on a mark that has no dot. A text is used once, since both sides of a street often share a name.
 */
export function labeller(scale, textScale, frame) {
    const taken = frame?.covered ? [inPixels(frame.covered, scale)] : [];
    const window = frame && inPixels(frame.window, scale);
    const texts = new Set();
    const isCut = box => window && boxesMeet(box, window) && !cornersOf(box).every(corner => boxHolds(window, corner));
    const isFree = (wanted, room) => !isCut(wanted) && !meetsAny(taken, widened(wanted, room));

    function labelFor(mark, text, mayShift = false) {
        if (texts.has(text)) return undefined;

        const size = measure(text, textScale);
        const choices = mark.dot
            ? spotsAround(mark, size)
            : TOWN_SHIFTS.slice(0, mayShift ? undefined : 1).map(dy => ({ ...size, dx: 0, dy, align: 'center' }));
        const label = choices.find(choice => isFree(pixelBox(mark, scale, choice), mark.dot ? 0 : TOWN_ROOM));
        if (label) {
            taken.push(pixelBox(mark, scale, label));
            texts.add(text);
        }
        return label;
    }

    return { labelFor, keepClear: dots => dots.forEach(mark => taken.push(pixelBox(mark, scale, mark.dot))) };
}
