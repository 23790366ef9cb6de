import { observeClock, TRUSTED_CLOCK } from '../../../lib/freshness/clockOffset.js';

/** The offset after each reply. A reply is `device server header`, and all are in seconds. */
function offsetsAfter(replies) {
    let clock = TRUSTED_CLOCK;
    return replies.split(', ').map(reply => {
        const [deviceAt, serverAt, headerAt = null] = reply.split(' ').map(seconds => seconds * 1000);
        clock = observeClock(clock, { deviceAt, serverAt, headerAt });
        return clock.offset / 1000;
    });
}

test.each([
    ['a slow clock is corrected by the second reply', '0 600 595, 30 630 625', [0, 600]],
    ['so is a fast one', '900 600 595, 930 630 625', [0, -300]],
    ['a minute out is tolerated', '0 60 60, 30 90 90', [0, 0]],
    ['61 s out is not', '0 61 61, 30 91 91', [0, 61]],
    ['a frozen header moves nothing', '0 600 600, 30 630 600', [0, 0]],
    ['a stuck HTTP date moves nothing', '0 600 590, 30 600 620', [0, 0]],
    ['a server that disagrees with its feed moves nothing', '0 600 0, 30 630 30', [0, 0]],
    ['a feed with no header time moves nothing', '0 600, 30 630', [0, 0]],
    ['the two replies must be in a row', '0 600 600, 30 630 30, 60 660 660', [0, 0, 0]],
    ['network delay does not move a correction', '0 600 600, 30 630 630, 68 660 660', [0, 600, 600]],
    ['a real drift does', '0 600 600, 30 630 630, 71 660 660', [0, 600, 589]],
    ['a correction outlasts a frozen feed', '0 600 600, 30 630 630, 330 930 630', [0, 600, 600]],
    ['a clock that is put right is trusted at once', '0 600 600, 30 630 630, 660 660 660', [0, 600, 0]],
])('%s', (_, replies, expected) => {
    expect(offsetsAfter(replies)).toEqual(expected);
});
