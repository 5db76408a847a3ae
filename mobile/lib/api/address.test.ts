function originOf({ release, address }) {
  const development = __DEV__;
  process.env.EXPO_PUBLIC_API_URL = address;
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { hostUri: '192.0.2.7:8081' } }));
  const { serverOrigin } = jest.requireActual('./address');
  globalThis.__DEV__ = !release;
  try {
    return serverOrigin();
  } finally {
    globalThis.__DEV__ = development;
  }
}

test.each(['http://orders.example.in', 'HTTP://orders.example.in/https://', 'orders.example.in', ''])(
  'a release build refuses the server address "%s"',
  (address) => expect(() => originOf({ release: true, address })).toThrow('no secure server address'),
);

test('a release build takes an HTTPS address, with or without a trailing slash', () => {
  expect(originOf({ release: true, address: ' https://orders.example.in/ ' })).toBe('https://orders.example.in');
});

test('in development the server is looked for on the computer that runs Expo', () => {
  expect(originOf({ release: false, address: '' })).toBe('http://192.0.2.7:4000');
});
