import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../../lib/text';
import { MINUTE, SECOND } from '../../lib/time';
import AlertSheet from '../board/AlertSheet';
import Glyph from '../ui/Glyph';
import Tappable from '../ui/Tappable';
import { FONT, WALL_COLORS } from '../ui/theme';
import FittedText from './FittedText';
import usePassingState from './usePassingState';

const TURN_EVERY = 15 * SECOND;
const READ_FOR = MINUTE;

/** One alert at a time, cut to fit. A tap opens them all for a while. */
export default function WallAlerts({ alerts, layout: { fontSize, height } }) {
    const [turn, setTurn] = useState(0);
    const [reading, setReading] = usePassingState(READ_FOR);
    const shown = alerts.filter(alert => !alert.dismissed);
    const count = shown.length;
    const index = turn % count;

    useEffect(() => {
        const timer = count > 1 && setInterval(() => setTurn(last => last + 1), TURN_EVERY);
        return () => clearInterval(timer);
    }, [count]);

    return (
        <>
            <Tappable
                testID="alert-line"
                accessibilityHint={t('alert.hint')}
                style={[styles.line, { height, gap: fontSize * 0.4 }]}
                onPress={() => setReading(true)}
            >
                <Glyph name="bullhorn-outline" color={WALL_COLORS.warning} size={fontSize} />
                <FittedText
                    fit={{ text: shown[index].title, fontSize, lines: 1 }}
                    color={WALL_COLORS.warning}
                    font={FONT.medium}
                    style={styles.title}
                />
                {count > 1 && (
                    <FittedText
                        fit={{ text: t('alert.turn', { ordinal: index + 1, count }), fontSize: fontSize * 0.75 }}
                        color={WALL_COLORS.mutedText}
                        font={FONT.regular}
                    />
                )}
            </Tappable>
            {reading && <AlertSheet alerts={alerts} onClose={() => setReading(null)} />}
        </>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1, borderColor: WALL_COLORS.hairline },
    title: { flex: 1 },
});
