import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { captionOf } from '../../lib/route/buses';
import { t } from '../../lib/text';
import LineBadge from '../ui/LineBadge';
import PillButton from '../ui/PillButton';
import RoundButton from '../ui/RoundButton';
import { SPACE } from '../ui/theme';
import { BusChip } from './BusMarker';

function BusCaption({ timetable, buses, bus, lines }) {
    const { colors } = useTheme();
    const { turn, nextStop } = captionOf(timetable, bus, buses);

    return (
        <View style={styles.row}>
            <LineBadge line={lines.get(bus.lineId)} size={16} style={styles.badge} />
            <View style={styles.fill}>
                <Text variant="titleMedium" numberOfLines={1}>
                    {bus.where}
                </Text>
                {[nextStop, turn].map(detail => (
                    <Text key={detail} variant="bodyMedium" numberOfLines={1} style={{ color: colors.mutedText }}>
                        {detail}
                    </Text>
                ))}
            </View>
        </View>
    );
}

function StopCaption({ buses }) {
    const { colors } = useTheme();

    return (
        <View style={styles.stop}>
            <Text variant="titleMedium" style={styles.centred}>
                {t('route.yourStop')} · {t('route.busCount', { count: buses.length })}
            </Text>
            {buses.length > 0 && (
                <View aria-hidden style={styles.key}>
                    <BusChip reported ink={colors.mutedText} label={t('route.reported')} />
                    <BusChip reported={false} ink={colors.mutedText} label={t('route.estimated')} />
                </View>
            )}
        </View>
    );
}

/** Says what is in focus, `bus` or else the user's stop, above the buttons that move the focus. */
export default function BusStepper({ onStep, onMyStop, ...props }) {
    const disabled = props.buses.length === 0;

    return (
        <View style={styles.stepper}>
            <View testID="route-focus" aria-live="polite" style={styles.caption}>
                {props.bus ? <BusCaption {...props} /> : <StopCaption buses={props.buses} />}
            </View>
            <View style={styles.row}>
                <RoundButton
                    icon="chevron-left"
                    label={t('route.previousBus')}
                    disabled={disabled}
                    onPress={() => onStep(-1)}
                />
                <PillButton
                    icon="bus-stop"
                    tone="strong"
                    label={t('route.myStop')}
                    onPress={onMyStop}
                    style={styles.fill}
                />
                <RoundButton
                    icon="chevron-right"
                    label={t('route.nextBus')}
                    disabled={disabled}
                    onPress={() => onStep(1)}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    stepper: { width: '100%', maxWidth: 520, alignSelf: 'center', gap: SPACE.sm },
    // Tall enough for either caption, so that stepping does not resize the map.
    caption: { minHeight: 64, justifyContent: 'center' },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
    fill: { flex: 1 },
    badge: { maxWidth: '35%' },
    stop: { gap: SPACE.xs },
    centred: { textAlign: 'center' },
    key: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.sm },
});
