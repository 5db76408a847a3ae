import { formatRupees, type Bill, type CartLine } from '@chicken-mutton/core';
import type { ReactElement } from 'react';
import { BillSummary } from '@/components/orders/BillSummary';
import { OrderLines } from '@/components/orders/OrderLines';
import { Divider } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { clearSetback } from '@/store/placement';

interface NewTotalDialogProps {
  message: string;
  lines: CartLine[];
  bill: Bill;
  onAgree: (lines: CartLine[], bill: Bill) => void;
}

/** The server's own figures, when they differ from the total that the customer saw. */
export function NewTotalDialog({ message, lines, bill, onAgree }: NewTotalDialogProps): ReactElement {
  return (
    <ConfirmDialog
      visible
      title="The total has changed"
      message={`${message} Nothing has been ordered yet.`}
      confirmLabel={`Order for ${formatRupees(bill.totalPaise)}`}
      onConfirm={() => onAgree(lines, bill)}
      onClose={clearSetback}
    >
      <OrderLines lines={lines} />
      <Divider />
      <BillSummary bill={bill} />
    </ConfirmDialog>
  );
}
