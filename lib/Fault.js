import { t } from './text/index.js';

/**
 * A failure whose cause can be told to the user. `code` names its text under `fault` in the language files, and
 * `details` fills that text in. Both are plain data, so a fault can cross from a worker.
 */
export class Fault extends Error {
    constructor(code, details = {}) {
        super(t(`fault.${code}`, details));
        this.name = 'Fault';
        this.code = code;
        this.details = details;
    }

    static from(error) {
        return error instanceof Fault ? error : new Fault('unexpected', { cause: String(error?.message ?? error) });
    }
}
