/** Sizes text without drawing it, so that a board is laid out in one pass and the same way on every platform. */

/** Inter's own line height. Anything tighter cuts accents off on phones. */
export const LINE_HEIGHT = 1.21;

// Advance widths of Inter Extra Bold in ems, rounded up. The lighter weights are narrower.
const WIDTHS = [
    [/\p{M}/u, 0],
    [/[ ,.:;ijlIí]/, 0.29],
    [/['·!()/frt]/, 0.42],
    [/[-LFJEaáceékoósvxyz]/, 0.62],
    [/[bdghnñpquú\d]/, 0.67],
    [/[mwMæ]/, 0.94],
    [/[W%@ÆŒ]/, 1.06],
    [/[\p{Script=Latin} -~]/u, 0.78],
    [/[ЖМФШЩЫЮΜΦΨ]/, 1.15],
    [/[жмфшщыюφψω]/, 0.95],
    [/[а-яά-ώ]/, 0.68],
    [/[А-ЯΆ-Ϋ]/, 0.84],
    [/\p{Extended_Pictographic}/u, 1.4],
];
const OTHER_WIDTH = 1.05;
const SHRINK_STEP = 0.95;
const SMALLEST_SHARE = 0.3;
// When shrinking this little saves a line break, it reads better than the break.
const ONE_LINE_SHARE = 0.8;

const widthOf = character => WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? OTHER_WIDTH;

/** The width of `text` on one line, at a font size of 1. */
export const emWidth = text => [...text].reduce((sum, character) => sum + widthOf(character), 0);

/** The widths of the pieces that a line does not break inside: words, and pairs of Chinese or Japanese characters. */
const piecesOf = text =>
    (text.match(/\s*(?:[\u3000-\u9fff\uff00-\uffef]{1,2}|[^\s\u3000-\u9fff\uff00-\uffef]+)/g) ?? []).map(piece => ({
        alone: emWidth(piece.trimStart()),
        joined: emWidth(piece),
    }));

function countLines(pieces, lineWidth) {
    let lines = 0;
    let used = Infinity;
    for (const { alone, joined } of pieces) {
        if (alone > lineWidth) return Infinity;
        if (used + joined <= lineWidth) {
            used += joined;
        } else {
            lines += 1;
            used = alone;
        }
    }
    return lines;
}

const fitted = (text, fontSize, lines) => ({ text, fontSize, lines, height: lines * fontSize * LINE_HEIGHT });

/**
 * The largest font size, up to `size`, at which `text` wraps into the box: `{ text, fontSize, lines, height }`.
 * Text that would have to become unreadably small gets the lines that fit, and is to end in an ellipsis.
 */
export function fitText(text, { width, height, size }) {
    const largest = Math.min(size, height / LINE_HEIGHT);
    const onOneLine = Math.min(largest, width / emWidth(text));
    if (onOneLine >= largest * ONE_LINE_SHARE) return fitted(text, onOneLine, 1);

    const pieces = piecesOf(text);
    const smallest = largest * SMALLEST_SHARE;
    for (let fontSize = largest; fontSize > smallest; fontSize *= SHRINK_STEP) {
        const fit = fitted(text, fontSize, countLines(pieces, width / fontSize));
        if (fit.height <= height) return fit;
    }
    return fitted(text, smallest, Math.floor(height / (smallest * LINE_HEIGHT)));
}
