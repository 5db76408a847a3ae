import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import type { DishFilter } from '@/lib/menu/listing';
import { capitalised } from './labels';

interface MenuChipsProps {
  /** The filters that this menu has the facts for. */
  offered: readonly DishFilter[];
  filters: readonly DishFilter[];
  onToggle: (filter: DishFilter) => void;
  groups: readonly string[];
  groupInView: string | undefined;
  onJump: (group: string) => void;
}

/** One row: the filters, then a chip for each group, with the one being read lit and kept in view. */
export const MenuChips = memo(function MenuChips(props: MenuChipsProps): ReactElement {
  const { offered, filters, onToggle, groups, groupInView, onJump } = props;
  const scroller = useRef<ScrollView>(null);
  const litChip = useRef<View>(null);
  const row = useRef<View>(null);
  const width = useRef(0);

  useEffect(() => {
    if (!row.current) return;
    litChip.current?.measureLayout(row.current, (left, _top, chipWidth) => {
      const x = groupInView === groups[0] ? 0 : left + (chipWidth - width.current) / 2;
      scroller.current?.scrollTo({ x: Math.max(0, x) });
    });
  }, [groupInView, groups]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
    >
      <View ref={row} collapsable={false} className="flex-row items-center gap-1.5 px-gutter py-1">
        {offered.map((filter) => (
          <Chip
            key={filter}
            role="checkbox"
            label={capitalised(filter)}
            icon={filters.includes(filter) ? SquareCheck : Square}
            selected={filters.includes(filter)}
            onPress={() => onToggle(filter)}
          />
        ))}
        {offered.length > 0 && groups.length > 0 && <View className="mx-0.5 h-6 w-px bg-mist" />}
        {groups.length > 0 && (
          <View role="radiogroup" aria-label="Jump to a group" className="flex-row gap-1.5">
            {groups.map((group) => (
              <View key={group} ref={group === groupInView ? litChip : undefined} collapsable={false}>
                <Chip role="radio" label={group} selected={group === groupInView} onPress={() => onJump(group)} />
              </View>
            ))}
          </View>
        )}
      </View>
    </ScrollView>
  );
});
