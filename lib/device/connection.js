import NetInfo from '@react-native-community/netinfo';

// NetInfo's own test of the internet would call a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back with whether the device says that it has a network: now, and on each change. */
export function onConnection(listener) {
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
