import { useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { openTracking } from '@/lib/tracking/open';
import { usePreferences } from '@/store/preferences';
import { showToast } from '@/store/toast';
import { pushNotifier } from './notifier';
import { tray } from './tray';
import type { PushMessage } from './types';

/** Shows each message if the preference allows: as the system's notification, or failing that as a toast. */
export function useOrderNotifications(): void {
  const { id } = useGlobalSearchParams<{ id?: string }>();
  const onScreen = usePathname() === '/track' ? id : undefined;

  const present = useEffectEvent(async (message: PushMessage) => {
    if (!usePreferences.getState().notifications) return;
    const toast = (): void => {
      // On the order's own screen a toast would only cover the same words.
      if (onScreen !== message.orderId) showToast(`${message.title}. ${message.body}`);
    };
    if ((await tray.permission()) === 'granted') await tray.show(message).catch(toast);
    else toast();
  });
  const open = useEffectEvent((orderId: string) => orderId !== onScreen && openTracking(orderId));

  useEffect(() => pushNotifier.onMessage((message) => void present(message)), []);
  useEffect(() => tray.onOpen((orderId) => open(orderId)), []);
}

/** A way to ask for permission, while notifications are wanted and the system would still ask. */
export function useNotificationOffer(): (() => void) | undefined {
  const wanted = usePreferences((preferences) => preferences.notifications);
  const [unasked, setUnasked] = useState(false);
  useEffect(() => void tray.permission().then((permission) => setUnasked(permission === 'unasked')), []);

  if (!wanted || !unasked) return undefined;
  return () => void pushNotifier.register().then(() => setUnasked(false));
}
