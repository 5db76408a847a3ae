import { useWindowDimensions } from 'react-native';
import { maxWidths } from '@/constants/theme';
import type { CardSize } from './DishCard';

const TWO_COLUMNS_FROM = 720;

export interface MenuLayout {
  columns: 1 | 2;
  size: CardSize;
}

/** Large text needs the room of a wider screen, so widths are judged in units of the text's size. */
export function useMenuLayout(): MenuLayout {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, maxWidths.wide) / Math.max(1, fontScale);
  const columns = room >= TWO_COLUMNS_FROM ? 2 : 1;
  const cardWidth = room / columns;
  return { columns, size: cardWidth < 360 ? 'narrow' : cardWidth < 480 ? 'regular' : 'roomy' };
}
