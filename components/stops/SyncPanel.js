import { Text, useTheme } from 'react-native-paper';

import { cloudKind } from '../../lib/device/cloud';
import { chooseSyncFolder, forgetSyncFolder, syncNow, useSync } from '../../lib/state/sync';
import { t } from '../../lib/text';
import Panel from '../ui/Panel';
import PillButton from '../ui/PillButton';
import ButtonRow from '../ui/ButtonRow';
import MutedText from '../ui/MutedText';

export default function SyncPanel() {
    const { colors } = useTheme();
    const { status, skipped, fault } = useSync();
    const setUp = status === 'synced' || status === 'failed';
    if (status === 'starting') return null;

    return (
        <Panel testID="sync-state" title={t(`sync.${status}`)}>
            <MutedText role="status">{fault?.message ?? t(`sync.${cloudKind}.${status}`)}</MutedText>
            {skipped.map(({ name, problem }, index) => (
                <Text key={index} variant="bodyMedium" style={{ color: colors.error }}>
                    {t(`sync.skipped.${problem}`, { name })}
                </Text>
            ))}
            {setUp && <PillButton icon="sync" label={t('sync.now')} onPress={syncNow} />}
            {cloudKind === 'folder' && (
                <ButtonRow>
                    <PillButton tone="outline" label={t('sync.chooseFolder')} onPress={chooseSyncFolder} />
                    {setUp && <PillButton tone="outline" label={t('sync.turnOff')} onPress={forgetSyncFolder} />}
                </ButtonRow>
            )}
        </Panel>
    );
}
