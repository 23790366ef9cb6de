import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { describePending } from '../../lib/board/board';
import { useRegion } from '../../lib/state/regions';
import { cancelTimetable, downloadTimetable, usePercentDone } from '../../lib/state/feeds';
import { t } from '../../lib/text';
import Notice from '../ui/Notice';
import PillButton from '../ui/PillButton';
import { RADIUS, SPACE } from '../ui/theme';

function ProgressBar({ label, regionId }) {
    const { colors } = useTheme();
    const percent = usePercentDone(regionId);

    return (
        <View
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.track, { backgroundColor: colors.mutedSurface }]}
        >
            <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.accent }]} />
        </View>
    );
}

/** A timetable on its way, with a way to cancel; or why it did not come, with a way to try again. */
export default function TimetableProgress({ regionId, state }) {
    const region = useRegion(regionId);
    // A stored timetable opens in a blink, so anything shown meanwhile would only flash.
    if (state.phase === 'opening') return null;

    const { title, message } = describePending(state, region);
    return state.phase === 'idle' ? (
        <Notice icon="calendar-alert" title={title} message={message}>
            <PillButton tone="strong" label={t('common.retry')} onPress={() => downloadTimetable(regionId)} />
        </Notice>
    ) : (
        <Notice icon="calendar-import" title={title} message={message}>
            <ProgressBar label={title} regionId={regionId} />
            <PillButton tone="outline" label={t('common.cancel')} onPress={() => cancelTimetable(regionId)} />
        </Notice>
    );
}

const styles = StyleSheet.create({
    track: { height: SPACE.md, borderRadius: RADIUS.pill, overflow: 'hidden' },
    fill: { height: '100%', borderRadius: RADIUS.pill },
});
