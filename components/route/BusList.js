import { StyleSheet } from 'react-native';

import { captionOf } from '../../lib/route/buses';
import LineBadge from '../ui/LineBadge';
import ListRow from '../ui/ListRow';

/** The buses in stepping order, where a wide screen has room for them. */
export default function BusList({ timetable, lines, buses, focusKey, onPress }) {
    return buses.map(bus => {
        const { nextStop } = captionOf(timetable, bus, buses);

        return (
            <ListRow
                key={bus.key}
                title={bus.where}
                detail={nextStop}
                selected={bus.key === focusKey}
                trailing={<LineBadge line={lines.get(bus.lineId)} style={styles.badge} />}
                onPress={() => onPress(bus.key)}
            />
        );
    });
}

const styles = StyleSheet.create({
    badge: { maxWidth: '35%' },
});
