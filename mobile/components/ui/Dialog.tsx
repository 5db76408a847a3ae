import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '@/constants/theme';
import { classes } from './classes';
import { FormScroll } from './FormScroll';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  /** Called by the close button, a tap outside, Escape and Android's back button. */
  onClose: () => void;
  /** `bottom` docks it as a sheet with round top corners. */
  position?: 'center' | 'bottom';
  /** Buttons pinned under the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Dialog({
  visible,
  title,
  message,
  onClose,
  position = 'center',
  footer,
  children,
}: DialogProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  const docked = position === 'bottom';
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className={classes('flex-1 items-center bg-scrim', docked ? 'justify-end' : 'justify-center px-gutter')}
          style={{ paddingTop: insets.top + 16, paddingBottom: docked ? 0 : insets.bottom + 16 }}
        >
          {/* A bare responder rather than a button, so that it is no stop for the keyboard. */}
          <View
            aria-hidden
            className="absolute inset-0"
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <View
            className={classes(
              'w-full shrink bg-white',
              docked ? 'max-w-page rounded-t-sheet' : 'max-w-dialog rounded-sheet',
            )}
            style={{ ...shadows.floating, paddingBottom: 20 + (docked ? insets.bottom : 0) }}
          >
            <View className="flex-row items-center gap-2 pl-5 pr-2.5 pt-2.5">
              <Text variant="title" level={2} className="flex-1 py-2">
                {title}
              </Text>
              <IconButton icon={X} label="Close" color="muted" className="self-start" onPress={onClose} />
            </View>
            <FormScroll className="grow-0" content={{ className: 'gap-3 px-5 py-1' }}>
              {message ? <Text color="muted">{message}</Text> : null}
              {children}
            </FormScroll>
            {footer ? <View className="gap-2 px-5 pt-4">{footer}</View> : null}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
