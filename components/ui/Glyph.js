import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export const ICON_FONT = MaterialCommunityIcons.font;

/** A Material Community icon. It is decoration: whatever holds it carries the label. */
export default function Glyph({ name, color, size = 24 }) {
    return <MaterialCommunityIcons name={name} color={color} size={size} allowFontScaling={false} aria-hidden />;
}
