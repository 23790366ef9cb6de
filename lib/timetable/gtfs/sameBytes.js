/** Compares four bytes at a time, which matters most where there is no JIT. */
export function sameBytes(view, from, otherView, otherFrom, length) {
    if (length < 4) {
        for (let i = 0; i < length; i++)
            if (view.getUint8(from + i) !== otherView.getUint8(otherFrom + i)) return false;
        return true;
    }
    const last = length - 4;
    for (let i = 0; i < last; i += 4) if (view.getInt32(from + i) !== otherView.getInt32(otherFrom + i)) return false;
    return view.getInt32(from + last) === otherView.getInt32(otherFrom + last);
}
