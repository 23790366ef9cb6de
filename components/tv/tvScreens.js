import TvScreen from './TvScreen';

export default [{ name: 'Board', path: '', component: TvScreen }];
