import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import type {Event, Notification} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {ScheduledNotice} from '../../model/reminder/notice';
import type {AppDependencies} from '../dependencies';
import type {
  NotificationPermission,
  Notifier,
  PressListener,
} from '../notifier';

const CHANNEL_ID = 'reminders';
const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';
const IOS_PENDING_LIMIT = 64;
const ANDROID_PENDING_LIMIT = 50;

type NotifierDependencies = Pick<
  AppDependencies,
  'clock' | 'keyValueStorage' | 'reportError'
>;

/** Each notification carries its `ScheduledNotice` as JSON in `data.notice`. */
function getNoticeJson(notification?: Notification): string | null {
  const json = notification?.data?.notice;
  return typeof json === 'string' ? json : null;
}

/** On Android, Notifee renders HTML, and a title can be the user's own text. */
function escapeTitle(title: string): string {
  return Platform.OS === 'android'
    ? title.replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`)
    : title;
}

async function createTriggerNotification(
  notice: ScheduledNotice,
): Promise<void> {
  // Renames the channel if it exists; a no-op on iOS.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: notice.channelName,
    sound: 'default',
  });
  await notifee.createTriggerNotification(
    {
      id: notice.id,
      title: escapeTitle(notice.title),
      body: notice.body,
      data: {notice: JSON.stringify(notice)},
      ios: {
        sound: 'default',
        // A reminder must not interrupt a user who is already in the app.
        foregroundPresentationOptions: {
          badge: false,
          banner: false,
          list: false,
          sound: false,
          alert: false,
        },
      },
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        pressAction: {id: 'default'},
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: notice.fireAt,
      // Android skips exact alarms unless the user grants a special permission.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
}

async function listStoredNotices(): Promise<ScheduledNotice[]> {
  const pending = await notifee.getTriggerNotifications();
  return pending.flatMap(({notification}) => {
    const json = getNoticeJson(notification);
    return json === null ? [] : [JSON.parse(json) as ScheduledNotice];
  });
}

/** Subscribes at once, and keeps a press until there is a listener for it. */
function observePresses(
  reportError: NotifierDependencies['reportError'],
): Notifier['addPressListener'] {
  const listeners = new Set<PressListener>();
  let lastPressedJson: string | null = null;
  let unreportedNotice: ScheduledNotice | null = null;

  function handlePress(notification?: Notification): void {
    const json = getNoticeJson(notification);
    // Android reports a launching press as an event and as the initial one.
    if (json === null || json === lastPressedJson) {
      return;
    }
    lastPressedJson = json;
    const notice = JSON.parse(json) as ScheduledNotice;
    unreportedNotice = listeners.size === 0 ? notice : null;
    listeners.forEach(listener => listener(notice.url));
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    if (unreportedNotice) {
      const {url} = unreportedNotice;
      unreportedNotice = null;
      listener(url);
    }
    // Android reads it from the activity, which a headless start lacks. On iOS
    // it is always null under scenes, and the press arrives as an event.
    notifee
      .getInitialNotification()
      .then(initial => handlePress(initial?.notification))
      .catch(reportError);
    return () => {
      listeners.delete(listener);
    };
  };
}

export function createNotifier({
  clock,
  keyValueStorage,
  reportError,
}: NotifierDependencies): Notifier {
  const isAndroid = Platform.OS === 'android';
  // A force stop cancels Android's alarms, while Notifee still lists them.
  let shouldRestoreAlarms = isAndroid;

  async function getPermission(): Promise<NotificationPermission> {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
      return 'undetermined';
    }
    if (authorizationStatus !== AuthorizationStatus.DENIED) {
      return 'granted';
    }
    // Android also reports DENIED before the first request.
    const isUndetermined =
      isAndroid &&
      (await keyValueStorage.getItem(PERMISSION_REQUESTED_KEY)) === null;
    return isUndetermined ? 'undetermined' : 'denied';
  }

  async function scheduleNotice(notice: ScheduledNotice): Promise<void> {
    const isGranted = (await getPermission()) === 'granted';
    // Notifee throws on a timestamp that is not in the future.
    if (isGranted && notice.fireAt > clock.now()) {
      await createTriggerNotification(notice);
    }
  }

  async function listPendingNotices(): Promise<ScheduledNotice[]> {
    const notices = await listStoredNotices();
    if (shouldRestoreAlarms) {
      shouldRestoreAlarms = false;
      await Promise.all(
        notices.map(notice => scheduleNotice(notice).catch(reportError)),
      );
    }
    return notices;
  }

  return {
    pendingLimit: isAndroid ? ANDROID_PENDING_LIMIT : IOS_PENDING_LIMIT,
    schedule: scheduleNotice,
    cancel: id => notifee.cancelTriggerNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    permission: getPermission,
    requestPermission: async () => {
      await notifee.requestPermission({alert: true, sound: true, badge: false});
      await keyValueStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return getPermission();
    },
    listPendingNotices,
    addPressListener: observePresses(reportError),
  };
}
