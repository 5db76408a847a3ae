import { router, useFocusEffect } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Dialog } from '@/components/ui/Dialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { List } from '@/components/ui/List';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { errorText } from '@/lib/api/errors';
import { useOnline } from '@/lib/api/online';
import { useOrderHistory } from '@/lib/orders/hooks';
import { useReorder } from '@/lib/reorder/hooks';
import { formatDayAndClock } from '@/lib/time';
import { OrderBill } from './OrderBill';
import { PastOrderCard } from './PastOrderCard';
import { ReorderDialog } from './ReorderDialog';
import { useOrderPicture } from './use-order-picture';

const CONTENT_STYLE = { paddingTop: 8, paddingBottom: 12 };
// A new order belongs in view at the top, not hidden above the one that was first.
const NO_ANCHOR = { disabled: true };

export function OrderHistory(): ReactElement {
  const { data: orders, error, refetch, fetchNextPage, hasNextPage, isFetching, ...history } = useOrderHistory();
  const online = useOnline();
  const reordering = useReorder();
  const pictureOf = useOrderPicture();
  const [billId, setBillId] = useState<string>();
  // The tab stays mounted, and orders may have been placed from another device since it was last seen.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  if (!orders && error) return <ErrorState error={error} onRetry={refetch} retrying={isFetching} />;
  if (!orders) {
    return (
      <View className="px-gutter pt-2">
        <SkeletonCards label="Loading your orders" />
      </View>
    );
  }
  if (orders.length === 0) {
    return (
      <EmptyState
        icon={ReceiptText}
        title="No orders yet"
        message="Your orders will be listed here, each ready to order again."
        action={{ label: 'Browse the menu', onPress: () => router.navigate('/home') }}
      />
    );
  }

  async function loadOlder(): Promise<void> {
    if (!hasNextPage) return;
    // Asking during a refresh would either cancel it or be ignored.
    if (history.isRefetching) await refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  const billed = orders.find(({ id }) => id === billId);
  const older =
    error && !isFetching ? (
      <Banner
        tone="danger"
        title="Older orders did not load"
        message={errorText(error)}
        action={{ label: 'Try again', onPress: () => void loadOlder() }}
      />
    ) : (
      <SkeletonCards label="Loading older orders" count={1} />
    );

  return (
    <>
      <OfflineBanner message="These are your saved orders. Reconnect to reorder." />
      {online && history.isRefetchError && (
        <Banner
          compact
          tone="warning"
          title="This list may be out of date"
          action={{ label: 'Try again', onPress: () => void refetch() }}
          className="mx-gutter my-2"
        />
      )}
      <List
        data={orders}
        keyExtractor={({ id }) => id}
        renderItem={({ item: order }) => (
          <View className="px-gutter pb-3">
            <PastOrderCard
              order={order}
              picture={pictureOf(order)}
              reordering={reordering.busyWith === order.id}
              onBill={() => setBillId(order.id)}
              onReorder={() => reordering.start(order)}
            />
          </View>
        )}
        ListFooterComponent={hasNextPage ? <View className="px-gutter">{older}</View> : null}
        onEndReached={() => void loadOlder()}
        maintainVisibleContentPosition={NO_ANCHOR}
        contentContainerStyle={CONTENT_STYLE}
      />
      {billed && (
        <Dialog
          visible
          position="bottom"
          title={`Bill for order #${billed.number}`}
          message={formatDayAndClock(billed.createdAt)}
          onClose={() => setBillId(undefined)}
        >
          <OrderBill order={billed} />
        </Dialog>
      )}
      <ReorderDialog {...reordering} />
    </>
  );
}
