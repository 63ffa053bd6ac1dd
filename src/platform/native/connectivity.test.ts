import NetInfo from '@react-native-community/netinfo';
import {createConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

describe('connectivity', () => {
  it('reports only changes, and counts an unknown state as online', () => {
    const changes = [];
    createConnectivity().addListener(isOnline => changes.push(isOnline));
    const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

    [null, true, false, false, true].forEach(isConnected =>
      emitState({isConnected}),
    );

    expect(changes).toEqual([false, true]);
  });

  it('turns off the requests to a third-party host', () => {
    createConnectivity();

    const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
    expect(configuration.reachabilityShouldRun()).toBe(false);
  });
});
