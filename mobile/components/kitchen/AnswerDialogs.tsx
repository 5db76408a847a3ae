import { FIELDS, formatRupees, type Order } from '@chicken-mutton/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { itemsText } from '@/components/orders/labels';
import { Chip } from '@/components/ui/Chip';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useAnswer } from '@/lib/kitchen/answer';

const PREP_MINUTES = [10, 15, 20, 25, 30, 40, 60, 90];
const USUAL_PREP_MINUTES = 20;
const REASONS = ['A dish is sold out', 'Kitchen too busy', 'Closing soon', 'No rider available'];

interface AnswerDialogProps {
  order: Order;
  onClose: () => void;
}

export function AcceptDialog({ order, onClose }: AnswerDialogProps): ReactElement {
  const [prepMinutes, setPrepMinutes] = useState(USUAL_PREP_MINUTES);
  const { send, busy, error } = useAnswer(order, onClose);
  return (
    <ConfirmDialog
      visible
      title={`Accept order #${order.number}?`}
      message={`${itemsText(order.lines)} · ${formatRupees(order.totalPaise)}`}
      confirmLabel={`Accept · ${prepMinutes} min`}
      busy={busy}
      error={error}
      onConfirm={() => send({ status: 'accepted', prepMinutes })}
      onClose={onClose}
    >
      <Text variant="label">Preparation time</Text>
      <View role="radiogroup" aria-label="Preparation time" className="-mt-2 flex-row flex-wrap gap-x-2">
        {PREP_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            role="radio"
            label={`${minutes} min`}
            selected={minutes === prepMinutes}
            onPress={() => setPrepMinutes(minutes)}
          />
        ))}
      </View>
    </ConfirmDialog>
  );
}

export function RejectDialog({ order, onClose }: AnswerDialogProps): ReactElement {
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const { send, busy, error } = useAnswer(order, onClose);
  const reason = FIELDS.reason(typed);

  function reject(): void {
    setTried(true);
    if (reason.ok && !busy) send({ status: 'rejected', reason: reason.value });
  }

  return (
    <ConfirmDialog
      visible
      title={`Reject order #${order.number}?`}
      message={`The customer sees your reason${order.paymentStatus === 'paid' ? ' and is refunded' : ''}.`}
      cancelLabel="Keep order"
      confirmLabel="Reject order"
      variant="danger"
      busy={busy}
      error={error}
      onConfirm={reject}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label="Common reasons" className="flex-row flex-wrap gap-x-2">
        {REASONS.map((text) => (
          <Chip key={text} role="radio" label={text} selected={text === typed} onPress={() => setTyped(text)} />
        ))}
      </View>
      <Field
        label="Reason"
        placeholder="Pick one above, or type your own"
        value={typed}
        error={tried && !reason.ok ? reason.message : undefined}
        onChangeText={setTyped}
        onSubmitEditing={reject}
      />
    </ConfirmDialog>
  );
}
