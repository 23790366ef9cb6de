import { emWidth, fitText, LINE_HEIGHT } from '../text/fitText.js';

const SMALLEST_MARGIN = 12;
const PERIOD_SHARE = 0.5;

function fitBanner({ title, detail }, width, unit) {
    const padding = unit * 1.2;
    const border = Math.max(1, unit * 0.3);
    const inner = width - padding * 4 - border * 2;
    const size = unit * 4.6;
    const parts = [title, detail].filter(Boolean);
    const oneLine = parts.join(' · ');
    const lines = (emWidth(oneLine) * size * 0.8 <= inner ? [oneLine] : parts).map((text, index) =>
        index === 0
            ? fitText(text, { width: inner, height: size * LINE_HEIGHT, size })
            : fitText(text, { width: inner, height: size * 1.6, size: size * 0.64 }),
    );
    const textHeight = lines.reduce((sum, line) => sum + line.height, 0);

    return { lines, padding, border, height: textHeight + padding + border * 2 };
}

/** When to leave, on one line with its mark, or in portrait over it. */
function fitLeave({ text, mark }, width, unit, portrait) {
    const size = unit * 6;
    const markSize = size * 0.6;
    const markWidth = mark && !portrait ? (emWidth(mark) + 1) * markSize : 0;
    const words = fitText(text, { width: width - size * 2 - markWidth, height: size * LINE_HEIGHT, size });

    return {
        words,
        mark: mark && { text: mark, fontSize: markSize, lines: 1 },
        iconSize: size,
        stacked: portrait,
        height: unit * (portrait ? 14 : 9),
    };
}

/**
 * Shares a screen between the header, the banner, when to leave, the rows, the alert and the footnote. All take their
 * room from the rows, so none covers a time. Sizes are in hundredths of the screen's shorter side.
 */
export function layoutFrame(screen, { title, clock, demoLabel, banner, leave, hasAlert, footnote }) {
    const unit = Math.min(screen.width, screen.height) / 100;
    const margin = { x: Math.max(SMALLEST_MARGIN, unit * 4.5), y: Math.max(SMALLEST_MARGIN / 2, unit * 1.2) };
    const width = screen.width - margin.x * 2;
    const gap = unit * 2;
    const portrait = screen.height > screen.width;
    const headerHeight = unit * (portrait ? 13 : 10);
    const clockSize = headerHeight * 0.56;
    const demoSize = clockSize * 0.5;
    const clockEms = emWidth('00:00') + (clock.unit ? emWidth(` ${clock.unit}`) * PERIOD_SHARE : 0);
    const titleWidth = width - clockSize * clockEms - gap - (demoLabel ? (emWidth(demoLabel) + 2) * demoSize + gap : 0);
    const bannerBox = banner && fitBanner(banner, width, unit);
    const noteSize = Math.max(12, unit * 2.5);
    const note = footnote ? fitText(footnote, { width, height: noteSize * 2.5, size: noteSize }) : null;
    const leaveBox = leave && fitLeave(leave, width, unit, portrait);
    const alert = hasAlert ? { fontSize: unit * 4, height: unit * 7 } : null;
    const taken = [bannerBox, leaveBox, alert, note].reduce(
        (sum, box) => sum + (box?.height ?? 0),
        margin.y * 2 + headerHeight,
    );

    return {
        margin,
        gap,
        headerHeight,
        title: fitText(title, { width: titleWidth, height: headerHeight * 0.9, size: clockSize }),
        clockSize,
        periodSize: clockSize * PERIOD_SHARE,
        demoSize,
        banner: bannerBox,
        leave: leaveBox,
        alert,
        footnote: note,
        body: { width, height: screen.height - taken },
    };
}
