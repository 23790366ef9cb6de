import { Linking, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import licences from '../../data/licences.json';
import { useRegions } from '../../lib/state/regions';
import { matchingRegions } from '../../lib/stops/regionList';
import { t } from '../../lib/text';
import { version } from '../../package.json';
import MutedText from '../ui/MutedText';
import Panel from '../ui/Panel';
import ScreenFrame from '../ui/ScreenFrame';
import Tappable from '../ui/Tappable';
import { TOUCH_TARGET } from '../ui/theme';

function RegionCredit({ region: { name, agency, attribution, license, licenseUrl } }) {
    const { colors } = useTheme();

    return (
        <View>
            <Text variant="titleSmall">{[name, agency].filter(Boolean).join(': ')}</Text>
            <MutedText>{[attribution, license].filter(Boolean).join(' ')}</MutedText>
            {/^https?:\/\//.test(licenseUrl) && (
                <Tappable
                    role="link"
                    aria-label={`${t('about.terms')}: ${name}`}
                    style={styles.link}
                    onPress={() => Linking.openURL(licenseUrl)}
                >
                    <Text variant="labelLarge" style={{ color: colors.accent }}>
                        {t('about.terms')}
                    </Text>
                </Tappable>
            )}
        </View>
    );
}

export default function AboutScreen() {
    const regions = matchingRegions(
        useRegions(state => state.regions),
        '',
    ).filter(region => !region.demo);

    return (
        <ScreenFrame title={t('about.title')}>
            <Panel title={t('appName')} tabIndex={0}>
                <MutedText>{t('about.version', { version })}</MutedText>
                <Text variant="bodyLarge">{t('about.independent')}</Text>
                <MutedText>{t('about.inspiration')}</MutedText>
            </Panel>
            <Panel title={t('about.data')}>
                <MutedText>{t('about.catalogues')}</MutedText>
                <MutedText>{t('map.credit')}</MutedText>
                {regions.map(region => (
                    <RegionCredit key={region.id} region={region} />
                ))}
            </Panel>
            <Panel title={t('about.licences')}>
                {Object.entries(licences).map(([licence, packages]) => (
                    <View key={licence}>
                        <Text variant="titleSmall">{licence}</Text>
                        <MutedText>{packages.join(', ')}</MutedText>
                    </View>
                ))}
            </Panel>
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    link: { minHeight: TOUCH_TARGET, justifyContent: 'center', alignSelf: 'flex-start' },
});
