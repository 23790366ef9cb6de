import { useTheme } from 'react-native-paper';

import Glyph from '../ui/Glyph';
import ListRow from '../ui/ListRow';

const ICONS = {
    button: () => 'chevron-right',
    checkbox: checked => (checked ? 'checkbox-marked' : 'checkbox-blank-outline'),
    radio: checked => (checked ? 'radiobox-marked' : 'radiobox-blank'),
};

/** A row around any content, which acts as a button, a checkbox or a radio button. */
export default function OptionRow({ role = 'button', checked, ...props }) {
    const { colors } = useTheme();
    const mark = <Glyph name={ICONS[role](checked)} color={checked ? colors.accent : colors.mutedText} />;

    return <ListRow role={role} aria-checked={checked} selected={checked} trailing={mark} {...props} />;
}
