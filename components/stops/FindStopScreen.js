import { StyleSheet, View } from 'react-native';

import { MAX_QUERY_LENGTH } from '../../lib/stops/search';
import { t } from '../../lib/text';
import TimetableGate from '../board/TimetableGate';
import PillButton from '../ui/PillButton';
import ScreenFrame from '../ui/ScreenFrame';
import { SPACE } from '../ui/theme';
import useScreenSize from '../ui/useScreenSize';
import ButtonRow from '../ui/ButtonRow';
import TextField from '../ui/TextField';
import LocationNote from './LocationNote';
import RegionPicker from './RegionPicker';
import StopFinder from './StopFinder';
import useFinder from './useFinder';

const OTHER_VIEW = {
    list: { view: 'map', icon: 'map-outline' },
    map: { view: 'list', icon: 'format-list-bulleted' },
};

export default function FindStopScreen({ route }) {
    const { twoPanes } = useScreenSize();
    const finder = useFinder(route.params?.region, { mapFitsKeyboard: twoPanes });
    const { region, choosingRegion, text, view } = finder;
    const other = OTHER_VIEW[view];
    const note = finder.explainsLocation ? <LocationNote /> : null;

    return (
        <ScreenFrame
            title={t('find.title')}
            subtitle={region?.name}
            scroll={false}
            wide={twoPanes && view === 'map' && !choosingRegion}
        >
            <View style={styles.controls}>
                <TextField
                    role="searchbox"
                    icon="magnify"
                    label={t('find.search')}
                    placeholder={t(choosingRegion ? 'find.regionHint' : 'find.searchHint')}
                    value={text}
                    onChangeText={finder.type}
                    maxLength={MAX_QUERY_LENGTH}
                    autoCapitalize="none"
                    autoCorrect={false}
                    enterKeyHint="search"
                    style={styles.field}
                />
                {!choosingRegion && (
                    <ButtonRow style={styles.buttons}>
                        <PillButton
                            tone="outline"
                            icon={other.icon}
                            label={t(`find.${other.view}`)}
                            onPress={() => finder.setView(other.view)}
                        />
                        <PillButton
                            tone="outline"
                            label={t('find.changeRegion')}
                            onPress={() => finder.showRegions(true)}
                        />
                    </ButtonRow>
                )}
            </View>
            {choosingRegion ? (
                <RegionPicker
                    query={text}
                    note={note}
                    currentId={region?.id}
                    onPick={finder.openRegion}
                    onCancel={region && (() => finder.showRegions(false))}
                />
            ) : (
                <TimetableGate regionId={region.id}>
                    {timetable => (
                        <StopFinder
                            timetable={timetable}
                            region={region}
                            query={finder.query}
                            focus={finder.focus}
                            note={note}
                            showMap={view === 'map'}
                            onFocus={finder.focusOn}
                        />
                    )}
                </TimetableGate>
            )}
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    // The buttons sit beside the field where there is room, and under it elsewhere.
    controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
    field: { flexGrow: 8, flexBasis: 280 },
    buttons: { flexGrow: 1, maxWidth: '100%' },
});
