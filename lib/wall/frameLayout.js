import { emWidth, fitText, LINE_HEIGHT } from '../text/fitText.js';

const SMALLEST_MARGIN = 12;
const CLOCK_EMS = emWidth('00:00');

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

/**
 * Shares a screen between the header, the banner, the footnote and the rows. The banner and the footnote take their
 * room from the rows, so they never cover a time. Sizes are in hundredths of the screen's shorter side.
 */
export function layoutFrame(screen, { title, demoLabel, banner, footnote }) {
    const unit = Math.min(screen.width, screen.height) / 100;
    const margin = { x: Math.max(SMALLEST_MARGIN, unit * 4.5), y: Math.max(SMALLEST_MARGIN / 2, unit * 1.2) };
    const width = screen.width - margin.x * 2;
    const gap = unit * 2;
    const headerHeight = unit * (screen.height > screen.width ? 13 : 10);
    const clockSize = headerHeight * 0.56;
    const demoSize = clockSize * 0.5;
    const titleWidth =
        width - clockSize * CLOCK_EMS - gap - (demoLabel ? (emWidth(demoLabel) + 2) * demoSize + gap : 0);
    const bannerBox = banner && fitBanner(banner, width, unit);
    const noteSize = Math.max(12, unit * 2.5);
    const note = footnote ? fitText(footnote, { width, height: noteSize * 2.5, size: noteSize }) : null;
    const taken = margin.y * 2 + headerHeight + (bannerBox?.height ?? 0) + (note?.height ?? 0);

    return {
        margin,
        gap,
        headerHeight,
        title: fitText(title, { width: titleWidth, height: headerHeight * 0.9, size: clockSize }),
        clockSize,
        demoSize,
        banner: bannerBox,
        footnote: note,
        body: { width, height: screen.height - taken },
    };
}
