import { Platform } from 'react-native';

// tvOS builds take this file too, and react-native-maps throws there as soon as it loads.
export default Platform.isTV ? require('./SvgMap').default : require('./AppleMap').default;
