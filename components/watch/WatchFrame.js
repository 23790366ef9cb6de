import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { t } from '../../lib/text';
import RoundButton from '../ui/RoundButton';
import { FONT, SPACE } from '../ui/theme';
import useScreenSize from '../ui/useScreenSize';

// Shares of the face's width. On a round face the title starts below the curve, and the last control scrolls clear of it.
const ROUND = { side: 0.07, top: 0.1, bottom: 0.2, title: 0.58 };
const SQUARE = { side: 0.03, top: 0.04, bottom: 0.04, title: 0.94 };

/** A watch's screen: one scrolling column under a title. */
export default function WatchFrame({ title, back = true, children }) {
    const navigation = useNavigation();
    const { width, round } = useScreenSize();
    const { side, top, bottom, title: titleShare } = round ? ROUND : SQUARE;
    const margins = { paddingHorizontal: side * width, paddingTop: top * width, paddingBottom: bottom * width };

    return (
        <ScrollView role="main" showsVerticalScrollIndicator={false} contentContainerStyle={[styles.column, margins]}>
            <Text
                variant="labelMedium"
                role="heading"
                aria-level={1}
                numberOfLines={2}
                style={[styles.title, { width: titleShare * width }]}
            >
                {title}
            </Text>
            {children}
            {back && (
                <RoundButton
                    icon="arrow-left"
                    label={t('common.back')}
                    onPress={navigation.goBack}
                    style={styles.back}
                />
            )}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    column: { gap: SPACE.xs },
    title: { alignSelf: 'center', textAlign: 'center', fontFamily: FONT.heavy },
    back: { alignSelf: 'center' },
});
