import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import Glyph from '../ui/Glyph';

const FULL_PULL = 48;
const RESISTANCE = 2;

/** react-native-web's RefreshControl does nothing, so this follows the finger itself. */
export default function PullToRefresh({ refreshing, onRefresh, children, ...props }) {
    const { colors } = useTheme();
    const scroller = useRef(null);
    const startY = useRef(null);
    const [pull, setPull] = useState(0);
    const fingerY = event => event.nativeEvent.touches[0].pageY;

    function begin(event) {
        startY.current = scroller.current.getScrollableNode().scrollTop <= 0 ? fingerY(event) : null;
    }

    function follow(event) {
        if (startY.current === null) return;
        setPull(Math.max(0, Math.min(FULL_PULL, (fingerY(event) - startY.current) / RESISTANCE)));
    }

    function release() {
        if (pull === FULL_PULL) onRefresh();
        setPull(0);
    }

    return (
        <>
            <View style={[styles.indicator, { height: pull }]}>
                <Glyph name={pull === FULL_PULL ? 'refresh' : 'arrow-down'} color={colors.accent} />
            </View>
            <ScrollView
                ref={scroller}
                aria-busy={refreshing}
                style={styles.scroller}
                onTouchStart={begin}
                onTouchMove={follow}
                onTouchEnd={release}
                onTouchCancel={() => setPull(0)}
                {...props}
            >
                {children}
            </ScrollView>
        </>
    );
}

const styles = StyleSheet.create({
    indicator: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
    // The browser's own pull would reload the page.
    scroller: { overscrollBehaviorY: 'contain' },
});
