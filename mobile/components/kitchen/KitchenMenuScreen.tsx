import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ErrorState } from '@/components/ui/ErrorState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { useMenu } from '@/lib/menu/hooks';
import { useSession } from '@/store/session';
import { StockList } from './menu/StockList';

export function KitchenMenuScreen(): ReactElement {
  const { data: menu, error, refetch } = useMenu(useSession().user?.kitchenId);
  return (
    <Screen
      title="Menu"
      subtitle={menu?.kitchen.name}
      banner={menu && <OfflineBanner message="The switches will work again when you reconnect." />}
      scroll={false}
    >
      {menu ? (
        <StockList menu={menu} />
      ) : error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <View className="px-gutter pt-2">
          <SkeletonCards label="Loading the menu" count={4} />
        </View>
      )}
    </Screen>
  );
}
