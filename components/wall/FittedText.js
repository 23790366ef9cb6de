import { Text } from 'react-native';

import { LINE_HEIGHT } from '../../lib/text/fitText';
import { FONT, WALL_COLORS } from '../ui/theme';

/**
 * Draws the result of `fitText`, or nothing for null. The wall's text already fills the screen, so the user's text
 * size does not apply.
 */
export default function FittedText({ fit, color = WALL_COLORS.text, font = FONT.heavy, style, ...props }) {
    if (!fit) return null;
    const { text, fontSize, lines } = fit;

    return (
        <Text
            allowFontScaling={false}
            numberOfLines={lines}
            textBreakStrategy="simple"
            style={[{ color, fontFamily: font, fontSize, lineHeight: fontSize * LINE_HEIGHT }, style]}
            {...props}
        >
            {text}
        </Text>
    );
}
