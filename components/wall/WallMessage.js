import { StyleSheet, View } from 'react-native';

import { usePercentDone } from '../../lib/state/feeds';
import { fitText } from '../../lib/text/fitText';
import { FONT, WALL_COLORS } from '../ui/theme';
import FittedText from './FittedText';

function Progress({ regionId, label, height }) {
    const percent = usePercentDone(regionId);
    if (percent === 0) return null;

    return (
        <View role="progressbar" aria-label={label} aria-valuenow={percent} style={[styles.track, { height }]}>
            <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
    );
}

/** What the wall says in place of its rows, with a still bar while the timetable of `regionId` is on its way. */
export default function WallMessage({ title, message, regionId, width, height }) {
    const unit = Math.min(width, height) / 100;
    const heading = fitText(title, { width: width * 0.9, height: unit * 28, size: unit * 10 });
    const body = message ? fitText(message, { width: width * 0.9, height: height * 0.5, size: unit * 5.5 }) : null;

    return (
        <View role="status" style={[styles.message, { height, gap: unit * 3, paddingHorizontal: width * 0.05 }]}>
            <FittedText fit={heading} style={styles.centred} />
            <FittedText fit={body} color={WALL_COLORS.mutedText} font={FONT.regular} style={styles.centred} />
            <Progress regionId={regionId} label={title} height={unit} />
        </View>
    );
}

const styles = StyleSheet.create({
    message: { justifyContent: 'center' },
    centred: { textAlign: 'center' },
    track: { width: '50%', alignSelf: 'center', flexDirection: 'row', backgroundColor: WALL_COLORS.mutedSurface },
    done: { backgroundColor: WALL_COLORS.accent },
});
