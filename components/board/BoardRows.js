import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_LINES } from '../../lib/stops/selection';
import useScreenSize from '../ui/useScreenSize';
import AlertLine from './AlertLine';
import LeaveLine from './LeaveLine';
import LineCard from './LineCard';

export const ROW_GAP = 6;
// At the default text size. A row shrinks only as far as it takes for three to fit.
const ROW_HEIGHTS = { least: 136, phone: 158, tablet: 196 };

/** When to leave, the alerts and the lines, to fit a box of `width` by `height` where they can. */
export default function BoardRows({ board: { rows, leave, alerts }, width, height, onAlerts, onRow }) {
    const { form, textScale } = useScreenSize();
    const [above, setAbove] = useState(0);
    const shown = alerts.filter(alert => !alert.dismissed);
    const hasAdvice = Boolean(leave) || shown.length > 0;
    const share = (height - (hasAdvice ? above + ROW_GAP : 0) + ROW_GAP) / MAX_LINES - ROW_GAP;
    const rowHeight = Math.max(
        ROW_HEIGHTS.least * textScale,
        Math.min(ROW_HEIGHTS[form] * textScale, Math.floor(share)),
    );

    return (
        <>
            {hasAdvice && (
                <View style={styles.advice} onLayout={event => setAbove(event.nativeEvent.layout.height)}>
                    {shown.length > 0 && <AlertLine alerts={shown} onPress={onAlerts} />}
                    {leave && <LeaveLine leave={leave} />}
                </View>
            )}
            {rows.map(row => (
                <LineCard key={row.key} row={row} width={width} height={rowHeight} onPress={() => onRow(row)} />
            ))}
        </>
    );
}

const styles = StyleSheet.create({
    advice: { gap: ROW_GAP },
});
