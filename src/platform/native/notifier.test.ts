import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createFakeStorage} from '../../../test/fakes/storage';
import type {ScheduledNotice} from '../../model/reminder/notice';
import {createNotifier} from './notifier';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const NOW = Date.UTC(2027, 0, 10, 12);
const NOTICE: ScheduledNotice = {
  id: 'daily-2027-01-10-20:00',
  kind: 'daily',
  fireAt: NOW + 60_000,
  title: 'ذاكر',
  body: '60 kaldı',
  channelName: 'Reminders',
};
const NOTICE_DETAIL = {notification: {data: {notice: JSON.stringify(NOTICE)}}};

const mockNotifee = jest.mocked(notifee);

function setUpNotifier(authorizationStatus = AuthorizationStatus.AUTHORIZED) {
  mockNotifee.getNotificationSettings.mockResolvedValue({authorizationStatus});
  return createNotifier({
    clock: {now: () => NOW},
    keyValueStorage: createFakeStorage(),
    reportError: jest.fn(),
  });
}

function emitBackgroundEvent(type: EventType) {
  const [handleEvent] = mockNotifee.onBackgroundEvent.mock.calls[0];
  return handleEvent({type, detail: NOTICE_DETAIL});
}

async function waitForInitialNotification() {
  await mockNotifee.getInitialNotification.mock.results[0].value;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  mockNotifee.getInitialNotification.mockResolvedValue(null);
});

describe('scheduling', () => {
  it('lists a scheduled notice unchanged', async () => {
    const notifier = setUpNotifier();
    await notifier.schedule(NOTICE);
    const [notification, trigger] =
      mockNotifee.createTriggerNotification.mock.calls[0];
    mockNotifee.getTriggerNotifications.mockResolvedValue([
      {notification, trigger},
    ]);

    expect(await notifier.listPendingNotices()).toEqual([NOTICE]);
  });

  it.each([
    ['android', 1],
    ['ios', 0],
  ])(
    'on %s, reschedules a notice of an earlier launch %i time(s)',
    async (platform, expectedCount) => {
      jest.replaceProperty(Platform, 'OS', platform);
      mockNotifee.getTriggerNotifications.mockResolvedValue([NOTICE_DETAIL]);
      const notifier = setUpNotifier();

      await notifier.listPendingNotices();
      await notifier.listPendingNotices();

      expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(
        expectedCount,
      );
    },
  );

  it('skips a notice whose time has passed', async () => {
    await setUpNotifier().schedule({...NOTICE, fireAt: NOW});

    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });

  it('schedules nothing without permission', async () => {
    await setUpNotifier(AuthorizationStatus.DENIED).schedule(NOTICE);

    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });
});

describe('permission', () => {
  it.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ])('maps %s to %s on iOS', async (status, expected) => {
    const notifier = setUpNotifier(AuthorizationStatus[status]);

    expect(await notifier.permission()).toBe(expected);
  });

  it('is denied on Android only after a request', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const notifier = setUpNotifier(AuthorizationStatus.DENIED);

    expect(await notifier.permission()).toBe('undetermined');
    expect(await notifier.requestPermission()).toBe('denied');
  });
});

describe('presses', () => {
  it('reports an earlier press to the first listener only', async () => {
    const notifier = setUpNotifier();
    const [firstListener, secondListener] = [jest.fn(), jest.fn()];
    await emitBackgroundEvent(EventType.PRESS);

    notifier.addPressListener(firstListener);
    notifier.addPressListener(secondListener);

    expect(firstListener).toHaveBeenCalledTimes(1);
    expect(secondListener).not.toHaveBeenCalled();
  });

  it('reports the initial notification as a press', async () => {
    mockNotifee.getInitialNotification.mockResolvedValue(NOTICE_DETAIL);
    const listener = jest.fn();

    setUpNotifier().addPressListener(listener);
    await waitForInitialNotification();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports a press once when it is also the initial notification', async () => {
    mockNotifee.getInitialNotification.mockResolvedValue(NOTICE_DETAIL);
    const listener = jest.fn();

    setUpNotifier().addPressListener(listener);
    await waitForInitialNotification();
    await emitBackgroundEvent(EventType.PRESS);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('ignores the delivery of a notice', async () => {
    const listener = jest.fn();
    setUpNotifier().addPressListener(listener);

    await emitBackgroundEvent(EventType.DELIVERED);

    expect(listener).not.toHaveBeenCalled();
  });
});
