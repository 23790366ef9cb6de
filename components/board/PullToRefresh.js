import { RefreshControl, ScrollView } from 'react-native';
import { useTheme } from 'react-native-paper';

export default function PullToRefresh({ refreshing, onRefresh, ...props }) {
    const { accent } = useTheme().colors;
    const control = (
        <RefreshControl refreshing={refreshing} onRefresh={onRefresh} tintColor={accent} colors={[accent]} />
    );

    return <ScrollView refreshControl={control} {...props} />;
}
