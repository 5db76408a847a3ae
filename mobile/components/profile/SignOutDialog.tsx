import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { signOut } from '@/lib/accounts/session';

/** Render it only while asking. */
export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <ConfirmDialog
      visible
      title="Sign out?"
      message="Your cart and any guest orders are cleared from this device. Your account keeps its addresses and orders."
      confirmLabel="Sign out"
      cancelLabel="Stay signed in"
      onConfirm={() => {
        onClose();
        void signOut();
      }}
      onClose={onClose}
    />
  );
}
