import type {LiveActivityContent} from '../../src/model/widget/liveActivityContent';

type Method = 'start' | 'update' | 'end';

export function createFakeLiveActivity() {
  const calls: {method: Method; content: LiveActivityContent | null}[] = [];
  const recordCall =
    (method: Method) => async (content: LiveActivityContent | null) => {
      calls.push({method, content});
    };
  return {
    calls,
    getLastCall: () => calls[calls.length - 1],
    countCalls: (method: Method) =>
      calls.filter(call => call.method === method).length,
    start: recordCall('start'),
    update: recordCall('update'),
    end: recordCall('end'),
  };
}
