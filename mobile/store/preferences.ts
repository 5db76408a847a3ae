import { createDeviceStore } from './device-store';

export const usePreferences = createDeviceStore('preferences', { notifications: true });

export function setNotifications(notifications: boolean): void {
  usePreferences.setState({ notifications });
}
