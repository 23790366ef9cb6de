import { useRegions } from '../../lib/state/regions';
import { matchingRegions } from '../../lib/stops/regionList';
import { t } from '../../lib/text';
import ListRow from '../ui/ListRow';
import ListHeading from '../ui/ListHeading';
import ResultList from './ResultList';

/**
 * The regions that match the query. Text that names no region is taken for a stop's: every region is offered, and
 * `onPick(region, query)` hands the text back to search there.
 */
export default function RegionPicker({ query, note, currentId, onPick, onCancel }) {
    const regions = useRegions(state => state.regions);
    const matches = matchingRegions(regions, query);
    const stopQuery = matches.length > 0 ? '' : query;
    const title = stopQuery ? t('find.chooseRegionFor', { query: stopQuery.trim() }) : t('find.chooseRegion');

    return (
        <ResultList
            ListHeaderComponent={
                <>
                    {note}
                    <ListHeading title={title} onClose={onCancel} />
                </>
            }
            key={query}
            data={stopQuery ? matchingRegions(regions, '') : matches}
            keyExtractor={region => region.id}
            renderRow={region => (
                <ListRow
                    icon={region.demo ? 'flask-outline' : 'city-variant-outline'}
                    title={region.name}
                    detail={region.demo ? t('find.demoDetail') : region.agency}
                    selected={region.id === currentId}
                    aria-current={region.id === currentId}
                    onPress={() => onPick(region, stopQuery)}
                />
            )}
        />
    );
}
