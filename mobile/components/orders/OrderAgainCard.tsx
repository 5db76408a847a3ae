import type { Order } from '@chicken-mutton/core';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DishPicture } from '@/components/menu/DishPicture';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useOnline } from '@/lib/api/online';
import { useOrderHistory } from '@/lib/orders/hooks';
import { useReorder } from '@/lib/reorder/hooks';
import { linesInBrief } from './labels';
import { ReorderDialog } from './ReorderDialog';
import { useOrderPicture } from './use-order-picture';

function OrderAgain({ order }: { order: Order }): ReactElement {
  const reordering = useReorder();
  const pictureOf = useOrderPicture();
  const busy = reordering.busyWith !== undefined;
  return (
    <>
      <Tappable
        aria-label={`Order again: ${linesInBrief(order)}`}
        aria-busy={busy}
        onPress={() => reordering.start(order)}
        className="mt-3 flex-row items-center gap-3 rounded-card border border-line bg-white p-2.5 pr-3"
      >
        <DishPicture dish={pictureOf(order)} className="h-12 w-12 rounded-control" />
        <View className="flex-1">
          <Text variant="strong">Order again</Text>
          <Text variant="label" weight="medium" color="muted" numberOfLines={2}>
            {linesInBrief(order)}
          </Text>
        </View>
        <View className="h-10 w-10 items-center justify-center rounded-full bg-brand-strong">
          {busy ? <Spinner color="white" /> : <Icon icon={RotateCcw} size={18} color="white" strokeWidth={2.5} />}
        </View>
      </Tappable>
      <ReorderDialog {...reordering} />
    </>
  );
}

/** The last delivered order, one tap from the cart. Takes no room when there is none, or offline. */
export function OrderAgainCard(): ReactElement | null {
  const online = useOnline();
  const order = useOrderHistory().data?.find(({ status }) => status === 'delivered');
  return order && online ? <OrderAgain order={order} /> : null;
}
