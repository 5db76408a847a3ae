import type { Coverage } from '@chicken-mutton/core';
import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { classes } from '@/components/ui/classes';
import { Icon } from '@/components/ui/Icon';
import { SearchField } from '@/components/ui/SearchField';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';

const AreaButton = memo(function AreaButton({ area }: { area: Coverage }): ReactElement {
  const caption = area.kitchenId ? 'Delivering to' : 'Browsing from';
  const place = [area.city, area.pincode].filter(Boolean).join(' ') || 'Your location';
  return (
    <Tappable
      aria-label={`${caption} ${place}. Change area`}
      onPress={() => router.push('/area')}
      className="min-h-target shrink flex-row items-center gap-2 rounded-control"
    >
      <Icon icon={MapPin} size={22} color="white" />
      <View className="shrink">
        <Text variant="caption" color="white">
          {caption}
        </Text>
        <View className="flex-row items-center gap-1">
          <Text variant="heading" weight="extrabold" color="white" numberOfLines={1} className="shrink">
            {place}
          </Text>
          <Icon icon={ChevronDown} size={16} strokeWidth={3} color="white" />
        </View>
      </View>
    </Tappable>
  );
});

/** On anything narrower, the promise would cut the area's name short. */
const PROMISE_FROM = 360;

const PROMISE = (
  <Text variant="caption" weight="semibold" color="white" maxFontSizeMultiplier={1.2} className="text-right">
    {'Fresh, never frozen.\nDelivered hot.'}
  </Text>
);

interface MenuHeaderProps {
  area: Coverage;
  query: string;
  onQuery: (query: string) => void;
  /** Everything on one line, where there is room. */
  wide: boolean;
}

export function MenuHeader({ area, query, onQuery, wide }: MenuHeaderProps): ReactElement {
  const { width } = useWindowDimensions();
  const search = (
    <SearchField
      label="Search dishes"
      placeholder="Search biryani, kadai, kabab…"
      value={query}
      onChangeText={onQuery}
      className={wide ? 'flex-1' : undefined}
    />
  );
  return (
    <View className={classes('gap-1.5 px-gutter pb-3', wide ? 'pt-3' : 'pt-1.5')}>
      <View className={classes('flex-row items-center justify-between', wide ? 'gap-8' : 'gap-2')}>
        <AreaButton area={area} />
        {wide && search}
        {width >= PROMISE_FROM && PROMISE}
      </View>
      {!wide && search}
    </View>
  );
}
