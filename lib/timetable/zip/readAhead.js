const BLOCK = 1 << 20;
const AHEAD = 6;

/** A source for a zip whose every read is a slow round trip. It reads in large blocks, and several ahead. */
export function readingAhead({ size, read }) {
    const blocks = new Map();

    function block(index) {
        if (!blocks.has(index)) blocks.set(index, read(index * BLOCK, Math.min(BLOCK, size - index * BLOCK)));
        return blocks.get(index);
    }

    async function readRange(offset, length) {
        const first = Math.floor(offset / BLOCK);
        const last = Math.floor((offset + length - 1) / BLOCK);
        const needed = Array.from({ length: last - first + 1 }, (_, i) => block(first + i));
        for (const index of [...blocks.keys()]) if (index < first || index > last + AHEAD) blocks.delete(index);
        // If one of these fails, the read that needs it says so.
        for (let next = last + 1; next <= last + AHEAD && next * BLOCK < size; next++) block(next).catch(() => {});

        const bytes = new Uint8Array(length);
        (await Promise.all(needed)).forEach((part, i) => {
            const from = (first + i) * BLOCK - offset;
            bytes.set(part.subarray(Math.max(0, -from), length - from), Math.max(0, from));
        });
        return bytes;
    }

    return { size, read: readRange };
}
