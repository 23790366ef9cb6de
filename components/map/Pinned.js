import { StyleSheet, View } from 'react-native';

const ROOM = 200;

/** Centres its child on a pixel of the sheet. Touches pass through it. */
export default function Pinned({ at: { x, y }, children }) {
    return <View style={[styles.pinned, { left: x - ROOM / 2, top: y - ROOM / 2 }]}>{children}</View>;
}

const styles = StyleSheet.create({
    pinned: {
        position: 'absolute',
        width: ROOM,
        height: ROOM,
        alignItems: 'center',
        justifyContent: 'center',
        pointerEvents: 'none',
    },
});
