import { hasEnded, type Order } from '@chicken-mutton/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Text } from '@/components/ui/Text';
import { errorText } from '@/lib/api/errors';
import { useUnsettledOrders } from '@/lib/orders/hooks';
import { deleteMyData } from '@/lib/profile/delete-my-data';
import { useSession } from '@/store/session';

const FOR_ACCOUNT = 'Your account and saved addresses are removed, and you are signed out.';
const FOR_GUEST = 'Your cart and your guest orders are removed from this device.';
const CONSEQUENCES = [
  'Past orders are kept for tax records, without your name, phone, address or notes.',
  'An order that is not yet accepted is cancelled, and refunded if paid. One that is being cooked still comes, and keeps your details until it ends.',
];

function fateOf({ number, status }: Order): string {
  return status === 'placed'
    ? `Order #${number} will be cancelled, unless the kitchen accepts it first.`
    : `Order #${number} will still come, but you will not be able to track it.`;
}

/** Render it only while asking. */
export function DeleteDataDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { user } = useSession();
  const open = useUnsettledOrders().filter(({ status }) => !hasEnded(status));
  const deletion = useMutation({ mutationFn: deleteMyData, onSuccess: onClose });
  return (
    <ConfirmDialog
      visible
      title="Delete your data?"
      confirmLabel="Delete my data"
      cancelLabel="Keep it"
      variant="danger"
      busy={deletion.isPending}
      error={deletion.error ? errorText(deletion.error) : undefined}
      onConfirm={() => deletion.mutate()}
      onClose={onClose}
    >
      <Text weight="bold">{`${user ? FOR_ACCOUNT : FOR_GUEST} This cannot be undone.`}</Text>
      {open.length > 0 && <Banner tone="warning" message={open.map(fateOf).join(' ')} />}
      {CONSEQUENCES.map((consequence) => (
        <Text key={consequence} color="muted">
          {consequence}
        </Text>
      ))}
    </ConfirmDialog>
  );
}
