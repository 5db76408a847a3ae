export { TripScreen as default } from '@/components/rider/TripScreen';
