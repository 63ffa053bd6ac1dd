import {createFakeClock} from '../../test/fakes/clock';
import {createThrottle} from './throttle';

function createRequestedThrottle(requestCount: number) {
  const clock = createFakeClock('1970-01-01T00:00:00Z', 'UTC');
  const callTimes: number[] = [];
  const throttle = createThrottle(
    () => callTimes.push(clock.now()),
    1000,
    clock,
  );
  for (let index = 0; index < requestCount; index++) {
    throttle.request();
  }
  return {clock, callTimes, throttle};
}

describe('createThrottle', () => {
  it('calls back once for a single request', async () => {
    const {clock, callTimes} = createRequestedThrottle(1);

    await clock.advance(5000);

    expect(callTimes).toEqual([0]);
  });

  it('joins later requests into one call at the end of the interval', async () => {
    const {clock, callTimes} = createRequestedThrottle(3);

    await clock.advance(5000);

    expect(callTimes).toEqual([0, 1000]);
  });

  it.each([
    ['flush', [0, 200]],
    ['cancel', [0]],
  ] as const)(
    'leaves no request pending after %s',
    async (method, expected) => {
      const {clock, callTimes, throttle} = createRequestedThrottle(2);
      await clock.advance(200);

      throttle[method]();
      await clock.advance(5000);

      expect(callTimes).toEqual(expected);
    },
  );
});
