import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { AboveTabBar, TabBar, type Tab } from '@/components/ui/TabBar';

export function RoleTabs({ tabs }: { tabs: Tab[] }): ReactElement {
  return (
    <AboveTabBar value>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} tabs={tabs} />}>
        {tabs.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </AboveTabBar>
  );
}
