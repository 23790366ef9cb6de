import { FlexWidget, TextWidget } from 'react-native-android-widget';

import { RADIUS, SPACE } from '../ui/theme';

const HEADER_HEIGHT = 44;
const ROOMY_ROW_HEIGHT = 52;

// Lines with long names can share a badge, but not a colour.
const lineOf = bus => `${bus.line} ${bus.color}`;

const Words = ({ text, size, color, weight = '700', lines = 1 }) => (
    <TextWidget text={text} maxLines={lines} truncate="END" style={{ fontSize: size, fontWeight: weight, color }} />
);

function Badge({ bus: { line, color, textColor } }) {
    return (
        <FlexWidget style={{ backgroundColor: color, borderRadius: RADIUS.tag, paddingHorizontal: SPACE.sm }}>
            <Words text={line} size={15} color={textColor} />
        </FlexWidget>
    );
}

function LineRow({ buses, roomy, colors }) {
    return (
        <FlexWidget style={{ ...ACROSS, flex: 1, flexGap: SPACE.sm }}>
            <Badge bus={buses[0]} />
            <FlexWidget style={{ flex: 1 }}>
                <Words text={buses[0].headsign} size={13} color={colors.text} lines={roomy ? 2 : 1} />
            </FlexWidget>
            {buses.map((bus, index) => (
                <FlexWidget key={index} style={{ alignItems: 'center' }}>
                    <Words text={bus.time} size={roomy ? 18 : 14} color={colors.text} />
                    <Words text={bus.tag} size={8} color={colors.mutedText} />
                </FlexWidget>
            ))}
        </FlexWidget>
    );
}

/** Android may leave a drawing up for half an hour, so it lists several buses a line and says when it was drawn. */
export default function AndroidWidget({ face, stamp, height, colors }) {
    const lines = [...new Set(face.buses.map(lineOf))];
    const roomy = (height - HEADER_HEIGHT) / lines.length >= ROOMY_ROW_HEIGHT;
    const spoken = face.buses.map(({ line, headsign, time, tag }) => `${line}, ${headsign}, ${time}, ${tag}`);

    return (
        <FlexWidget
            clickAction="OPEN_URI"
            clickActionData={{ uri: face.url }}
            accessibilityLabel={[face.title, face.note ?? stamp, ...spoken].join('. ')}
            style={{ ...CARD, backgroundColor: colors.surface }}
        >
            <FlexWidget style={ACROSS}>
                <FlexWidget style={{ flex: 1 }}>
                    <Words text={face.title} size={15} color={colors.text} />
                </FlexWidget>
                {!face.note && <Words text={stamp} size={12} weight="400" color={colors.mutedText} />}
            </FlexWidget>
            {face.note && <Words text={face.note} size={14} weight="400" color={colors.mutedText} lines={3} />}
            {lines.map(line => (
                <LineRow
                    key={line}
                    buses={face.buses.filter(bus => lineOf(bus) === line)}
                    roomy={roomy}
                    colors={colors}
                />
            ))}
        </FlexWidget>
    );
}

const CARD = { width: 'match_parent', height: 'match_parent', padding: SPACE.md, borderRadius: RADIUS.row };
const ACROSS = { width: 'match_parent', flexDirection: 'row', alignItems: 'center' };
