import {Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {check, PERMISSIONS, request} from 'react-native-permissions';
import {POSITION_OPTIONS} from '../../../utils/geo';
import type {LocationServices} from '../../location';
import {NativeMap} from './NativeMap';

const PERMISSION =
  Platform.OS === 'ios'
    ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
    : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION;

// In react-native-permissions, `denied` means that the app may still ask.
const PERMISSION_STATES = {
  granted: 'granted',
  limited: 'granted',
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'denied',
} as const;

export const nativeLocation: LocationServices = {
  MapView: NativeMap,
  getPermission: async () => PERMISSION_STATES[await check(PERMISSION)],
  requestPosition: async () => {
    if (PERMISSION_STATES[await request(PERMISSION)] !== 'granted') {
      return 'denied';
    }
    return new Promise(resolve =>
      Geolocation.getCurrentPosition(
        ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
        () => resolve('unavailable'),
        {...POSITION_OPTIONS, showLocationDialog: false},
      ),
    );
  },
};
