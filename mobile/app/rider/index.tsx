export { RiderHomeScreen as default } from '@/components/rider/RiderHomeScreen';
