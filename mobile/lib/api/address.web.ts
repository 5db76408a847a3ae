const DEVELOPMENT_PORT = 4000;

/** The server also serves the web app, except under Expo's development server. */
export function serverOrigin(): string {
  // Pages are rendered once at build time, where there is no location.
  if (typeof location === 'undefined') return '';
  return __DEV__ ? `http://${location.hostname}:${DEVELOPMENT_PORT}` : location.origin;
}
