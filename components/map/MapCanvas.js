// react-native-maps has no web version, and on Android it needs a Google key.
export { default } from './SvgMap';
