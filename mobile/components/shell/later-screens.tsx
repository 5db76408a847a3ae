import type { ReactElement } from 'react';
import { SignInScreen } from '@/components/accounts/SignInScreen';
import { AddressFormScreen } from '@/components/addresses/AddressFormScreen';
import { AddressesScreen } from '@/components/addresses/AddressesScreen';
import { CartScreen } from '@/components/cart/CartScreen';
import { CheckoutScreen } from '@/components/checkout/CheckoutScreen';
import { CheckoutSync } from '@/components/checkout/CheckoutSync';
import { AreaScreen } from '@/components/coverage/AreaScreen';
import { KitchenBoardScreen } from '@/components/kitchen/KitchenBoardScreen';
import { KitchenLiveSync } from '@/components/kitchen/KitchenLiveSync';
import { KitchenMenuScreen } from '@/components/kitchen/KitchenMenuScreen';
import { OrdersScreen } from '@/components/orders/OrdersScreen';
import { HelpScreen } from '@/components/profile/HelpScreen';
import { ProfileScreen } from '@/components/profile/ProfileScreen';
import { SettingsScreen } from '@/components/profile/SettingsScreen';
import { RiderHomeScreen } from '@/components/rider/RiderHomeScreen';
import { RiderLiveSync } from '@/components/rider/RiderLiveSync';
import { TripScreen } from '@/components/rider/TripScreen';
import { CustomerLiveSync } from '@/components/tracking/CustomerLiveSync';
import { TrackingScreen } from '@/components/tracking/TrackingScreen';
import { HomeScreen } from './HomeScreen';
import { NotFoundScreen } from './NotFoundScreen';

/**
 * Everything past the first screen, as one download on the web. With a chunk for each route, Metro would move
 * whatever two routes share into the first screen's bundle. A screen's modules still run only when it first shows.
 */
export const laterScreens = {
  signIn: (): ReactElement => <SignInScreen />,
  area: (): ReactElement => <AreaScreen />,
  home: (): ReactElement => <HomeScreen />,
  cart: (): ReactElement => <CartScreen />,
  checkout: (): ReactElement => <CheckoutScreen />,
  tracking: (): ReactElement => <TrackingScreen />,
  orders: (): ReactElement => <OrdersScreen />,
  addresses: (): ReactElement => <AddressesScreen />,
  addressForm: (): ReactElement => <AddressFormScreen />,
  profile: (): ReactElement => <ProfileScreen />,
  settings: (): ReactElement => <SettingsScreen />,
  help: (): ReactElement => <HelpScreen />,
  kitchenBoard: (): ReactElement => <KitchenBoardScreen />,
  kitchenMenu: (): ReactElement => <KitchenMenuScreen />,
  riderHome: (): ReactElement => <RiderHomeScreen />,
  trip: (): ReactElement => <TripScreen />,
  notFound: (): ReactElement => <NotFoundScreen />,
  customerSync: (): ReactElement => (
    <>
      <CustomerLiveSync />
      <CheckoutSync />
    </>
  ),
  kitchenSync: (): ReactElement => <KitchenLiveSync />,
  riderSync: (): ReactElement => <RiderLiveSync />,
};
