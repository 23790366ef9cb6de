import { Children, cloneElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from './theme';

/** Pill buttons that share a line, and wrap when their labels need more. */
export default function ButtonRow({ style, children }) {
    return (
        <View style={[styles.row, style]}>
            {Children.map(children, button => button && cloneElement(button, { style: styles.button }))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
    button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACE.md },
});
