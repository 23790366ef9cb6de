// One journey, from a first visit to a live board and a wall, in the engines that the browser tests do not use.
import { startLauncher } from '../launcher/server.js';
import { ENGINES, until } from '../tests/support/engines.js';
import { buildWeb } from './webBuild.js';

function press(words) {
    const shown = [...document.querySelectorAll('button, [role=checkbox]')].filter(each => each.offsetParent);
    const control = shown.find(each => new RegExp(words).test(each.ariaLabel ?? each.textContent));
    control?.click();
    return Boolean(control) && control.ariaDisabled !== 'true';
}

function type(text) {
    const field = document.querySelector('[role=searchbox]');
    if (!field) return false;
    Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value').set.call(field, text);
    return field.dispatchEvent(new Event('input', { bubbles: true }));
}

function showsLiveRow(within) {
    const row = [...document.querySelectorAll(`${within} [data-testid=line-row]`)].find(each => each.offsetParent);
    const figure = row?.querySelector('[data-testid=next-time]')?.getBoundingClientRect();
    return Boolean(figure) && row.textContent.includes('LIVE') && figure.height > 40 && figure.bottom <= innerHeight;
}

const JOURNEY = [
    [press, 'Try the demo town'],
    [type, '4021'],
    [press, 'Market Square.*4021'],
    [press, 'Set up this stop'],
    [press, '^(Line )?7'],
    [press, '^Save$'],
    [showsLiveRow, 'body'],
    [press, '^Wall mode$'],
    [press, 'Start wall mode'],
    [showsLiveRow, '[data-testid=wall-content]'],
];

buildWeb();
for (const name of ['WebKit', 'Firefox']) {
    const shift = Date.parse('2026-03-10T08:00:00Z') - Date.now();
    const launcher = await startLauncher({ now: () => Date.now() + shift });
    const browser = await ENGINES[name]();
    try {
        await browser.goto(launcher.url);
        await browser.evaluate(
            by =>
                void (Date.now = (
                    now => () =>
                        now() + by
                )(Date.now)),
            shift,
        );
        for (const [step, words] of JOURNEY) await until(() => browser.evaluate(step, words), `${words} in ${name}`);
        console.log(`ok ${name}`);
    } finally {
        await browser.close();
        await launcher.close();
    }
}
