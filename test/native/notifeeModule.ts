export const AUTHORIZATION_STATUSES = {
  NOT_DETERMINED: -1,
  DENIED: 0,
  AUTHORIZED: 1,
  PROVISIONAL: 2,
};
export const EVENT_TYPES = {PRESS: 1, DELIVERED: 3};

/** The replies of Notifee's native module, which keeps one request for each id. */
export function createNotifeeModule() {
  const requests = new Map();
  const nativeModule = {
    ANDROID_API_LEVEL: 34,
    authorizationStatus: AUTHORIZATION_STATUSES.AUTHORIZED,
    addListener: () => {},
    removeListeners: () => {},
    getNotificationSettings: async () => ({
      authorizationStatus: nativeModule.authorizationStatus,
    }),
    requestPermission: jest.fn(() => nativeModule.getNotificationSettings()),
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async (notification, trigger) => {
      requests.set(notification.id, {notification, trigger});
    }),
    getTriggerNotifications: async () => [...requests.values()],
    // iOS and Android each have their own method for one id.
    cancelTriggerNotification: async id => requests.delete(id),
    cancelAllNotificationsWithIds: async ([id]) => requests.delete(id),
    cancelAllNotifications: async () => requests.clear(),
    getInitialNotification: jest.fn(async () => null),
  };
  return nativeModule;
}
