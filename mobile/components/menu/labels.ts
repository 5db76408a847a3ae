import { formatRupees, type Bone, type Category, type Dish, type Heat, type Portion } from '@chicken-mutton/core';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Drumstick from 'lucide-react-native/icons/drumstick';
import type { Glyph } from '@/components/ui/Icon';

export const CATEGORY_LABELS: Record<Category, string> = { chicken: 'Chicken', mutton: 'Mutton' };
export const CATEGORY_ICONS: Record<Category, Glyph> = { chicken: Drumstick, mutton: CookingPot };
export const HEAT_LABELS: Record<Heat, string> = { mild: 'Mild', medium: 'Medium', hot: 'Hot' };
export const BONE_LABELS: Record<Bone, string> = { 'bone-in': 'Bone-in', boneless: 'Boneless' };

export const countDishes = (count: number): string => `${count} ${count === 1 ? 'dish' : 'dishes'}`;

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** "450 g · Serves 1", or as much of it as the kitchen has said. */
export function portionFacts({ size, serves }: Portion): string {
  return [size, serves && `Serves ${serves}`].filter(Boolean).join(' · ');
}

/** "₹190 half, ₹340 full", or the bare price of a dish with one portion. */
export function priceList({ portions }: Dish): string {
  return portions
    .map(({ name, pricePaise }) => formatRupees(pricePaise) + (portions.length > 1 ? ` ${name}` : ''))
    .join(', ');
}
