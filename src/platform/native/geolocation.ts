import NativeGeolocation from '@react-native-community/geolocation';
import {MINUTE_MS} from '../../utils/dates';
import type {Geolocation} from '../geolocation';

/** On iOS the timeout includes the time that the permission dialog is open. */
const OPTIONS = {
  enableHighAccuracy: false,
  timeout: MINUTE_MS,
  maximumAge: 10 * MINUTE_MS,
};

export const geolocation: Geolocation = {
  requestPosition: () =>
    new Promise(resolve =>
      NativeGeolocation.getCurrentPosition(
        ({coords: {latitude, longitude}}) =>
          resolve({status: 'located', position: {latitude, longitude}}),
        ({code, PERMISSION_DENIED}) =>
          resolve({
            status: code === PERMISSION_DENIED ? 'denied' : 'unavailable',
          }),
        OPTIONS,
      ),
    ),
};
