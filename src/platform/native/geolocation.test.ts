import {NativeModules} from 'react-native';

// The library's own JavaScript runs; only its native module is replaced.
const getCurrentPosition = jest.fn();
NativeModules.RNCGeolocation = {
  getCurrentPosition,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
const {geolocation} = require('./geolocation');

describe('geolocation', () => {
  it('returns only the coordinates of a low-accuracy request', async () => {
    getCurrentPosition.mockImplementation((_options, onSuccess) =>
      onSuccess({coords: {latitude: 38.5, longitude: 43.4, altitude: 1730}}),
    );

    expect(await geolocation.requestPosition()).toEqual({
      status: 'located',
      position: {latitude: 38.5, longitude: 43.4},
    });
    expect(getCurrentPosition.mock.lastCall[0].enableHighAccuracy).toBe(false);
  });

  it.each([
    [1, 'denied'],
    [2, 'unavailable'],
    [3, 'unavailable'],
  ])('maps error code %i to %s', async (code, status) => {
    getCurrentPosition.mockImplementation((_options, _onSuccess, onError) =>
      onError({code, PERMISSION_DENIED: 1}),
    );

    expect(await geolocation.requestPosition()).toEqual({status});
  });
});
