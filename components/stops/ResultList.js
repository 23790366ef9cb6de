import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../ui/theme';

/** A long list under a search field: a tap reaches a row with the keyboard open, and a drag closes the keyboard. */
export default function ResultList({ renderRow, ...props }) {
    return (
        <View style={styles.list}>
            <FlashList
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                maintainVisibleContentPosition={{ disabled: true }}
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
