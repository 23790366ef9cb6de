import { NavigationBar } from 'expo-navigation-bar';
import { Platform } from 'react-native';

const hideNavigationBar = hidden => Platform.OS === 'android' && NavigationBar.setHidden(hidden);

export const enterFullScreen = () => hideNavigationBar(true);

export const leaveFullScreen = () => hideNavigationBar(false);
