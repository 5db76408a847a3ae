import Motorbike from 'lucide-react-native/icons/motorbike';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { classes } from '@/components/ui/classes';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, shadows } from '@/constants/theme';

interface PlacePinProps {
  icon: Glyph;
  label: string;
  /** The place that the map is about. */
  main?: boolean;
}

export function PlaceDot({ icon, main = false }: Omit<PlacePinProps, 'label'>): ReactElement {
  return (
    <View
      className={classes(
        'h-9 w-9 items-center justify-center rounded-full border-2',
        main ? 'border-white bg-ink' : 'border-mist bg-white',
      )}
      style={shadows.raised}
    >
      <Icon icon={icon} size={17} color={main ? 'white' : 'ink'} strokeWidth={2.25} />
    </View>
  );
}

/** Android cuts a marker off at its box, so the box is large enough for the label and has the dot at its centre. */
export function PlacePin({ label, ...dot }: PlacePinProps): ReactElement {
  return (
    <View role="img" aria-label={label} className="h-[88px] w-28 items-center justify-center">
      <PlaceDot {...dot} />
      <View className="absolute bottom-0.5 rounded-full bg-white px-2 py-0.5" style={shadows.raised}>
        <Text variant="caption" weight="bold" numberOfLines={1} maxFontSizeMultiplier={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function RiderDot({ stale = false }: { stale?: boolean }): ReactElement {
  return (
    <View
      className={classes(
        'h-10 w-10 items-center justify-center rounded-full border-[3px] border-white',
        stale ? 'bg-hint' : 'bg-brand',
      )}
      style={shadows.raised}
    >
      <Icon icon={Motorbike} size={20} color="white" strokeWidth={2.25} />
    </View>
  );
}

/** The pointer turns as a view, because Apple's map cannot rotate a marker. */
export function RiderPin({ heading, stale }: { heading: number | null; stale: boolean }): ReactElement {
  return (
    <View role="img" aria-label="Rider" className="h-[72px] w-[72px] items-center justify-center">
      {!stale && <View className="absolute h-14 w-14 rounded-full bg-brand opacity-20" />}
      {heading !== null && (
        <View testID="rider-heading" className="absolute inset-0" style={{ transform: [{ rotate: `${heading}deg` }] }}>
          <Svg width={72} height={72}>
            <Path
              d="M36 4 46 20H26Z"
              fill={stale ? colors.hint : colors.brand}
              stroke={colors.white}
              strokeWidth={2}
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      )}
      <RiderDot stale={stale} />
    </View>
  );
}
