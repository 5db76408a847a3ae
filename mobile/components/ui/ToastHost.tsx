import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '@/constants/theme';
import { hideToast, useToast } from '@/store/toast';
import { classes } from './classes';
import { Text } from './Text';

const SHOWN_MS = 4500;

/** Shows what `showToast` was last given. It sits at the top, clear of pinned buttons and the keyboard. */
export function ToastHost(): ReactElement {
  const toast = useToast((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      role="status"
      className="absolute inset-x-0 items-center px-gutter"
      style={{ top: insets.top + 12, pointerEvents: 'none' }}
    >
      {toast && (
        <View
          className={classes(
            'w-full max-w-dialog rounded-control px-4 py-3.5',
            toast.tone === 'danger' ? 'bg-danger' : 'border border-hint bg-ink',
          )}
          style={shadows.floating}
        >
          <Text color="white" weight="semibold">
            {toast.message}
          </Text>
        </View>
      )}
    </View>
  );
}
