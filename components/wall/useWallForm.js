import { useState } from 'react';

import { changeWallSettings, useWall } from '../../lib/state/wall';
import { isValidSetting } from '../../lib/wall/settings';

/** The settings as the user has them. A valid change is stored at once; an impossible one stays only in the form. */
export default function useWallForm() {
    const stored = useWall(wall => wall.settings);
    const [impossible, setImpossible] = useState({});

    function change(name, value) {
        const valid = isValidSetting(name, value);
        if (valid) changeWallSettings({ [name]: value });
        setImpossible(({ [name]: _, ...others }) => (valid ? others : { ...others, [name]: value }));
    }

    return {
        values: { ...stored, ...impossible },
        isSound: Object.keys(impossible).length === 0,
        isValid: name => !(name in impossible),
        change,
    };
}
