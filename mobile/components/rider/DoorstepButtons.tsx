import { formatRupees, type Order } from '@chicken-mutton/core';
import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { confirmAtDoor } from '@/lib/rider/outbox';
import { showToast } from '@/store/toast';

export function DoorstepButtons({ order }: { order: Order }): ReactElement {
  const [blocked, setBlocked] = useState(false);
  const total = formatRupees(order.totalPaise);
  const cashDue = order.paymentStatus === 'cod_due';

  function deliver(): void {
    if (cashDue) return setBlocked(true);
    void confirmAtDoor(order, 'delivered');
    showToast(`Order #${order.number} delivered.`);
  }

  return (
    <>
      {cashDue && blocked && <Banner tone="danger" message={`Collect ${total} in cash and confirm it first.`} />}
      {cashDue && (
        <Button
          variant="tinted"
          icon={Banknote}
          label={`Cash collected ${total}`}
          onPress={() => void confirmAtDoor(order, 'cash')}
        />
      )}
      {order.paymentStatus === 'cod_collected' && <Banner tone="success" message={`You have collected ${total}.`} />}
      <Button variant="green" icon={Check} label="Delivered" onPress={deliver} />
    </>
  );
}
