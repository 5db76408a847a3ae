export { SplashScreen as default } from '@/components/coverage/SplashScreen';
