/** The device's clock and timers, in the form that lib/feeds takes. */
export const deviceClock = {
    now: () => Date.now(),
    uptime: () => performance.now(),
    after(ms, action) {
        const timer = setTimeout(action, ms);
        return () => clearTimeout(timer);
    },
};
