import type { Tray } from './types';

type Library = typeof import('expo-notifications');

const CHANNEL = 'orders';

let loading: Promise<Library> | undefined;

/** Loaded on demand, so that a build without the native module loses only its notifications. */
function library(): Promise<Library> {
  return (loading ??= import('expo-notifications').then(async (notifications) => {
    notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    // Android asks for permission only once a channel exists. iOS ignores this.
    await notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Order updates',
      importance: notifications.AndroidImportance.HIGH,
    });
    return notifications;
  }));
}

export const tray: Tray = {
  async permission() {
    const settings = await library().then(
      ({ getPermissionsAsync }) => getPermissionsAsync(),
      () => undefined,
    );
    return settings?.granted ? 'granted' : settings?.canAskAgain ? 'unasked' : 'refused';
  },

  async askPermission() {
    await (await library()).requestPermissionsAsync();
  },

  async show({ orderId, title, body }) {
    const { scheduleNotificationAsync } = await library();
    // With the order's id as its own, each notification replaces the one before.
    await scheduleNotificationAsync({
      identifier: orderId,
      content: { title, body, data: { orderId } },
      trigger: { channelId: CHANNEL },
    });
  },

  onOpen(handler) {
    const listening = library().then((notifications) => {
      const open = (response: ReturnType<Library['getLastNotificationResponse']>): void => {
        const orderId = response?.notification.request.content.data?.orderId;
        if (typeof orderId !== 'string') return;
        notifications.clearLastNotificationResponse();
        handler(orderId);
      };
      // The tap that started the app came before there was a listener.
      open(notifications.getLastNotificationResponse());
      return notifications.addNotificationResponseReceivedListener(open);
    });
    const subscription = listening.catch(() => undefined);
    return () => void subscription.then((taps) => taps?.remove());
  },
};
