import {createFakeStorage} from '../../../test/fakes/storage';
import {flushPromises} from '../../../test/flushPromises';
import {createNativeError} from '../../../test/native/nativeError';
import {
  AUTHORIZATION_STATUSES,
  createNotifeeModule,
  EVENT_TYPES,
} from '../../../test/native/notifeeModule';
import type {ScheduledNotice} from '../../model/reminder/notice';

const FOREGROUND_EVENT = 'app.notifee.notification-event';
const BACKGROUND_EVENT = 'app.notifee.notification-event-background';
const NOW = Date.UTC(2027, 0, 10, 12);
const NOTICE: ScheduledNotice = {
  id: 'daily-2027-01-10-20:00',
  kind: 'daily',
  fireAt: NOW + 60_000,
  title: 'ذاكر',
  body: '60 kaldı',
  channelName: 'Reminders',
  url: 'dhakir://sequence/morning',
};
const NOTICE_DETAIL = {notification: {data: {notice: JSON.stringify(NOTICE)}}};

const reportError = jest.fn();
let nativeModule: ReturnType<typeof createNotifeeModule>;

/** Notifee's JavaScript runs unchanged, and reads the platform when it loads. */
function loadNotifier(platform = 'ios') {
  jest.resetModules();
  const {NativeModules, Platform} = require('react-native');
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeModule;
  return require('./notifier').createNotifier({
    clock: {now: () => NOW},
    keyValueStorage: createFakeStorage(),
    reportError,
  });
}

function emitEvent(eventName: string, type: number) {
  require('react-native').DeviceEventEmitter.emit(eventName, {
    type,
    detail: NOTICE_DETAIL,
  });
}

beforeEach(() => {
  // Notifee compares a trigger with the system time.
  jest.useFakeTimers({now: NOW, doNotFake: ['setImmediate']});
  reportError.mockClear();
  nativeModule = createNotifeeModule();
});

afterEach(() => jest.useRealTimers());

describe.each(['ios', 'android'])('scheduling on %s', platform => {
  it('lists a scheduled notice unchanged', async () => {
    const notifier = loadNotifier(platform);

    await notifier.schedule(NOTICE);

    expect(await notifier.listPendingNotices()).toEqual([NOTICE]);
  });

  it('fires once, at the time of the notice', async () => {
    await loadNotifier(platform).schedule(NOTICE);

    expect(nativeModule.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining({title: 'ذاكر', body: '60 kaldı'}),
      expect.objectContaining({timestamp: NOTICE.fireAt, repeatFrequency: -1}),
    );
  });

  it('cancels only the notice with the given id', async () => {
    const notifier = loadNotifier(platform);
    await notifier.schedule(NOTICE);
    await notifier.schedule({...NOTICE, id: 'other'});

    await notifier.cancel('other');

    expect(await notifier.listPendingNotices()).toEqual([NOTICE]);
  });

  it('cancels every notice', async () => {
    const notifier = loadNotifier(platform);
    await notifier.schedule(NOTICE);

    await notifier.cancelAll();

    expect(await notifier.listPendingNotices()).toEqual([]);
  });

  it('skips a notice whose time has passed', async () => {
    await loadNotifier(platform).schedule({...NOTICE, fireAt: NOW});

    expect(nativeModule.createTriggerNotification).not.toHaveBeenCalled();
  });

  it('schedules nothing without permission', async () => {
    nativeModule.authorizationStatus = AUTHORIZATION_STATUSES.DENIED;

    await loadNotifier(platform).schedule(NOTICE);

    expect(nativeModule.createTriggerNotification).not.toHaveBeenCalled();
  });

  it('rejects when the system refuses the request', async () => {
    const error = createNativeError('unknown');
    nativeModule.createTriggerNotification.mockRejectedValue(error);

    await expect(loadNotifier(platform).schedule(NOTICE)).rejects.toBe(error);
  });
});

describe('a notice of an earlier launch', () => {
  it.each([
    ['android', 1],
    ['ios', 0],
  ])('on %s, is rescheduled %i time(s)', async (platform, expectedCount) => {
    await loadNotifier(platform).schedule(NOTICE);
    nativeModule.createTriggerNotification.mockClear();
    const notifier = loadNotifier(platform);

    await notifier.listPendingNotices();
    await notifier.listPendingNotices();

    expect(nativeModule.createTriggerNotification).toHaveBeenCalledTimes(
      expectedCount,
    );
  });
});

describe('permission', () => {
  it.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ])('maps %s to %s on iOS', async (status, expected) => {
    nativeModule.authorizationStatus = AUTHORIZATION_STATUSES[status];

    expect(await loadNotifier().permission()).toBe(expected);
  });

  it('asks iOS for alerts and sound, without a badge', async () => {
    await loadNotifier().requestPermission();

    expect(nativeModule.requestPermission).toHaveBeenCalledWith(
      expect.objectContaining({alert: true, sound: true, badge: false}),
    );
  });

  it('is denied on Android only after a request', async () => {
    nativeModule.authorizationStatus = AUTHORIZATION_STATUSES.DENIED;
    const notifier = loadNotifier('android');

    expect(await notifier.permission()).toBe('undetermined');
    expect(await notifier.requestPermission()).toBe('denied');
  });
});

it.each([
  ['android', '&#60;b&#62;Wird &#38; dua'],
  ['ios', '<b>Wird & dua'],
])('keeps a title as text on %s', async (platform, expectedTitle) => {
  await loadNotifier(platform).schedule({...NOTICE, title: '<b>Wird & dua'});

  expect(nativeModule.createTriggerNotification.mock.calls[0][0].title).toBe(
    expectedTitle,
  );
});

describe('presses', () => {
  it('reports an earlier press to the first listener only', () => {
    const notifier = loadNotifier();
    const [firstListener, secondListener] = [jest.fn(), jest.fn()];
    emitEvent(BACKGROUND_EVENT, EVENT_TYPES.PRESS);

    notifier.addPressListener(firstListener);
    notifier.addPressListener(secondListener);

    expect(firstListener.mock.calls).toEqual([[NOTICE.url]]);
    expect(secondListener).not.toHaveBeenCalled();
  });

  it('reports the initial notification as a press', async () => {
    nativeModule.getInitialNotification.mockResolvedValue(NOTICE_DETAIL);
    const listener = jest.fn();

    loadNotifier('android').addPressListener(listener);
    await flushPromises();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports a press once when it is also the initial notification', async () => {
    nativeModule.getInitialNotification.mockResolvedValue(NOTICE_DETAIL);
    const listener = jest.fn();

    loadNotifier('android').addPressListener(listener);
    await flushPromises();
    emitEvent(FOREGROUND_EVENT, EVENT_TYPES.PRESS);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports a failed read of the initial notification, and later presses', async () => {
    const error = createNativeError('unknown');
    nativeModule.getInitialNotification.mockRejectedValue(error);
    const listener = jest.fn();

    loadNotifier().addPressListener(listener);
    await flushPromises();
    emitEvent(FOREGROUND_EVENT, EVENT_TYPES.PRESS);

    expect(reportError).toHaveBeenCalledWith(error);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('ignores the delivery of a notice', () => {
    const listener = jest.fn();
    loadNotifier().addPressListener(listener);

    emitEvent(FOREGROUND_EVENT, EVENT_TYPES.DELIVERED);

    expect(listener).not.toHaveBeenCalled();
  });
});
