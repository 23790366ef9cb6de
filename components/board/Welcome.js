import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';

import { DEMO_REGION } from '../../lib/demo/region';
import { t } from '../../lib/text';
import Notice from '../ui/Notice';
import PillButton from '../ui/PillButton';
import ScreenHeader from '../ui/ScreenHeader';
import { SPACE } from '../ui/theme';
import BoardMenu from './BoardMenu';

export default function Welcome() {
    const { navigate } = useNavigation();

    return (
        <ScrollView contentContainerStyle={styles.content}>
            <ScreenHeader title={t('appName')} left={<BoardMenu />} />
            <Notice icon="bus-clock" title={t('board.welcome')} message={t('board.welcomeDetail')}>
                <PillButton tone="strong" label={t('board.addFirst')} onPress={() => navigate('FindStop')} />
                <PillButton
                    label={t('board.tryDemo')}
                    onPress={() => navigate('FindStop', { region: DEMO_REGION.id })}
                />
            </Notice>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: {
        width: '100%',
        maxWidth: 560,
        alignSelf: 'center',
        paddingHorizontal: SPACE.lg,
        paddingBottom: SPACE.lg,
        gap: SPACE.xl,
    },
});
