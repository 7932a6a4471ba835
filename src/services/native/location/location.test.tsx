import {fireEvent, render, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {check, request} from 'react-native-permissions';
import {nativeLocation} from '.';

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-maps', () => {
  const {Component} = require('react');
  const {View: MockView} = require('react-native');
  class MockMap extends Component {
    animateToRegion() {}
    render() {
      return <MockView {...this.props} />;
    }
  }
  return {__esModule: true, default: MockMap, Marker: MockView};
});

const {MapView, getPermission, requestPosition} = nativeLocation;
const REGION = {lat: 0, lng: 180, spanKm: 222};

test.each([
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['limited', 'granted'],
])('the system status %s is reported as %s', async (status, expected) => {
  jest.mocked(check).mockResolvedValue(status);

  expect(await getPermission()).toBe(expected);
});

test('a refused request does not read the position', async () => {
  jest.mocked(request).mockResolvedValue('denied');

  expect(await requestPosition()).toBe('denied');
  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
});

test('a granted request returns the coordinates', async () => {
  jest.mocked(request).mockResolvedValue('granted');
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementation(onSuccess =>
      onSuccess({coords: {latitude: 1, longitude: 2}}),
    );

  expect(await requestPosition()).toEqual({lat: 1, lng: 2});
});

test('a timeout is reported as unavailable', async () => {
  jest.mocked(request).mockResolvedValue('granted');
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementation((_, onError) => onError({code: 3}));

  expect(await requestPosition()).toBe('unavailable');
});

test('the map reports its bounds once it is ready', () => {
  const onViewportChange = jest.fn();
  render(<MapView label="Map" region={REGION} {...{onViewportChange}} />);

  fireEvent(screen.getByLabelText('Map'), 'mapReady');

  expect(onViewportChange).toHaveBeenCalledWith({
    center: {lat: 0, lng: 180},
    bounds: {west: 179, south: -1, east: -179, north: 1},
  });
});

test('pressing a marker calls its handler', () => {
  const onPress = jest.fn();
  const marker = {id: 'a', lat: 0, lng: 0, label: 'Pin', anchor: 'bottom'};
  const markers = [{...marker, content: <View />, onPress}];
  render(<MapView label="Map" region={REGION} markers={markers} />);

  fireEvent.press(screen.getByLabelText('Pin'));

  expect(onPress).toHaveBeenCalled();
});
