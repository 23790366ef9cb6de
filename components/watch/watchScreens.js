import WatchBoardScreen from './WatchBoardScreen';
import WatchLinesScreen from './WatchLinesScreen';
import WatchNearbyScreen from './WatchNearbyScreen';
import WatchStopsScreen from './WatchStopsScreen';

export default [
    { name: 'Board', path: '', component: WatchBoardScreen },
    { name: 'SavedStops', path: 'stops', component: WatchStopsScreen },
    { name: 'FindStop', path: 'find', component: WatchNearbyScreen },
    { name: 'ChooseLines', path: 'lines', component: WatchLinesScreen },
];
