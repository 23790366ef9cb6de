import { t } from '../lib/text';
import { shorten } from '../lib/wall/address';
import Notice from './ui/Notice';
import PillButton from './ui/PillButton';
import ScreenFrame from './ui/ScreenFrame';

export default function NotFoundScreen({ navigation, route: { path = '', params } }) {
    return (
        <ScreenFrame title={t('appName')}>
            <Notice
                icon="map-marker-question"
                title={t('notFound.title')}
                message={t('notFound.detail', { path: shorten(path.split('?')[0]) })}
            >
                {params?.stop && (
                    <PillButton
                        tone="strong"
                        label={t('notFound.openWall')}
                        onPress={() => navigation.replace('Wall', params)}
                    />
                )}
                <PillButton label={t('crash.back')} onPress={() => navigation.popTo('Board')} />
            </Notice>
        </ScreenFrame>
    );
}
