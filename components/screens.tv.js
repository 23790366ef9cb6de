// Keeps the other devices' screens, and the libraries that only they use, out of the TV's bundle.
export { default as screens } from './tv/tvScreens';
