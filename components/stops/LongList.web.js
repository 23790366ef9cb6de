// FlashList reuses rows without moving them in the page, so once it has scrolled, Tab and screen readers take them in
// the wrong order and miss some.
export { FlatList as default } from 'react-native';
