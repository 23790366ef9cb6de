import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../../lib/text';
import { layoutFrame } from '../../lib/wall/frameLayout';
import { describeClock } from '../../lib/wall/wording';
import Glyph from '../ui/Glyph';
import Tag from '../ui/Tag';
import { FONT, WALL_COLORS } from '../ui/theme';
import FittedText from './FittedText';
import WallAlerts from './WallAlerts';
import WallMessage from './WallMessage';
import WallRows from './WallRows';

function Banner({ layout: { lines, height, padding, border } }) {
    const shape = { height, paddingHorizontal: padding * 2, borderWidth: border, borderRadius: padding * 1.5 };

    return (
        <View testID="data-banner" role="alert" style={[styles.banner, shape]}>
            {lines.map((line, index) => (
                <FittedText key={index} fit={line} color={WALL_COLORS.warning} style={styles.centred} />
            ))}
        </View>
    );
}

function Leave({ layout: { words, mark, iconSize, stacked, height } }) {
    const color = mark ? WALL_COLORS.mutedText : WALL_COLORS.accent;

    return (
        <View
            testID="leave"
            accessible
            style={[styles.leave, styles.ruled, !stacked && styles.header, { height, columnGap: iconSize * 0.4 }]}
        >
            <View style={styles.header}>
                <Glyph name="walk" color={color} size={iconSize} />
                <FittedText fit={words} color={color} />
            </View>
            <FittedText fit={mark} color={color} font={FONT.regular} />
        </View>
    );
}

/** The stop and the clock over a Board's lines, or over `message` when there is one. `note` is for the foot. */
export default function WallFrame({ title = t('wall.title'), clock: time, board = {}, note, message }) {
    const { demo, banner, leave, rows, alerts = [] } = message ? { demo: board.demo } : board;
    const window = useWindowDimensions();
    const { top, right, bottom, left } = useSafeAreaInsets();
    const clock = describeClock(time, board.timezone);
    const demoLabel = demo ? t('common.demo') : null;
    const layout = layoutFrame(
        { width: window.width - left - right, height: window.height - top - bottom },
        {
            title,
            clock,
            demoLabel,
            banner,
            leave,
            hasAlert: alerts.some(alert => !alert.dismissed),
            footnote: note,
        },
    );

    return (
        <View style={{ paddingHorizontal: layout.margin.x, paddingVertical: layout.margin.y }}>
            <View style={[styles.header, { height: layout.headerHeight, gap: layout.gap }, !banner && styles.ruled]}>
                <FittedText fit={layout.title} role="heading" aria-level={1} style={styles.title} />
                {demoLabel && <Tag label={demoLabel} tone="warning" size={layout.demoSize} />}
                <View testID="wall-clock" accessible style={styles.clock}>
                    <FittedText
                        fit={{ text: clock.figure, fontSize: layout.clockSize }}
                        color={WALL_COLORS.mutedText}
                        style={styles.tabular}
                    />
                    <FittedText
                        fit={clock.unit && { text: `\u00a0${clock.unit}`, fontSize: layout.periodSize }}
                        color={WALL_COLORS.mutedText}
                    />
                </View>
            </View>
            {banner && <Banner layout={layout.banner} />}
            {leave && <Leave layout={layout.leave} />}
            {message ? <WallMessage {...message} {...layout.body} /> : <WallRows rows={rows} {...layout.body} />}
            {layout.alert && <WallAlerts alerts={alerts} layout={layout.alert} />}
            <FittedText fit={layout.footnote} color={WALL_COLORS.warning} font={FONT.regular} style={styles.centred} />
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center' },
    ruled: { borderBottomWidth: 1, borderColor: WALL_COLORS.hairline },
    title: { flexShrink: 1 },
    clock: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'baseline' },
    tabular: { fontVariant: ['tabular-nums'] },
    leave: { alignItems: 'center', justifyContent: 'center' },
    banner: { justifyContent: 'center', backgroundColor: WALL_COLORS.warningSurface, borderColor: WALL_COLORS.warning },
    centred: { textAlign: 'center' },
});
