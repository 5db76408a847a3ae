export { KitchenMenuScreen as default } from '@/components/kitchen/KitchenMenuScreen';
