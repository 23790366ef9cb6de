// Code generation registers every linked library's views, so one that has no tvOS build must be left out here.
const appleUnlessTv = process.env.EXPO_TV === '1' ? { ios: null } : {};

export default {
    dependencies: {
        '@react-native-community/datetimepicker': { platforms: appleUnlessTv },
        '@react-native-community/slider': { platforms: appleUnlessTv },
        // On Android it needs a Google key.
        'react-native-maps': { platforms: { android: null, ...appleUnlessTv } },
    },
};
