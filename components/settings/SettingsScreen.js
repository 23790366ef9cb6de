import { APPEARANCES, setAppearance, useSettings } from '../../lib/state/settings';
import { t } from '../../lib/text';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import ScreenFrame from '../ui/ScreenFrame';
import Segments from '../ui/Segments';

export default function SettingsScreen({ navigation }) {
    const appearance = useSettings(state => state.appearance);
    const choices = APPEARANCES.map(value => ({ value, label: t(`settings.${value}`) }));

    return (
        <ScreenFrame title={t('settings.title')}>
            <Panel title={t('settings.theme')}>
                <Segments choices={choices} value={appearance} onChange={setAppearance} />
            </Panel>
            <ListRow icon="information-outline" title={t('about.title')} onPress={() => navigation.navigate('About')} />
        </ScreenFrame>
    );
}
