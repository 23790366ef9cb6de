import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { ownTextScale } from '../../lib/device/display';

export const FONT = { regular: 'Inter-Regular', medium: 'Inter-SemiBold', heavy: 'Inter-ExtraBold' };
export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { tag: 8, badge: 12, row: 22, card: 28, pill: 999 };
export const TOUCH_TARGET = 48;

const LIGHT = {
    accent: '#be4936',
    onAccent: '#ffffff',
    softAccent: '#ffd8cf',
    background: '#fff8f6',
    surface: '#fff8f6',
    mutedSurface: '#f2ddd7',
    outline: '#90746d',
    hairline: '#e3cbc4',
    text: '#251815',
    mutedText: '#5d4039',
    faded: '#87706a',
    error: '#b3261e',
    live: '#256b3a',
    liveSurface: '#dbf6df',
    warning: '#7a4700',
    warningSurface: '#fff0cf',
    idle: '#4b5563',
    idleSurface: '#e5e7eb',
    land: '#faf0ec',
    water: '#cfe3ee',
    street: '#dcc5be',
};

const DARK = {
    accent: '#ffb4a8',
    onAccent: '#5d170e',
    softAccent: '#7e2b20',
    background: '#080403',
    surface: '#120d0c',
    mutedSurface: '#3b2925',
    outline: '#a98e86',
    hairline: '#3b2925',
    text: '#fff7f4',
    mutedText: '#d7bdb6',
    faded: '#b59f99',
    error: '#ffb4ab',
    live: '#a7eab1',
    liveSurface: '#12351c',
    warning: '#ffd28a',
    warningSurface: '#3a2807',
    idle: '#d1d5db',
    idleSurface: '#30343b',
    land: '#17100e',
    water: '#0f2430',
    street: '#47332e',
};

function familyOf(variant) {
    if (/^(display|headline|titleLarge)/.test(variant)) return FONT.heavy;
    return /^(title|label)/.test(variant) ? FONT.medium : FONT.regular;
}

// Each weight is a family of its own, so `fontWeight` stays normal: asking for more would fake a bolder one.
const fonts = Object.fromEntries(
    Object.entries(MD3LightTheme.fonts).map(([variant, { fontSize, lineHeight }]) => [
        variant,
        {
            fontFamily: familyOf(variant),
            fontWeight: '400',
            letterSpacing: 0,
            ...(fontSize && { fontSize: fontSize * ownTextScale, lineHeight: lineHeight * ownTextScale }),
        },
    ]),
);

/** One object that serves as Paper's theme, with the palette's own names in `colors` and the navigator's theme beside. */
function themeOf(palette, dark) {
    const [paper, navigator] = dark ? [MD3DarkTheme, DarkTheme] : [MD3LightTheme, DefaultTheme];
    const raised = Object.fromEntries([1, 2, 3, 4, 5].map(level => [`level${level}`, palette.surface]));

    return {
        ...paper,
        roundness: 5,
        fonts,
        colors: {
            ...paper.colors,
            ...palette,
            primary: palette.accent,
            onPrimary: palette.onAccent,
            primaryContainer: palette.softAccent,
            onPrimaryContainer: palette.text,
            secondary: palette.accent,
            secondaryContainer: palette.softAccent,
            onSecondaryContainer: palette.text,
            onBackground: palette.text,
            onSurface: palette.text,
            surfaceVariant: palette.mutedSurface,
            onSurfaceVariant: palette.mutedText,
            outlineVariant: palette.hairline,
            inverseSurface: palette.text,
            inverseOnSurface: palette.background,
            inversePrimary: palette.softAccent,
            backdrop: 'rgba(8, 4, 3, 0.55)',
            elevation: { level0: 'transparent', ...raised },
        },
        navigator: {
            ...navigator,
            colors: {
                ...navigator.colors,
                primary: palette.accent,
                background: palette.background,
                card: palette.background,
                text: palette.text,
                border: palette.hairline,
            },
        },
    };
}

export const THEMES = {
    light: themeOf(LIGHT, false),
    dark: themeOf(DARK, true),
    /** For the wall, the watch and the TV. */
    black: themeOf({ ...DARK, background: '#000000' }, true),
};

export const WALL_COLORS = THEMES.black.colors;
