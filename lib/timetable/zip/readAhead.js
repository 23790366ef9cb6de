const BLOCK = 1 << 20;
const MOST_AHEAD = 6;
const KEPT = MOST_AHEAD + 4;
// Each such stretch that is read without a jump earns another block ahead.
const STRETCH = BLOCK / 4;

/**
 * A source for a zip whose every read is a slow round trip. It reads in large blocks, keeps the latest, and reads
 * ahead within a long file.
 */
export function readingAhead({ size, read }) {
    const blocks = new Map();
    let runStart = 0;
    let runEnd = 0;

    function block(index) {
        const bytes = blocks.get(index) ?? read(index * BLOCK, Math.min(BLOCK, size - index * BLOCK));
        blocks.delete(index);
        blocks.set(index, bytes);
        if (blocks.size > KEPT) blocks.delete(blocks.keys().next().value);
        return bytes;
    }

    async function readRange(offset, length) {
        if (offset !== runEnd) runStart = offset;
        runEnd = offset + length;

        const first = Math.floor(offset / BLOCK);
        const last = Math.floor((runEnd - 1) / BLOCK);
        const needed = Array.from({ length: last - first + 1 }, (_, i) => block(first + i));
        const ahead = Math.min(MOST_AHEAD, Math.floor((offset - runStart) / STRETCH));
        // If one of these fails, the read that needs it says so.
        for (let next = last + 1; next <= last + ahead && next * BLOCK < size; next++) block(next).catch(() => {});

        const bytes = new Uint8Array(length);
        (await Promise.all(needed)).forEach((part, i) => {
            const from = (first + i) * BLOCK - offset;
            bytes.set(part.subarray(Math.max(0, -from), length - from), Math.max(0, from));
        });
        return bytes;
    }

    return { size, read: readRange };
}
