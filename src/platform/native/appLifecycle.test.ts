import {AppState} from 'react-native';
import {appLifecycle} from './appLifecycle';

function recordTransitions(statuses: string[]) {
  const states = [];
  appLifecycle.addListener(state => states.push(state));
  const [, emitStatus] = jest.mocked(AppState.addEventListener).mock.lastCall;
  statuses.forEach(status => emitStatus(status));
  return states;
}

describe('appLifecycle', () => {
  it('reports each transition once', () => {
    expect(
      recordTransitions(['inactive', 'background', 'background', 'active']),
    ).toEqual(['background', 'foreground']);
  });

  it('stays in the foreground under a system dialog', () => {
    expect(recordTransitions(['inactive', 'active'])).toEqual([]);
  });
});
