import { useEffect, useState } from 'react';

import { describeSpan } from '../../lib/freshness/banner';
import { boardNow } from '../../lib/state/clock';
import { codeLabel } from '../../lib/stops/describeStop';
import { detailLine, t } from '../../lib/text';
import { MINUTE, SECOND } from '../../lib/time';
import useScreenSize from '../ui/useScreenSize';

const TICK = 5 * SECOND;
// On a narrower screen the age has a line of its own, so that the rows do not jump as its wording wraps.
const ONE_LINE_FROM = { real: 390, demo: 450 };

function describeAge({ status, lastSuccessAt, banner }, now) {
    if (status === 'loading') return t('board.updating');
    // A banner gives the data's true age, which a frozen feed's last reply would contradict.
    if (lastSuccessAt === null || (banner && status !== 'fresh')) return null;

    const age = Math.max(0, now - lastSuccessAt);
    return age < MINUTE
        ? t('board.updatedSeconds', { count: Math.floor(age / SECOND) })
        : t('board.updated', { span: describeSpan(age) });
}

/** "Stop 4021 · updated 5 s ago". It ticks on its own, so that the rows do not render for it. */
export default function Freshness({ board, active }) {
    const [now, setNow] = useState(boardNow);
    const { width, textScale } = useScreenSize();

    useEffect(() => {
        const timer = active && setInterval(() => setNow(boardNow()), TICK);
        return () => clearInterval(timer);
    }, [active]);

    const about = detailLine(board.demo && t('common.demo'), codeLabel({ code: board.stopCode }));
    const oneLine = width / textScale >= ONE_LINE_FROM[board.demo ? 'demo' : 'real'];
    return [about, describeAge(board, now)].filter(Boolean).join(oneLine ? ' · ' : '\n');
}
