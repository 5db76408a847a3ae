import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { createContext, type ReactElement } from 'react';
import { View } from 'react-native';
import { classes } from './classes';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** True for screens whose bottom safe area is already taken by the tab bar. */
export const AboveTabBar = createContext(false);

export interface Tab {
  /** The route's file name. */
  name: string;
  label: string;
  icon: Glyph;
}

export function TabBar({ tabs, state, navigation, insets }: BottomTabBarProps & { tabs: Tab[] }): ReactElement {
  const current = state.routes[state.index]?.name;
  return (
    <View role="navigation" className="border-t border-line bg-white" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-page flex-row self-center">
        {tabs.map(({ name, label, icon }) => {
          const selected = name === current;
          const color = selected ? 'brand-strong' : 'muted';
          return (
            <Tappable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              className="flex-1 items-center gap-0.5 rounded-control pb-1.5 pt-2"
            >
              <View
                className={classes(
                  'h-[30px] w-14 items-center justify-center rounded-full',
                  selected && 'bg-brand-soft',
                )}
              >
                <Icon icon={icon} color={color} strokeWidth={selected ? 2.25 : 2} />
              </View>
              <Text variant="caption" weight={selected ? 'bold' : 'semibold'} color={color}>
                {label}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}
