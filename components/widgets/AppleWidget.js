import { AccessoryWidgetBackground, HStack, Image, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
    accessibilityElement,
    accessibilityLabel,
    background,
    clipShape,
    containerBackground,
    font,
    foregroundStyle,
    frame,
    lineLimit,
    minimumScaleFactor,
    monospacedDigit,
    padding,
    widgetURL,
} from '@expo/ui/swift-ui/modifiers';

/**
 * The iOS widget for the home screen, StandBy, the lock screen and a Mac's desktop.
 * The build turns this function into text for the widget extension to run, so it can use nothing of ours from outside.
 */
export default function AppleWidget(face, environment) {
    'widget';
    const family = environment.widgetFamily;
    const accessory = family.startsWith('accessory');
    const inColor = !accessory && environment.widgetRenderingMode === 'fullColor';
    // StandBy takes the background away, and is black behind it.
    const dark = environment.colorScheme === 'dark' || environment.showsContainerBackground === false;
    const palette = dark
        ? { surface: '#120d0c', text: '#fff7f4', mutedText: '#d7bdb6', live: '#a7eab1' }
        : { surface: '#fff8f6', text: '#251815', mutedText: '#5d4039', live: '#256b3a' };
    const next = face.buses[0];
    const summary = next ? [next.line, next.time, next.tag].join(' · ') : face.note;

    const ink = color => (inColor ? [foregroundStyle(color)] : []);
    const type = (size, weight) => [font({ size, weight }), monospacedDigit(), lineLimit(1), minimumScaleFactor(0.7)];
    const words = (text, size, weight, color) => (
        <Text modifiers={type(size, weight).concat(ink(color || palette.text))}>{text}</Text>
    );
    const tag = (bus, size) => words(bus.tag, size, 'heavy', bus.live ? palette.live : palette.mutedText);
    const note = size => <Text modifiers={[font({ size })].concat(ink(palette.mutedText))}>{face.note}</Text>;

    // A tinted widget draws fills and text in one colour, so there the badge is only its text.
    function badge(bus) {
        const fill = [padding({ horizontal: 7, vertical: 2 }), background(bus.color), clipShape('roundedRectangle', 8)];
        const modifiers = type(15, 'heavy').concat(ink(bus.textColor), inColor ? fill : []);
        return <Text modifiers={modifiers}>{bus.line}</Text>;
    }

    const small = () => [
        <HStack key="line" spacing={6}>
            {badge(next)}
            {words(next.headsign, 13, 'semibold')}
        </HStack>,
        words(next.time, 40, 'heavy'),
        tag(next, 11),
    ];

    // Each line's next bus, and later ones while there is room.
    function medium() {
        const firsts = face.buses.filter(
            bus => bus === face.buses.find(other => other.line === bus.line && other.color === bus.color),
        );
        const later = face.buses.filter(bus => !firsts.includes(bus)).slice(0, 3 - firsts.length);

        return face.buses
            .filter(bus => firsts.includes(bus) || later.includes(bus))
            .map((bus, index) => (
                <HStack key={index} spacing={8} modifiers={[accessibilityElement('combine')]}>
                    {badge(bus)}
                    {words(bus.headsign, 15, 'semibold')}
                    <Spacer />
                    {tag(bus, 10)}
                    {words(bus.time, 24, 'heavy')}
                </HStack>
            ));
    }

    const rectangle = () => [
        words(next.time + ' ' + next.tag, 16, 'heavy'),
        words(next.line + ' · ' + next.headsign, 14, 'regular'),
    ];

    const container = [widgetURL(face.url), containerBackground(accessory ? '#00000000' : palette.surface, 'widget')];

    if (family === 'accessoryInline') return <Text modifiers={container}>{summary}</Text>;

    if (family === 'accessoryCircular') {
        return (
            <ZStack modifiers={[accessibilityElement('ignore'), accessibilityLabel(summary)].concat(container)}>
                <AccessoryWidgetBackground />
                <VStack spacing={0} modifiers={[padding({ all: 4 })]}>
                    {next ? (
                        [words(next.line, 12, 'semibold'), words(next.time, 16, 'heavy'), tag(next, 7)]
                    ) : (
                        <Image systemName="bus.fill" />
                    )}
                </VStack>
            </ZStack>
        );
    }

    const buses = accessory ? rectangle : family === 'systemSmall' ? small : medium;
    // Before iOS 17 a widget has no margins but its own.
    const ownMargins = accessory || environment.widgetContentMargins ? [] : [padding({ all: 16 })];
    const fill = frame({ maxWidth: 1000, maxHeight: 1000, alignment: 'topLeading' });

    return (
        <VStack alignment="leading" spacing={accessory ? 0 : 4} modifiers={ownMargins.concat(fill, container)}>
            {words(face.title, 14, 'heavy')}
            {next ? buses() : note(13)}
        </VStack>
    );
}
