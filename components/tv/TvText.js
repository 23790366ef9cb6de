import { Text } from 'react-native';
import { useTheme } from 'react-native-paper';

import { FONT } from '../ui/theme';

/** `color` names one of the theme's. */
export default function TvText({ size, color = 'text', heavy = false, style, ...props }) {
    const { colors } = useTheme();
    const look = { fontSize: size, color: colors[color], fontFamily: heavy ? FONT.heavy : FONT.regular };

    return <Text style={[look, style]} {...props} />;
}
