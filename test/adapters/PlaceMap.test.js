import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { isMapAvailable, PlaceMap } from '../../src/adapters/PlaceMap';

const mockMap = { animateCamera: jest.fn(), animateToRegion: jest.fn() };

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockMap);
    return <View testID="map" {...props} />;
  }
  return { __esModule: true, default: MapView, Marker: View };
});

const PROPS = { isInteractive: true, center: { lat: 37.6, lng: 126.9 }, spanDegrees: 0.008 };

test.each([true, false])('only Android depends on the Maps key (present: %s)', (hasKey) => {
  Constants.expoConfig.extra.hasGoogleMapsApiKey = hasKey;

  expect(isMapAvailable()).toBe(Platform.OS === 'ios' || hasKey);
});

test.each(['press', 'poiClick'])('a %s reports its position', (eventName) => {
  const onPress = jest.fn();
  render(<PlaceMap {...PROPS} onPress={onPress} />);

  const coordinate = { latitude: 37.61, longitude: 126.93 };
  fireEvent(screen.getByTestId('map'), eventName, { nativeEvent: { coordinate } });

  expect(onPress).toHaveBeenCalledWith({ lat: 37.61, lng: 126.93 });
});

test('a new center moves the camera and keeps the zoom', () => {
  render(<PlaceMap {...PROPS} />);
  jest.clearAllMocks();

  screen.rerender(<PlaceMap {...PROPS} center={{ lat: 37.5, lng: 127 }} />);

  expect(mockMap.animateCamera).toHaveBeenCalledWith({
    center: { latitude: 37.5, longitude: 127 },
  });
  expect(mockMap.animateToRegion).not.toHaveBeenCalled();
});
