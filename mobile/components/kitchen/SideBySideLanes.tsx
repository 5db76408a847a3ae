import { STATUS_LABELS } from '@chicken-mutton/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import type { Lane } from '@/lib/kitchen/lanes';
import { LaneHeading } from './LaneParts';
import { Ticket, type OnMove } from './Ticket';

// An older order that joins a lane goes to its top, and must not be scrolled out of sight.
const STAY_AT_OFFSET = { disabled: true };

function LaneColumn({ lane, onMove }: { lane: Lane; onMove: OnMove }): ReactElement {
  return (
    <View role="region" aria-label={STATUS_LABELS[lane.name]} className="flex-1 rounded-card bg-fill px-1.5">
      <LaneHeading lane={lane} />
      <List
        data={lane.orders}
        tabIndex={0}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={STAY_AT_OFFSET}
        renderItem={({ item }) => (
          <View className="pb-2">
            <Ticket order={item} onMove={onMove} />
          </View>
        )}
        ListEmptyComponent={
          <Text variant="label" color="muted" className="py-8 text-center">
            Nothing here
          </Text>
        }
      />
    </View>
  );
}

interface SideBySideLanesProps {
  lanes: Lane[];
  /** For an upright tablet, where four in a row would be too narrow. */
  twoByTwo: boolean;
  onMove: OnMove;
}

/** A tablet's board: each lane scrolls by itself. */
export function SideBySideLanes({ lanes, twoByTwo, onMove }: SideBySideLanesProps): ReactElement {
  const rows = twoByTwo ? [lanes.slice(0, 2), lanes.slice(2)] : [lanes];
  return (
    <>
      {rows.map((row, index) => (
        <View key={index} className="flex-1 flex-row gap-2 px-gutter pb-2">
          {row.map((lane) => (
            <LaneColumn key={lane.name} lane={lane} onMove={onMove} />
          ))}
        </View>
      ))}
    </>
  );
}
