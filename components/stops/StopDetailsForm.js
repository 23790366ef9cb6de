import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MAX_NAME_LENGTH, MAX_WALK_MINUTES } from '../../lib/stops/savedStop';
import { t } from '../../lib/text';
import ButtonRow from '../ui/ButtonRow';
import MutedText from '../ui/MutedText';
import Panel from '../ui/Panel';
import PillButton from '../ui/PillButton';
import TextField from '../ui/TextField';
import { SPACE } from '../ui/theme';

/** A stop's optional name and walk time, as the texts `name` and `walk`. */
export default function StopDetailsForm({ details: { name, walk }, ownName, isWalkValid, onChange }) {
    const { colors } = useTheme();

    return (
        <Panel style={styles.panel}>
            <MutedText>{t('lines.nameLabel')}</MutedText>
            <TextField
                icon="pencil-outline"
                label={t('lines.nameLabel')}
                placeholder={ownName}
                value={name}
                maxLength={MAX_NAME_LENGTH}
                onChangeText={text => onChange({ name: text })}
            />
            <ButtonRow>
                {t('lines.names').map(each => (
                    <PillButton
                        key={each}
                        tone={each === name ? 'soft' : 'outline'}
                        label={each}
                        onPress={() => onChange({ name: each })}
                    />
                ))}
            </ButtonRow>
            <MutedText style={styles.second}>{t('lines.walkLabel')}</MutedText>
            <TextField
                icon="walk"
                label={t('lines.walkLabel')}
                inputMode="numeric"
                aria-invalid={!isWalkValid}
                value={walk}
                onChangeText={text => onChange({ walk: text })}
            />
            <MutedText aria-live="polite" style={!isWalkValid && { color: colors.error }}>
                {isWalkValid ? t('lines.walkHelp') : t('lines.badWalk', { max: MAX_WALK_MINUTES })}
            </MutedText>
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { gap: SPACE.sm },
    second: { marginTop: SPACE.sm },
});
