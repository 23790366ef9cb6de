/** A program's side of `runProgram`: what it was given, and the way to answer. It runs in Hermes or in Node. */

export const { input } = globalThis.GIVEN;

export function fileBytes(name) {
    const text = globalThis.GIVEN.files[name];
    const bytes = new Uint8Array(text.length);
    for (let i = 0; i < bytes.length; i++) bytes[i] = text.charCodeAt(i);
    return bytes;
}

const escaped = character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

export async function answer(work) {
    let outcome;
    try {
        outcome = { result: await work() };
    } catch (error) {
        outcome = { crash: String(error.stack ?? error) };
    }
    (globalThis.print ?? console.log)(JSON.stringify(outcome).replace(/[^ -~]/g, escaped));
}
