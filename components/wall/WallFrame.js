import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../../lib/text';
import { layoutFrame } from '../../lib/wall/frameLayout';
import Tag from '../ui/Tag';
import { FONT, WALL_COLORS } from '../ui/theme';
import FittedText from './FittedText';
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

/** The stop and the clock over `rows`, or over `message` when there is one. `notes` are sentences for the foot. */
export default function WallFrame({ title = t('wall.title'), clock, demo, banner, notes = [], rows, message }) {
    const window = useWindowDimensions();
    const { top, right, bottom, left } = useSafeAreaInsets();
    const demoLabel = demo ? t('common.demo') : null;
    const layout = layoutFrame(
        { width: window.width - left - right, height: window.height - top - bottom },
        { title, demoLabel, banner, footnote: notes.filter(Boolean).join(' ') },
    );

    return (
        <View style={{ paddingHorizontal: layout.margin.x, paddingVertical: layout.margin.y }}>
            <View style={[styles.header, { height: layout.headerHeight, gap: layout.gap }, !banner && styles.ruled]}>
                <FittedText fit={layout.title} role="heading" aria-level={1} style={styles.title} />
                {demoLabel && <Tag label={demoLabel} tone="warning" size={layout.demoSize} />}
                <FittedText
                    testID="wall-clock"
                    fit={{ text: clock, fontSize: layout.clockSize }}
                    color={WALL_COLORS.mutedText}
                    style={styles.clock}
                />
            </View>
            {banner && <Banner layout={layout.banner} />}
            {message ? <WallMessage {...message} {...layout.body} /> : <WallRows rows={rows} {...layout.body} />}
            <FittedText fit={layout.footnote} color={WALL_COLORS.warning} font={FONT.regular} style={styles.centred} />
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center' },
    ruled: { borderBottomWidth: 1, borderColor: WALL_COLORS.hairline },
    title: { flexShrink: 1 },
    clock: { marginLeft: 'auto', fontVariant: ['tabular-nums'] },
    banner: { justifyContent: 'center', backgroundColor: WALL_COLORS.warningSurface, borderColor: WALL_COLORS.warning },
    centred: { textAlign: 'center' },
});
