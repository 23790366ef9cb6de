// Gestures need no root in a browser, and loading their library here would hold up the first screen.
export { View as default } from 'react-native';
