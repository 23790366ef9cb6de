import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from '../ui/theme';

/** The rounded outline of a map or schematic. `children` is a function of its size, once that is known. */
export default function MapFrame({ style, children }) {
    const { colors } = useTheme();
    const [size, setSize] = useState(null);

    function measure({ nativeEvent: { layout } }) {
        const { width, height } = layout;
        // On the web, a screen under another measures nothing. It keeps its view for when the user comes back.
        if (width > 0 && height > 0 && (width !== size?.width || height !== size?.height)) setSize({ width, height });
    }

    return (
        <View style={[styles.frame, { backgroundColor: colors.land, borderColor: colors.outline }, style]}>
            <View style={StyleSheet.absoluteFill} onLayout={measure}>
                {size && children(size)}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        flex: 1,
        borderRadius: RADIUS.card,
        borderWidth: StyleSheet.hairlineWidth,
        // A browser scrolls a 'hidden' box to whatever takes the focus, which would slide the sheet out of place.
        overflow: Platform.OS === 'web' ? 'clip' : 'hidden',
    },
});
