import type { ReactElement } from 'react';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { useMenu } from '@/lib/menu/hooks';
import { useSession } from '@/store/session';
import { KitchenAlerts } from './KitchenAlerts';
import { StockList } from './menu/StockList';

export function KitchenMenuScreen(): ReactElement {
  const { data: menu, error, refetch } = useMenu(useSession().user?.kitchenId);
  return (
    <Screen
      title="Menu"
      subtitle={menu?.kitchen.name}
      banner={<KitchenAlerts onMenuTab loaded={menu !== undefined} />}
      scroll={!menu}
    >
      {menu ? (
        <StockList menu={menu} />
      ) : error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <SkeletonCards label="Loading the menu" count={4} />
      )}
    </Screen>
  );
}
