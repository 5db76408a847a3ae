import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { signOut } from '@/lib/accounts/session';
import { useOrderUnderWay } from '@/store/placement';

const ORDER_UNDER_WAY =
  'Your last order is not finished, and this device will stop following it. Settle it in the cart first.';

/** Render it only while asking. */
export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const underWay = useOrderUnderWay();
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
    >
      {underWay && <Banner tone="warning" message={ORDER_UNDER_WAY} />}
    </ConfirmDialog>
  );
}
