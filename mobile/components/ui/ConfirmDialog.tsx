import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from './Banner';
import { Button, type ButtonVariant } from './Button';
import { Dialog, type DialogProps } from './Dialog';

interface ConfirmDialogProps extends Omit<DialogProps, 'footer'> {
  confirmLabel: string;
  cancelLabel?: string;
  variant?: ButtonVariant;
  onConfirm: () => void;
  confirmDisabled?: boolean;
  /** While busy, the dialog cannot be dismissed. */
  busy?: boolean;
  /** Why the last attempt failed. */
  error?: string;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Not now',
  variant = 'primary',
  onConfirm,
  confirmDisabled,
  busy = false,
  error,
  onClose,
  ...dialog
}: ConfirmDialogProps): ReactElement {
  const close = (): void => {
    if (!busy) onClose();
  };
  return (
    <Dialog
      {...dialog}
      onClose={close}
      footer={
        <>
          {error ? <Banner tone="danger" message={error} /> : null}
          <View className="flex-row flex-wrap-reverse gap-2">
            <Button label={cancelLabel} variant="secondary" className="max-w-full grow" onPress={close} />
            <Button
              label={confirmLabel}
              variant={variant}
              busy={busy}
              disabled={confirmDisabled}
              className="max-w-full grow"
              onPress={onConfirm}
            />
          </View>
        </>
      }
    />
  );
}
