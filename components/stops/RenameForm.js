import { useState } from 'react';

import { updateStop } from '../../lib/state/savedStops';
import { catchUp } from '../../lib/state/sync';
import { customNameFrom, MAX_NAME_LENGTH } from '../../lib/stops/savedStop';
import { t } from '../../lib/text';
import { stopName } from '../../lib/timetable/names';
import PillButton from '../ui/PillButton';
import ButtonRow from '../ui/ButtonRow';
import MutedText from '../ui/MutedText';
import TextField from '../ui/TextField';

export default function RenameForm({ stop, onDone }) {
    const [shownAtFirst] = useState(stop.customName ?? '');
    const [text, setText] = useState(shownAtFirst);

    async function save() {
        await catchUp();
        if (text !== shownAtFirst) updateStop(stop.id, { customName: customNameFrom(text, stop) });
        onDone();
    }

    return (
        <>
            <MutedText>{t('saved.nameHint')}</MutedText>
            <TextField
                autoFocus
                icon="pencil-outline"
                label={t('saved.name')}
                placeholder={stopName(stop)}
                value={text}
                onChangeText={setText}
                maxLength={MAX_NAME_LENGTH}
                enterKeyHint="done"
                onSubmitEditing={save}
            />
            <ButtonRow>
                <PillButton tone="outline" label={t('common.cancel')} onPress={onDone} />
                <PillButton tone="strong" label={t('common.save')} onPress={save} />
            </ButtonRow>
        </>
    );
}
