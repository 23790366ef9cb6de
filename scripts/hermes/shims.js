/**
 * Makes a bare Hermes like a phone's. The Hermes on npm is older than the one that the app ships with, and gets only
 * what that one has built in. TextDecoder and the async iterator symbol come from Expo, and AbortController from
 * React Native's choice of package, as on a phone. That package calls React Native's `console.assert`.
 */
import { AbortController } from 'abort-controller/dist/abort-controller.js';
import { TextDecoder } from 'expo/src/winter/TextDecoder.ts';

const utf8Of = text => unescape(encodeURIComponent(String(text).replace(/\p{Surrogate}/gu, '\ufffd')));

class TextEncoder {
    encode(text) {
        const bytes = new Uint8Array(utf8Of(text).length);
        this.encodeInto(text, bytes);
        return bytes;
    }

    encodeInto(text, bytes) {
        const utf8 = utf8Of(text);
        for (let i = 0; i < utf8.length; i++) bytes[i] = utf8.charCodeAt(i);
        return { read: text.length, written: utf8.length };
    }
}

function at(index) {
    return this[index < 0 ? this.length + index : index];
}

for (const prototype of [Array.prototype, String.prototype, Object.getPrototypeOf(Int8Array.prototype)]) {
    if (!prototype.at) Object.defineProperty(prototype, 'at', { value: at, writable: true, configurable: true });
}
Promise.allSettled ??= promises =>
    Promise.all(
        promises.map(each =>
            Promise.resolve(each).then(
                value => ({ status: 'fulfilled', value }),
                reason => ({ status: 'rejected', reason }),
            ),
        ),
    );
globalThis.TextEncoder ??= TextEncoder;
globalThis.AbortController = AbortController;
globalThis.console = { assert: (holds, ...words) => holds || globalThis.print(...words) };
globalThis.TextDecoder = TextDecoder;
Symbol.asyncIterator ??= Symbol.for('Symbol.asyncIterator');
