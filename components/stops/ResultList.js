import { Platform, StyleSheet, View } from 'react-native';

import { SPACE } from '../ui/theme';
import LongList from './LongList';

// On web 'on-drag' means any scroll, and would take the focus from the field.
const DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

/** A long list under a search field: a tap reaches a row with the keyboard open, and a drag closes the keyboard. */
export default function ResultList({ renderRow, ...props }) {
    return (
        <View style={styles.list}>
            <LongList
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode={DISMISS_MODE}
                ListHeaderComponentStyle={styles.header}
                renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
                {...props}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    list: { flex: 1 },
    header: { marginBottom: SPACE.xs },
    row: { paddingBottom: SPACE.sm },
});
