import { useEffect, useState } from 'react';

/** State that goes back to null `ms` after it last changed, since nobody may be at a wall to undo it. */
export default function usePassingState(ms) {
    const [value, setValue] = useState(null);

    useEffect(() => {
        const timer = value && setTimeout(() => setValue(null), ms);
        return () => clearTimeout(timer);
    }, [value, ms]);

    return [value, setValue];
}
