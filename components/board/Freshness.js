import { useEffect, useReducer } from 'react';

import { describeSpan } from '../../lib/board/banner';
import { boardNow } from '../../lib/state/feeds';
import { codeLabel } from '../../lib/stops/describeStop';
import { detailLine, t } from '../../lib/text';
import { emWidth } from '../../lib/text/fitText';
import { MINUTE, SECOND } from '../../lib/time';
import { useTitleWidth } from '../ui/ScreenHeader';

const TICK = 5 * SECOND;
// The subtitle's size, less what its weight saves on `emWidth`.
const PIXELS_PER_EM = 13;

function describeAge({ status, dataAt, banner }, now) {
    if (status === 'loading') return t('board.updating');
    // A banner about live data gives its age.
    if (dataAt === null || (banner && status !== 'fresh')) return null;

    const age = Math.max(0, now - dataAt);
    return age < MINUTE
        ? t('board.updatedSeconds', { count: Math.floor(age / SECOND) })
        : t('board.updated', { span: describeSpan(age) });
}

/** "Stop 4021 · updated 5 s ago". It ticks on its own, so that the rows do not render for it. */
export default function Freshness({ board, active }) {
    const [, tick] = useReducer(count => count + 1, 0);
    const width = useTitleWidth();

    useEffect(() => {
        const timer = active && setInterval(tick, TICK);
        return () => clearInterval(timer);
    }, [active]);

    const about = detailLine(board.demo && t('common.demo'), codeLabel({ code: board.stopCode }));
    // Decided by a long wording, so that the rows do not jump as the age changes.
    const oneLine = emWidth(detailLine(about, t('board.updatedSeconds', { count: 55 }))) * PIXELS_PER_EM <= width;
    return [about, describeAge(board, boardNow())].filter(Boolean).join(oneLine ? ' · ' : '\n');
}
