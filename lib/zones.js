/**
 * Every zone's offsets from UTC, by rules that ship with the app: a device's own may be years old.
 * A zone's rules are numbers in base 36: its first offset, then for each change the minutes since the change before
 * (or since 1970) and the new offset.
 */
import rules from '../data/zoneRules.js';

const MINUTE = 60_000;
const FIXED_OFFSET = /^([+-])(\d\d):(\d\d)$/;
const zones = new Map();

function readZone(name) {
    const [, sign, hours, minutes] = FIXED_OFFSET.exec(name) ?? [];
    if (sign) return { changes: [], offsets: [(sign === '-' ? -1 : 1) * (hours * 60 + Number(minutes)) * MINUTE] };

    const wanted = String(name).toLowerCase();
    const found = rules.zones.find(([names]) => names.split(' ').includes(wanted));
    if (!found) return null;

    const numbers = found[1].split(' ').map(digits => parseInt(digits, 36) * MINUTE);
    let at = 0;
    return {
        changes: numbers.filter((_, i) => i % 2 === 1).map(gap => (at += gap)),
        offsets: numbers.filter((_, i) => i % 2 === 0),
    };
}

function zoneNamed(name) {
    const zone = zones.get(name) ?? readZone(name);
    if (zone) zones.set(name, zone);
    return zone;
}

/** True of an IANA name such as America/Halifax, and of a fixed offset such as -04:00. */
export const isTimeZone = name => zoneNamed(name) !== null;

/** The milliseconds by which a zone's clocks are ahead of UTC at an instant. */
export function offsetAt(instant, name) {
    const { changes, offsets } = zoneNamed(name);
    let passed = 0;
    while (changes[passed] <= instant) passed++;
    return offsets[passed];
}
