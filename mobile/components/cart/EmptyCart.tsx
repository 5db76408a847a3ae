import { router } from 'expo-router';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';

export function EmptyCart(): ReactElement {
  return (
    <EmptyState
      icon={ShoppingBag}
      title="Your cart is empty"
      message="Pick a biryani, a curry or a kebab, and it will wait for you here."
      action={{ label: 'Browse the menu', onPress: () => router.dismissTo('/home') }}
    />
  );
}
