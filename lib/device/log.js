/** The one place for a failure that the user is not told of. It goes to the console, and never leaves the device. */
export const logError = (where, error) => console.warn(`bus-board ${where}:`, error);

/** For a promise's `catch`. */
export const logged = where => error => void logError(where, error);
