import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { setAlertDismissed } from '../../lib/state/alerts';
import { t } from '../../lib/text';
import MutedText from '../ui/MutedText';
import PillButton from '../ui/PillButton';
import Sheet from '../ui/Sheet';
import { SPACE } from '../ui/theme';

/** A board's alerts in full, the dismissed ones too. An agency's address is shown as text, and never opened. */
export default function AlertSheet({ alerts, onClose }) {
    const { colors } = useTheme();

    return (
        <Sheet title={t('alert.title')} onDismiss={onClose}>
            {alerts.map(({ key, title, detail, url, dismissed }) => (
                <View key={key} testID="alert" style={[styles.alert, { borderColor: colors.hairline }]}>
                    <Text variant="titleMedium">{title}</Text>
                    {detail && <Text variant="bodyLarge">{detail}</Text>}
                    <MutedText selectable>{url}</MutedText>
                    <PillButton
                        tone="outline"
                        label={t(dismissed ? 'alert.restore' : 'alert.dismiss')}
                        style={styles.button}
                        onPress={() => setAlertDismissed(key, !dismissed)}
                    />
                </View>
            ))}
            <MutedText>{t('alert.dismissHelp')}</MutedText>
            <PillButton label={t('common.close')} onPress={onClose} />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    alert: { gap: SPACE.sm, paddingBottom: SPACE.md, borderBottomWidth: StyleSheet.hairlineWidth },
    button: { alignSelf: 'flex-start' },
});
