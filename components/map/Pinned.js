import { StyleSheet, View } from 'react-native';

const ROOM = 280;

/** Centres its child on a pixel of the sheet, or on a patch beside it. Touches pass through it. */
export default function Pinned({ at, patch = { dx: 0, dy: 0 }, raised = false, children }) {
    const corner = { left: at.x + patch.dx - ROOM / 2, top: at.y + patch.dy - ROOM / 2 };

    return <View style={[styles.pinned, corner, raised && styles.raised]}>{children}</View>;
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
    raised: { zIndex: 1 },
});
