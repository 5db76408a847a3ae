import type { Dish } from '@chicken-mutton/core';
import { useCallback, useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { Spinner } from '@/components/ui/Spinner';
import { errorText, Unreachable } from '@/lib/api/errors';
import { showToast } from '@/store/toast';
import type { DishSheet } from './DishSheet';
import { SheetFrame } from './SheetFrame';

// The sheet's animation and gesture libraries are the heaviest code in the app, so the menu is drawn without them.
const loadSheet = async (): Promise<typeof DishSheet> => (await import('./DishSheet')).DishSheet;
const LOAD_AHEAD_MS = 1_500;

const WAITING = (
  <View role="progressbar" aria-label="Opening the dish" className="flex-1 items-center justify-center">
    <Spinner color="white" />
  </View>
);

/** Opens a dish in the sheet, which follows that dish as the menu changes. */
export function useDishSheet(dishes: Dish[]): { open: (dish: Dish) => void; sheet: ReactElement | null } {
  const [opened, setOpened] = useState<Dish>();
  const [Sheet, setSheet] = useState<typeof DishSheet>();
  const isOpen = opened !== undefined;
  // The screen dims in the next frame, and the sheet follows.
  const isDimmed = useDeferredValue(isOpen);

  useEffect(() => {
    if (Sheet) return;
    async function load(): Promise<void> {
      try {
        const loaded = await loadSheet();
        setSheet(() => loaded);
      } catch {
        if (!isOpen) return;
        setOpened(undefined);
        showToast(errorText(new Unreachable()), 'danger');
      }
    }
    const timer = setTimeout(load, isOpen ? 0 : LOAD_AHEAD_MS);
    return () => clearTimeout(timer);
  }, [Sheet, isOpen]);

  const open = useCallback((dish: Dish): void => {
    Keyboard.dismiss();
    setOpened(dish);
  }, []);
  const close = useCallback(() => setOpened(undefined), []);

  if (!opened) return { open, sheet: null };
  // A dish taken off the menu while it is open reads as sold out.
  const dish = dishes.find(({ id }) => id === opened.id) ?? { ...opened, available: false };
  const sheet = (
    <SheetFrame label={dish.name} onClose={close}>
      {Sheet ? isDimmed && <Sheet key={dish.id} dish={dish} onClosed={close} /> : WAITING}
    </SheetFrame>
  );
  return { open, sheet };
}
