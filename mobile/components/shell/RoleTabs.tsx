import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '@/components/ui/classes';
import { AboveTabBar, TabBar, type Tab } from '@/components/ui/TabBar';

/** A browser only stacks a visited tab behind the open one, where the keyboard would still reach its controls. */
function TabScene({ children }: { children: ReactNode }): ReactElement {
  return <View className={classes('flex-1', !useIsFocused() && 'web:invisible')}>{children}</View>;
}

export function RoleTabs({ tabs }: { tabs: Tab[] }): ReactElement {
  return (
    <AboveTabBar value>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        tabBar={(props) => <TabBar {...props} tabs={tabs} />}
      >
        {tabs.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </AboveTabBar>
  );
}
