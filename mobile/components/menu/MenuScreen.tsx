import type { Coverage } from '@chicken-mutton/core';
import { router } from 'expo-router';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { OrdersOnTheirWay } from '@/components/tracking/OrdersOnTheirWay';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { useOpeningRefresh } from '@/lib/coverage/hooks';
import { useMenu } from '@/lib/menu/hooks';
import { CartBar } from './CartBar';
import { useMenuLayout } from './layout';
import { MenuBrowser } from './MenuBrowser';
import { MenuHeader } from './MenuHeader';
import { MenuSkeleton } from './MenuSkeleton';

export function MenuScreen({ area }: { area: Coverage }): ReactElement {
  const { data: menu, error, refetch } = useMenu(area.browseKitchenId);
  useOpeningRefresh(area, menu);
  const layout = useMenuLayout();
  const [query, setQuery] = useState('');
  // A keystroke shows in the next frame, and the results follow it.
  const listedQuery = useDeferredValue(query);

  function body(): ReactElement {
    if (menu && menu.dishes.length > 0) {
      return (
        <MenuBrowser key={menu.kitchen.id} area={area} menu={menu} query={listedQuery} onQuery={setQuery} {...layout} />
      );
    }
    if (menu || !area.browseKitchenId) {
      return (
        <EmptyState
          icon={CookingPot}
          title="No dishes here yet"
          message="The menu is still being written. Look in again soon, or try another area."
          action={{ label: 'Change area', onPress: () => router.push('/area') }}
        />
      );
    }
    return error ? <ErrorState error={error} onRetry={refetch} /> : <MenuSkeleton {...layout} />;
  }

  return (
    <Screen
      title="Menu"
      headerTone="brand"
      header={<MenuHeader area={area} query={query} onQuery={setQuery} wide={layout.columns === 2} />}
      banner={menu && <OfflineBanner message="This is the saved menu. Reconnect to order." />}
      scroll={false}
      wide
    >
      {/* With dishes, these scroll away at the head of the list. */}
      {!menu?.dishes.length && (
        <View className="px-gutter">
          <OrdersOnTheirWay />
        </View>
      )}
      {body()}
      <CartBar area={area} menu={menu} />
    </Screen>
  );
}
