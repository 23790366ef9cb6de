import { useMemo } from 'react';
import { Text } from 'react-native-paper';
import { Clipboard } from 'react-native-web';

import { boardNow, useTimetable } from '../../lib/state/feeds';
import { showToast } from '../../lib/state/toast';
import { t } from '../../lib/text';
import { wallAddress } from '../../lib/wall/address';
import { addressedStop } from '../../lib/wall/addressTarget';
import Panel from '../ui/Panel';
import PillButton from '../ui/PillButton';
import { Help } from './SettingsControls';

/** The address that opens this stop's wall on another screen. Unlike the browser's own, this clipboard works on plain http. */
export default function AddressPanel({ stop, settings }) {
    const { timetable } = useTimetable(stop.regionId);
    const named = useMemo(() => (timetable ? addressedStop(timetable, stop, boardNow()) : stop), [timetable, stop]);
    const address = named && window.location.origin + wallAddress(named, settings);
    const copy = () => showToast(t(Clipboard.setString(address) ? 'wall.settings.copied' : 'wall.settings.notCopied'));

    return (
        <Panel title={t('wall.settings.address')}>
            <Help>{t(address ? 'wall.settings.addressHelp' : 'wall.settings.addressLost')}</Help>
            {address && (
                <>
                    <Text testID="wall-address" variant="bodyMedium" selectable>
                        {address}
                    </Text>
                    <PillButton tone="outline" icon="content-copy" label={t('wall.settings.copy')} onPress={copy} />
                </>
            )}
        </Panel>
    );
}
