import type { Permission, Tray } from './types';

const PERMISSIONS: Record<NotificationPermission, Permission> = {
  granted: 'granted',
  default: 'unasked',
  denied: 'refused',
};

const openers = new Set<(orderId: string) => void>();

export const tray: Tray = {
  // Safari on iPhones has no such API.
  permission: async () => (typeof Notification === 'undefined' ? 'refused' : PERMISSIONS[Notification.permission]),

  async askPermission() {
    await Notification.requestPermission();
  },

  // Chrome on Android throws here.
  async show({ orderId, title, body }) {
    // Two tabs that raise the same news share a tag, so it shows once.
    const notification = new Notification(title, { body, tag: `${orderId} ${title}` });
    notification.onclick = () => {
      window.focus();
      notification.close();
      for (const open of openers) open(orderId);
    };
  },

  onOpen(handler) {
    openers.add(handler);
    return () => void openers.delete(handler);
  },
};
