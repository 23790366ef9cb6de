import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useRemoteFocus, useRemoteKeys } from '../../lib/device/remote';
import { refreshRegion } from '../../lib/state/feeds';
import { useBoard } from '../../lib/state/useBoard';
import { stopTitle } from '../../lib/stops/savedStop';
import { detailLine, t } from '../../lib/text';
import Glyph from '../ui/Glyph';
import WallRows from '../wall/WallRows';
import TvText from './TvText';

export default function TvBoard({ stop, ordinal, count, scale, onMove, onClose }) {
    const { colors } = useTheme();
    // Nothing here says when to leave, so no bus is muted for the walk.
    const { rows, pending, banner, demo } = useBoard({ ...stop, walkMinutes: null });
    const [box, setBox] = useState({ width: 0, height: 0 });
    const arrow = name => count > 1 && <Glyph name={name} color={colors.mutedText} size={56 * scale} />;

    useRemoteKeys({ left: () => onMove(-1), right: () => onMove(1), back: onClose });

    return (
        <>
            {/* A TV sends the remote's presses only to a screen on which something has the focus. */}
            <Pressable
                {...useRemoteFocus(true)}
                onPress={() => refreshRegion(stop.regionId)}
                style={[styles.header, { gap: 8 * scale }]}
            >
                <TvText heavy role="heading" aria-level={1} size={64 * scale} numberOfLines={1} style={styles.fill}>
                    {stopTitle(stop)}
                </TvText>
                {arrow('chevron-left')}
                <TvText size={34 * scale} color="mutedText">
                    {detailLine(demo && t('common.demo'), count > 1 && t('tv.position', { ordinal, count }))}
                </TvText>
                {arrow('chevron-right')}
            </Pressable>
            {banner && (
                <TvText testID="data-banner" role="status" size={36 * scale} color="warning">
                    {detailLine(banner.title, banner.detail)}
                </TvText>
            )}
            <View
                testID="tv-rows"
                style={[styles.fill, styles.middle]}
                onLayout={event => setBox(event.nativeEvent.layout)}
            >
                <View style={StyleSheet.absoluteFill}>
                    <WallRows rows={rows} width={box.width} height={box.height} />
                </View>
                {pending && (
                    <TvText role="status" size={48 * scale} color="mutedText" style={styles.centred}>
                        {[pending.title, pending.message].join('\n')}
                    </TvText>
                )}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    header: { flexDirection: 'row', alignItems: 'center', outlineWidth: 0, outlineStyle: 'solid' },
    middle: { justifyContent: 'center' },
    centred: { textAlign: 'center' },
});
