import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { t } from '../../lib/text';
import RoundButton from './RoundButton';
import { FONT } from './theme';

/** The heading over a list. With `onClose` it has a button that leaves the list. */
export default function ListHeading({ title, onClose }) {
    return (
        <View style={styles.row}>
            <Text variant="titleMedium" role="heading" aria-level={2} style={styles.title}>
                {title}
            </Text>
            {onClose && <RoundButton plain icon="close" label={t('common.close')} onPress={onClose} />}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    title: { flex: 1, minWidth: 0, fontFamily: FONT.heavy },
});
