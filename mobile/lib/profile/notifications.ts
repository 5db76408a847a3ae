import { useQuery } from '@tanstack/react-query';
import { pushNotifier } from '@/lib/notifications/notifier';
import { tray } from '@/lib/notifications/tray';
import { setNotifications, usePreferences } from '@/store/preferences';

interface NotificationSwitch {
  on: boolean;
  /** Wanted here, but refused in the system's settings. */
  blocked: boolean;
  /** Wanted here, and the system has yet to ask. It starts out this way. */
  unasked: boolean;
  change: (on: boolean) => void;
}

/** The one notification preference. Turning it on asks for the system's permission. */
export function useNotificationSwitch(): NotificationSwitch {
  const on = usePreferences((preferences) => preferences.notifications);
  // As a query, it is read again on coming back from the system's settings.
  const permission = useQuery({ queryKey: ['notification-permission'], queryFn: () => tray.permission() });
  const readAgain = (): void => void permission.refetch();

  return {
    on,
    blocked: on && permission.data === 'refused',
    unasked: on && permission.data === 'unasked',
    change(wanted) {
      setNotifications(wanted);
      if (wanted) pushNotifier.register().then(readAgain, readAgain);
    },
  };
}
