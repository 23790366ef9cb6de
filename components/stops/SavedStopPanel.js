import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { regionById } from '../../lib/state/regions';
import { deleteStop, moveStop } from '../../lib/state/savedStops';
import { codeLabel } from '../../lib/stops/describeStop';
import { editParams, stopTitle } from '../../lib/stops/savedStop';
import { linesLabel } from '../../lib/stops/tellApart';
import { detailLine, t } from '../../lib/text';
import { stopName } from '../../lib/timetable/names';
import Panel from '../ui/Panel';
import PillButton from '../ui/PillButton';
import RoundButton from '../ui/RoundButton';
import Sheet from '../ui/Sheet';
import { SPACE } from '../ui/theme';
import ButtonRow from '../ui/ButtonRow';
import ListHeading from '../ui/ListHeading';
import MutedText from '../ui/MutedText';
import RenameForm from './RenameForm';

export default function SavedStopPanel({ stop, hint, first, last }) {
    const navigation = useNavigation();
    const [doing, setDoing] = useState(null);
    const name = stopTitle(stop);
    const region = regionById(stop.regionId);
    const done = () => setDoing(null);
    const editLines = () => navigation.navigate('ChooseLines', editParams(stop));

    return (
        <Panel testID="saved-stop" role="group" aria-label={name}>
            <View style={styles.about}>
                <View style={styles.top}>
                    <View style={styles.title}>
                        <ListHeading title={name} />
                    </View>
                    <RoundButton
                        icon="arrow-up"
                        label={t('saved.moveUp')}
                        disabled={first}
                        onPress={() => moveStop(stop.id, -1)}
                    />
                    <RoundButton
                        icon="arrow-down"
                        label={t('saved.moveDown')}
                        disabled={last}
                        onPress={() => moveStop(stop.id, 1)}
                    />
                </View>
                <MutedText>
                    {detailLine(stop.customName && stopName(stop), codeLabel(stop), region?.name ?? stop.regionId)}
                </MutedText>
                <MutedText>{detailLine(...new Set([linesLabel(stop), hint !== codeLabel(stop) && hint]))}</MutedText>
            </View>
            {doing === 'rename' ? (
                <RenameForm stop={stop} onDone={done} />
            ) : (
                <ButtonRow>
                    <PillButton tone="outline" label={t('saved.rename')} onPress={() => setDoing('rename')} />
                    <PillButton tone="outline" label={t('saved.editLines')} onPress={editLines} />
                    <PillButton tone="outline" label={t('saved.delete')} onPress={() => setDoing('delete')} />
                </ButtonRow>
            )}
            {doing === 'delete' && (
                <Sheet title={t('saved.confirmDelete', { name })} onDismiss={done}>
                    <MutedText variant="bodyLarge">{t('saved.deleteDetail')}</MutedText>
                    <ButtonRow>
                        <PillButton tone="outline" label={t('common.cancel')} onPress={done} />
                        <PillButton tone="strong" label={t('saved.delete')} onPress={() => deleteStop(stop.id)} />
                    </ButtonRow>
                </Sheet>
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({
    about: { paddingLeft: SPACE.xs },
    top: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
    title: { flex: 1 },
});
