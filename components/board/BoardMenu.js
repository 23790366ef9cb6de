import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { t } from '../../lib/text';
import ListRow from '../ui/ListRow';
import RoundButton from '../ui/RoundButton';
import Sheet from '../ui/Sheet';

/** `actions`, each `{ icon, title, run }`, come before the screens that the menu always offers. */
export default function BoardMenu({ actions = [] }) {
    const { navigate } = useNavigation();
    const [open, setOpen] = useState(false);
    const entries = [
        ...actions,
        { icon: 'format-list-bulleted', title: t('board.savedStops'), run: () => navigate('SavedStops') },
        { icon: 'cog-outline', title: t('settings.title'), run: () => navigate('Settings') },
        { icon: 'information-outline', title: t('about.title'), run: () => navigate('About') },
    ];

    function choose(run) {
        setOpen(false);
        run();
    }

    return (
        <>
            <RoundButton icon="menu" label={t('board.menu')} onPress={() => setOpen(true)} />
            {open && (
                <Sheet title={t('board.menu')} onDismiss={() => setOpen(false)}>
                    {entries.map(({ icon, title, run }) => (
                        <ListRow key={icon} icon={icon} title={title} onPress={() => choose(run)} />
                    ))}
                </Sheet>
            )}
        </>
    );
}
