/** A version 4 UUID. A page on plain http has random numbers, but no `crypto.randomUUID`. */
export function newId() {
    const digits = crypto.getRandomValues(new Uint8Array(36));

    return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (kind, index) =>
        (kind === 'x' ? digits[index] % 16 : 8 + (digits[index] % 4)).toString(16),
    );
}
