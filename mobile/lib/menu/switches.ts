import type { Dish, Menu } from '@chicken-mutton/core';
import { useState } from 'react';
import { errorText } from '@/lib/api/errors';
import { saveDishAvailable, saveKitchenOpen } from './api';
import { applyMenuMessage, changeCachedMenu, refetchMenu } from './cache';

interface MenuSwitches {
  isOpen: boolean;
  isAvailable: (dish: Dish) => boolean;
  setOpen: (open: boolean) => void;
  setAvailable: (dish: Dish, available: boolean) => void;
  /** What was not saved and why, by the id of the dish or kitchen. */
  failures: Record<string, string | undefined>;
  dismissFailures: () => void;
}

/**
 * The kitchen's switches. Each shows its new position while that is being saved, but the cached menu only ever
 * holds what the server has confirmed, so a failure rolls back by itself and is never stored on the device.
 */
export function useMenuSwitches({ kitchen }: Menu): MenuSwitches {
  const kitchenId = kitchen.id;
  const [saving, setSaving] = useState<Record<string, boolean | undefined>>({});
  const [failures, setFailures] = useState<MenuSwitches['failures']>({});

  async function flip(id: string, value: boolean, failure: string, save: () => Promise<void>): Promise<void> {
    // Two requests for one switch could be applied in either order.
    if (saving[id] !== undefined) return;
    setSaving((others) => ({ ...others, [id]: value }));
    setFailures((others) => ({ ...others, [id]: undefined }));
    try {
      await save();
    } catch (error) {
      setFailures((others) => ({ ...others, [id]: `${failure} ${errorText(error)}` }));
      // Perhaps only the reply was lost.
      void refetchMenu(kitchenId);
    }
    setSaving((others) => ({ ...others, [id]: undefined }));
  }

  return {
    isOpen: saving[kitchenId] ?? kitchen.open,
    isAvailable: (dish) => saving[dish.id] ?? dish.available,
    setOpen: (open) =>
      void flip(kitchenId, open, `Could not ${open ? 'open' : 'close'} the kitchen.`, async () => {
        const saved = await saveKitchenOpen(open);
        changeCachedMenu(kitchenId, (menu) => ({ ...menu, kitchen: saved }));
      }),
    setAvailable: ({ id, name }, available) =>
      void flip(id, available, `Could not mark ${name} ${available ? 'available' : 'sold out'}.`, async () => {
        applyMenuMessage({ kitchenId, dish: await saveDishAvailable(id, available) });
      }),
    failures,
    dismissFailures: () => setFailures({}),
  };
}
