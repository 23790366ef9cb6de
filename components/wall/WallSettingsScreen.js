import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useSelectedStop } from '../../lib/state/savedStops';
import { enableWall } from '../../lib/state/wall';
import { stopTitle } from '../../lib/stops/savedStop';
import { t } from '../../lib/text';
import { dimsOnlyWhilePaused, endsNextDay, hasPause } from '../../lib/wall/schedule';
import { DIM_LEVELS } from '../../lib/wall/settings';
import { describeSettings } from '../../lib/wall/wording';
import Panel from '../ui/Panel';
import PillButton from '../ui/PillButton';
import ScreenFrame from '../ui/ScreenFrame';
import { SPACE } from '../ui/theme';
import AddressPanel from './AddressPanel';
import DimPreview from './DimPreview';
import LevelSlider from './LevelSlider';
import { DayPicker, Help, SwitchRow, TimePair } from './SettingsControls';
import useWallForm from './useWallForm';

function SchedulePanel({ form }) {
    const { values, isSound, isValid, change } = form;

    return (
        <Panel title={t('wall.settings.schedule')}>
            <DayPicker days={values.days} onChange={days => change('days', days)} />
            {!isValid('days') && <Help problem>{t('wall.settings.noDays')}</Help>}
            <TimePair names={['start', 'end']} form={form} />
            {isSound && values.start === values.end && <Help>{t('wall.settings.allDay')}</Help>}
            {isSound && endsNextDay(values) && <Help>{t('wall.settings.overnight')}</Help>}
            {hasPause(values) && (
                <SwitchRow
                    label={t('wall.settings.stayOn')}
                    help={t('wall.settings.stayOnHelp')}
                    value={values.stayOnWhilePaused}
                    onChange={stayOn => change('stayOnWhilePaused', stayOn)}
                />
            )}
        </Panel>
    );
}

function DimmingPanel({ form }) {
    const { values, isSound, change } = form;
    const levelText = t('wall.settings.dimLevelValue', { level: values.dimLevel });

    return (
        <Panel title={t('wall.settings.dimming')}>
            <TimePair names={['dimStart', 'dimEnd']} form={form} />
            {isSound && values.dimStart === values.dimEnd && <Help>{t('wall.settings.dimOff')}</Help>}
            {isSound && dimsOnlyWhilePaused(values) && <Help>{t('wall.settings.dimUnused')}</Help>}
            <View>
                <View style={styles.level}>
                    <Text variant="labelLarge">{t('wall.settings.dimLevel')}</Text>
                    <Help>{levelText}</Help>
                </View>
                <LevelSlider
                    {...DIM_LEVELS}
                    label={t('wall.settings.dimLevel')}
                    valueText={levelText}
                    value={values.dimLevel}
                    onChange={level => change('dimLevel', level)}
                />
                <DimPreview percent={values.dimLevel} />
            </View>
        </Panel>
    );
}

export default function WallSettingsScreen({ navigation }) {
    const stop = useSelectedStop();
    const form = useWallForm();
    const { values, isSound } = form;

    function start() {
        enableWall(true, { saved: stop.id });
        navigation.navigate('Wall', { saved: stop.id });
    }

    const footer = (
        <>
            <Text variant="titleSmall" role="status" style={styles.centred}>
                {isSound ? describeSettings(values) : t('wall.settings.unfinished')}
            </Text>
            {stop ? (
                <PillButton tone="strong" icon="play" label={t('wall.start')} disabled={!isSound} onPress={start} />
            ) : (
                <PillButton
                    tone="strong"
                    icon="plus"
                    label={t('board.addFirst')}
                    onPress={() => navigation.navigate('FindStop')}
                />
            )}
        </>
    );

    return (
        <ScreenFrame
            title={t('wall.title')}
            subtitle={stop ? stopTitle(stop) : t('wall.noStop.message')}
            footer={footer}
        >
            <Panel>
                <SwitchRow
                    label={t('wall.title')}
                    help={t('wall.settings.enabledHelp')}
                    value={values.enabled}
                    onChange={enabled => enableWall(enabled)}
                />
            </Panel>
            <SchedulePanel form={form} />
            <DimmingPanel form={form} />
            {stop && isSound && <AddressPanel stop={stop} settings={values} />}
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    level: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.md },
    centred: { textAlign: 'center' },
});
