import type { Order, RiderQueue } from '@chicken-mutton/core';
import Bike from 'lucide-react-native/icons/bike';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { CarriedCard, ReadyCard } from './OrderCards';

interface Section {
  title: string;
  count: number;
}

type Row = Section | Order;

const isSection = (row: Row): row is Section => 'count' in row;
const keyOf = (row: Row): string => (isSection(row) ? row.title : row.id);
const section = (title: string, orders: Order[]): Row[] =>
  orders.length > 0 ? [{ title, count: orders.length }, ...orders] : [];

const CONTENT_STYLE = { paddingTop: 8, paddingBottom: 12 };
// An order just picked up belongs in view at the top.
const NO_ANCHOR = { disabled: true };

function SectionHeading({ title, count }: Section): ReactElement {
  return (
    <View className="flex-row items-center gap-2 px-1 pt-2">
      <Text variant="strong" level={2} className="flex-1">
        {title}
      </Text>
      <Badge label={String(count)} />
    </View>
  );
}

export function NothingToPickUp(): ReactElement {
  return <EmptyState icon={Bike} title="Nothing to pick up" message="Orders appear here as soon as they are ready." />;
}

interface ShiftListProps {
  shift: RiderQueue;
  pickingUp: Order | undefined;
  onPickUp: (order: Order) => void;
}

export function ShiftList({ shift: { active, ready }, pickingUp, onPickUp }: ShiftListProps): ReactElement {
  function draw(row: Row): ReactElement {
    if (isSection(row)) return <SectionHeading {...row} />;
    if (row.status === 'ready') return <ReadyCard order={row} pickingUp={pickingUp} onPickUp={onPickUp} />;
    return <CarriedCard order={row} disabled={Boolean(pickingUp)} />;
  }

  return (
    <List
      data={[...section('On the road', active), ...section('Ready for pick-up', ready)]}
      tabIndex={0}
      keyExtractor={keyOf}
      getItemType={(row) => (isSection(row) ? 'section' : row.status)}
      renderItem={({ item }) => <View className="px-gutter pb-3">{draw(item)}</View>}
      ListFooterComponent={ready.length === 0 ? NothingToPickUp : null}
      maintainVisibleContentPosition={NO_ANCHOR}
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}
