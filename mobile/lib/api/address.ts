import Constants from 'expo-constants';
import { DeviceProblem } from './errors';

const DEVELOPMENT_PORT = process.env.EXPO_PUBLIC_DEMO_PORT ?? 4000;

/** Where the server is, without a trailing slash. Throws when a release build has no HTTPS address. */
export function serverOrigin(): string {
  const configured = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '');
  if (__DEV__) {
    const expoHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? '127.0.0.1';
    return configured || `http://${expoHost}:${DEVELOPMENT_PORT}`;
  }
  if (!configured || !/^https:\/\//i.test(configured)) {
    throw new DeviceProblem(
      'This build has no secure server address. Build it again with EXPO_PUBLIC_API_URL=https://…',
    );
  }
  return configured;
}
