/** Phones and tablets have no wheel or arrow keys to listen to. */
export default function useDesktopInput() {}
