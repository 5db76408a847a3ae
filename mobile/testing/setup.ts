import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { AppState, BackHandler, Linking } from 'react-native';
import { closeApp } from './app';
import { phone } from './phone';
import { stopTimers, trackTimers } from './timers';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// jest-expo plays Expo Go, where these tests play an installed app.
jest.mock('expo/src/environment/ExpoGo', () => ({
  isRunningInExpoGo: () => false,
  getExpoGoProjectConfig: () => null,
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `chickenmutton://${path}`,
}));

// Nothing is laid out here, so lists are told that they have a tall window.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(3000),
    measureFirstChildLayout: box(3000),
    measureItemLayout: box(100),
  };
});

// React Native loads these on each use, so a launch would otherwise get new copies without the changes below.
for (const [name, value] of Object.entries({ AppState, BackHandler, Linking })) {
  Object.defineProperty(jest.requireActual('react-native'), name, { value });
}
Object.defineProperty(AppState, 'currentState', { get: () => phone.appState });
AppState.addEventListener = (event, listener) => phone.listen(event === 'change' ? 'appState' : event, listener) as any;
BackHandler.addEventListener = (_event, listener) => phone.listen('back', listener);
Linking.openURL = async (url) => void phone.openedUrls.push(url);
Linking.addEventListener = (event, listener) => phone.listen(event, listener) as any;

process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
// With an empty cache, a wait for a lazily loaded screen includes compiling its libraries.
configure({ asyncUtilTimeout: 60_000 });

trackTimers();
afterAll(stopTimers);

afterEach(async () => {
  await closeApp();
  phone.factoryReset();
});
