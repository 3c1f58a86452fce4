import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { NativeMap } from './NativeMap';

const mockAnimateToRegion = jest.fn();
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: function MapView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
      return <View testID="map" {...props} />;
    },
    Marker: View,
    Polyline: View,
    PROVIDER_GOOGLE: 'google',
  };
});

const bounds = { north: 62, south: 60, east: 32, west: 30 };
const marker = { id: 'camp', point: { lat: 61, lng: 31 }, label: 'Camp', content: <Text>1</Text> };

function createMap(props = {}) {
  return <NativeMap label="Map" bounds={bounds} isInteractive {...props} />;
}

beforeEach(() => {
  mockAnimateToRegion.mockClear();
});

test('bounds across the antimeridian give a valid centre longitude', () => {
  render(createMap({ bounds: { ...bounds, west: 179, east: 183 } }));
  expect(screen.getByTestId('map').props.initialRegion.longitude).toBe(-179);
});

test('bounds that change while the map loads are applied when it is ready', () => {
  render(createMap());
  screen.rerender(createMap({ bounds: { ...bounds, north: 52, south: 50 } }));
  fireEvent(screen.getByTestId('map'), 'mapReady');
  expect(mockAnimateToRegion.mock.calls).toEqual([[expect.objectContaining({ latitude: 51 })]]);
});

test('equal bounds in a new object leave the camera where the user moved it', () => {
  render(createMap());
  fireEvent(screen.getByTestId('map'), 'mapReady');
  screen.rerender(createMap({ bounds: { ...bounds } }));
  expect(mockAnimateToRegion).toHaveBeenCalledTimes(1);
});

test.each(['press', 'poiClick'])('a %s event reports its point', eventName => {
  const onPressPoint = jest.fn();
  render(createMap({ onPressPoint }));
  const nativeEvent = { coordinate: { latitude: 61.5, longitude: 30.5 } };
  fireEvent(screen.getByTestId('map'), eventName, { nativeEvent });
  expect(onPressPoint).toHaveBeenCalledWith({ lat: 61.5, lng: 30.5 });
});

test("the reported zoom follows the map's own width", () => {
  const onViewportChange = jest.fn();
  render(createMap({ onViewportChange }));
  fireEvent(screen.getByLabelText('Map'), 'layout', { nativeEvent: { layout: { width: 256 } } });
  const region = { latitude: 60, longitude: 30, latitudeDelta: 10, longitudeDelta: 45 };
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', region);
  expect(onViewportChange).toHaveBeenCalledWith({
    bounds: { north: 65, south: 55, east: 52.5, west: 7.5 },
    zoom: 3,
  });
});

test('a marker press calls its handler', () => {
  const onPress = jest.fn();
  render(createMap({ markers: [{ ...marker, onPress }] }));
  fireEvent.press(screen.getByLabelText('Camp'));
  expect(onPress).toHaveBeenCalledWith();
});

test('a marker refreshes its bitmap only until its content is drawn', () => {
  render(createMap({ markers: [marker] }));
  expect(screen.getByLabelText('Camp')).toHaveProp('tracksViewChanges', true);
  act(() => jest.runOnlyPendingTimers());
  expect(screen.getByLabelText('Camp')).toHaveProp('tracksViewChanges', false);
});

test('a preview lets touches through', () => {
  render(createMap({ isInteractive: false, markers: [marker] }));
  expect(screen.getByLabelText('Map')).toHaveProp('pointerEvents', 'none');
});
