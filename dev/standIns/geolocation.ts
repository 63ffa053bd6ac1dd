import type {Geolocation} from '../../src/platform/geolocation';

export const geolocation: Geolocation = {
  requestPosition: () =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        ({coords: {latitude, longitude}}) =>
          resolve({status: 'located', position: {latitude, longitude}}),
        error =>
          resolve({
            status:
              error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable',
          }),
      ),
    ),
};
