// Expo compiles this file alone; tsx lets it import the theme.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';
import { colors } from './constants/theme';
import { version } from './package.json';

const appId = process.env.APP_ID ?? 'com.chickenmutton.delivery';
const androidMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
// An iOS development build loads its code from this computer over plain HTTP.
const allowsLocalHttp = process.env.DEVELOPMENT_BUILD === '1';

const locationReason =
  'Your location shows whether we deliver to you and places the pin on your address. Riders share it with the customer during a delivery.';

const config: ExpoConfig = {
  name: 'Chicken Mutton',
  slug: 'chicken-mutton-delivery',
  scheme: 'chickenmutton',
  version,
  userInterfaceStyle: 'light',
  icon: './assets/brand/icon.png',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: allowsLocalHttp } },
  },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './assets/brand/adaptive-icon.png', backgroundColor: colors.brand },
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECORD_AUDIO',
      'android.permission.ACCESS_WIFI_STATE',
    ],
  },
  web: { output: 'static', favicon: './assets/brand/favicon.png' },
  extra: { hasAndroidMapsKey: Boolean(androidMapsKey) },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/brand/splash.png', imageWidth: 160, backgroundColor: colors.brand }],
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-notifications', { icon: './assets/brand/notification-icon.png', color: colors.brand }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: locationReason,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
  ],
};

/** The libraries' plugins also claim remote push and background fetch, neither of which the app uses. */
function withoutUnusedCapabilities(base: ExpoConfig): ExpoConfig {
  const withoutPush = withEntitlementsPlist(base, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
  return withInfoPlist(withoutPush, (plist) => {
    plist.modResults.UIBackgroundModes = ['location'];
    return plist;
  });
}

export default withoutUnusedCapabilities(config);
