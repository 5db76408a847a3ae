import { STATUS_LABELS, type Order } from '@chicken-mutton/core';
import { useMemo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { List, type ListRef } from '@/components/ui/List';
import { classes } from '@/components/ui/classes';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { Lane } from '@/lib/kitchen/lanes';
import { LaneDot, LaneHeading } from './LaneParts';
import { Ticket, type OnMove } from './Ticket';

type Row = Lane | Order;

const isHeading = (row: Row): row is Lane => 'orders' in row;
// The list holds its place by key, and must not follow a ticket into its next lane.
const keyOf = (row: Row): string => (isHeading(row) ? row.name : `${row.status} ${row.id}`);

function LaneShortcut({ lane: { name, orders }, onPress }: { lane: Lane; onPress: () => void }): ReactElement {
  return (
    <Tappable
      aria-label={`${orders.length} ${STATUS_LABELS[name]}`}
      onPress={onPress}
      className={classes(
        'min-h-target grow items-center rounded-control border px-1 py-1.5',
        name === 'placed' && orders.length > 0 ? 'border-brand bg-brand-tint' : 'border-line bg-white',
      )}
    >
      <View className="flex-row items-center gap-1.5">
        <LaneDot name={name} />
        <Text variant="heading">{orders.length}</Text>
      </View>
      <Text variant="caption" weight="semibold" color="muted">
        {STATUS_LABELS[name]}
      </Text>
    </Tappable>
  );
}

/** A phone's board: one list, under counts that jump to their lane. */
export function StackedLanes({ lanes, onMove }: { lanes: Lane[]; onMove: OnMove }): ReactElement {
  const list = useRef<ListRef<Row>>(null);
  const rows = useMemo(() => lanes.flatMap((lane): Row[] => [lane, ...lane.orders]), [lanes]);
  // Not animated: the list, holding its place as tickets come and go, would stop the scroll half-way.
  const jumpTo = (lane: Lane): void => void list.current?.scrollToIndex({ index: rows.indexOf(lane), animated: false });
  return (
    <>
      <View className="flex-row flex-wrap gap-1.5 px-gutter pb-2">
        {lanes.map((lane) => (
          <LaneShortcut key={lane.name} lane={lane} onPress={() => jumpTo(lane)} />
        ))}
      </View>
      <List
        ref={list}
        data={rows}
        keyExtractor={keyOf}
        getItemType={(row) => (isHeading(row) ? 'heading' : 'ticket')}
        renderItem={({ item }) =>
          isHeading(item) ? (
            <View className="px-gutter">
              <LaneHeading lane={item} />
            </View>
          ) : (
            <View className="px-gutter pb-3">
              <Ticket order={item} onMove={onMove} />
            </View>
          )
        }
      />
    </>
  );
}
