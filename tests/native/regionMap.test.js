import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { PaperProvider } from 'react-native-paper';
import { Path } from 'react-native-svg';

import RegionMap from '../../components/map/RegionMap';
import { THEMES } from '../../components/ui/theme';
import { demoFeed } from '../../lib/demo/feeds';
import { openZip } from '../support/openZip.js';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
    const { useImperativeHandle } = require('react');
    const { Platform, View } = require('react-native');
    if (Platform.OS !== 'ios') throw new Error('react-native-maps was imported off iOS');

    function MapView({ ref, ...props }) {
        useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
        return <View {...props} />;
    }
    return {
        __esModule: true,
        default: MapView,
        LocalTile: 'LocalTile',
        Marker: View,
        Polygon: 'Polygon',
        Polyline: 'Polyline',
    };
});
jest.mock('expo-asset', () => ({
    ...jest.requireActual('expo-asset'),
    useAssets: () => [[{ localUri: 'file:///Bus%20Board.app/tile.png' }]],
}));
jest.mock('../../lib/device/basemapFile', () => ({
    readAsset: async () => new Uint8Array(require('node:fs').readFileSync('assets/basemap/demo.zip')),
}));

const { colors } = THEMES.light;
const timetable = openZip(demoFeed('static', Date.UTC(2026, 2, 10)));
const market = timetable.stop('market-square-east');
const around = ({ lat, lon }) => ({ lat, lon, metres: 600 });

async function openMap() {
    const handlers = { onStopPress: jest.fn(), onMoved: jest.fn() };
    const mapAt = camera => (
        <PaperProvider theme={THEMES.light}>
            <RegionMap timetable={timetable} stops={timetable.stops} camera={camera} {...handlers} />
        </PaperProvider>
    );

    render(mapAt(around(market)));
    const frame = screen.UNSAFE_root.find(node => node.props.onLayout && typeof node.type === 'string');
    await act(async () => fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 320, height: 480 } } }));
    await screen.findByText('Wrenhaven', { includeHiddenElements: true });

    return { ...handlers, moveTo: camera => screen.rerender(mapAt(camera)) };
}

if (Platform.OS === 'ios') {
    const propsOf = type => screen.UNSAFE_getAllByType(type).map(node => node.props);

    test('the layers lie over a local tile that replaces Apple’s map', async () => {
        await openMap();

        expect(propsOf('LocalTile')).toEqual([{ pathTemplate: '/Bus Board.app/tile.png', tileSize: 256 }]);
        expect(propsOf('Polygon').map(polygon => polygon.fillColor)).toEqual([colors.land, colors.water]);
        expect(propsOf('Polyline').length).toBeGreaterThan(3);
        expect(screen.getByRole('button', { name: 'Market Square' }).props.coordinate.latitude).toBeCloseTo(35, 3);
    });

    test('only the streets near the view are mounted', async () => {
        await openMap();
        const map = screen.getByTestId('map');
        const mountedAt = delta => {
            fireEvent(map, 'regionChangeComplete', {
                latitude: market.lat,
                longitude: market.lon,
                longitudeDelta: delta,
            });
            return propsOf('Polyline').length;
        };

        expect(mountedAt(0.1)).toBeGreaterThan(2 * mountedAt(0.001));
    });

    test('a tap beside a stop opens it', async () => {
        const { onStopPress } = await openMap();
        const coordinate = { latitude: market.lat - 0.0003, longitude: market.lon };

        fireEvent.press(screen.getByTestId('map'), { nativeEvent: { coordinate } });

        expect(onStopPress.mock.calls).toEqual([[market]]);
    });

    test('the map follows its camera, and reports only the user’s moves', async () => {
        const { moveTo, onMoved } = await openMap();
        const map = screen.getByTestId('map');

        moveTo({ lat: 35.01, lon: -39.99, metres: 900 });
        const [region] = mockAnimateToRegion.mock.lastCall;
        fireEvent(map, 'regionChangeComplete', region);
        expect(onMoved).not.toHaveBeenCalled();

        fireEvent(map, 'touchStart');
        fireEvent(map, 'regionChangeComplete', region);
        expect(onMoved.mock.calls).toMatchObject([
            [{ lat: expect.closeTo(35.01), lon: expect.closeTo(-39.99), metres: expect.closeTo(900) }],
        ]);
    });
} else {
    test('water and streets are drawn in SVG', async () => {
        await openMap();
        const drawn = screen.UNSAFE_getAllByType(Path).filter(path => path.props.d);

        expect(drawn.map(({ props }) => props.stroke ?? props.fill)).toEqual([colors.water, colors.street]);
    });

    test('a tap beside a stop opens it', async () => {
        const { onStopPress } = await openMap();

        fireGestureHandler(getByGestureTestId('tap'), [{ state: State.END, x: 165, y: 255 }]);

        expect(onStopPress.mock.calls).toEqual([[market]]);
    });

    test('a drag reports where the map came to rest', async () => {
        const { onMoved } = await openMap();

        act(() =>
            fireGestureHandler(getByGestureTestId('drag'), [
                { translationY: 0 },
                { translationY: 0 },
                { translationY: 160 },
                { translationY: 160, velocityX: 0, velocityY: 0 },
            ]),
        );

        expect(onMoved.mock.lastCall[0].lat).toBeCloseTo(market.lat + 600 / 111320, 4);
    });
}
