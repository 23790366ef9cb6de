import { wallToResume } from '../../lib/state/wall';

/** Reopens the wall board after a restart, unless a link asked for something in particular. */
export function resumeWall(navigation) {
    const address = wallToResume();
    const route = navigation.getCurrentRoute();
    const isPlainStart = route?.name === 'Board' && Object.keys(route.params ?? {}).length === 0;

    if (address && isPlainStart && navigation.getRootState().routeNames.includes('Wall')) {
        navigation.navigate('Wall', address);
    }
}
