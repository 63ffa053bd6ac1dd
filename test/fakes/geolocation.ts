import type {PositionResult} from '../../src/platform/geolocation';

export function createFakeGeolocation() {
  const geolocation = {
    result: {status: 'denied'} as PositionResult,
    requestCount: 0,
    requestPosition: async () => {
      geolocation.requestCount++;
      return geolocation.result;
    },
  };
  return geolocation;
}
