export { KitchenBoardScreen as default } from '@/components/kitchen/KitchenBoardScreen';
