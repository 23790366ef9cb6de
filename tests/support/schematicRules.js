const ROUNDING = 1e-6;

const endsAt = (points, row) => [points[0], points.at(-1)].some(({ y }) => Math.abs(y - row.y) < ROUNDING);

/** Whether one order of the stops suits every branch. */
function agree(branches) {
    let rests = branches.map(branch => branch.stopKeys);
    const isFree = key => rests.every(rest => !rest.includes(key, 1));

    for (let next; (next = rests.map(rest => rest[0]).find(key => key !== undefined && isFree(key))) !== undefined;) {
        rests = rests.map(rest => (rest[0] === next ? rest.slice(1) : rest));
    }
    return rests.every(rest => rest.length === 0);
}

/** What every schematic must satisfy. Returns a sentence for each rule that this one breaks. */
export function schematicFaults(branches, { rows, tracks, courses, home }) {
    const faults = [];
    const check = (holds, fault) => holds || faults.push(fault);

    rows.slice(1).forEach((row, above) => {
        const gap = row.y - row.height / 2 - (rows[above].y + rows[above].height / 2);
        check(gap > -ROUNDING, `label ${row.number} overlaps the one above`);
    });

    for (const branch of branches) {
        const own = courses.get(branch).map(number => rows[number]);
        const steps = own.slice(1).map((row, before) => Math.sign(row.y - own[before].y));
        const joins = (from, to) =>
            tracks.some(
                ({ lineId, points }) => lineId === branch.lineId && [from, to].every(row => endsAt(points, row)),
            );

        check(String(own.map(row => row.stopKey)) === String(branch.stopKeys), `${branch.lineId} has the wrong stops`);
        check(
            steps.every(step => step !== 0 && step === steps[0]),
            `${branch.lineId} is out of order`,
        );
        check(
            own.slice(1).every((row, before) => joins(own[before], row)),
            `${branch.lineId} has a gap`,
        );
        check(
            own.every(row => row.lineIds.includes(branch.lineId)),
            `${branch.lineId} is missing from a row`,
        );
    }

    // A track that passes a row by must stay left of that row's dot, and so of its label.
    for (const { points, lineId } of tracks) {
        const passed = rows.filter(row => row.y > points[0].y + ROUNDING && row.y < points.at(-1).y - ROUNDING);
        const beside = points.filter(({ y }) => y >= passed[0]?.y && y <= passed.at(-1).y);
        check(
            beside.every(({ x }) => x < -20),
            `${lineId} runs through a stop that it misses`,
        );
    }

    check(
        new Set(rows.map(row => row.stopKey)).size === rows.length || !agree(branches),
        'a stop has two rows, though the lines agree',
    );
    check(home?.home, 'the user’s stop has no row');
    return faults;
}
