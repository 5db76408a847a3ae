import { router } from 'expo-router';

export function openTracking(orderId: string): void {
  router.push({ pathname: '/track', params: { id: orderId } });
}
