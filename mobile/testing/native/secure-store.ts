import { phone, whileAppRuns } from '../phone';

const native = whileAppRuns();

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'after first unlock';

export const getItemAsync = native((key: string) => {
  if (phone.failingKeychainReads === 0) return phone.keychain.get(key) ?? null;
  phone.failingKeychainReads--;
  throw new Error('User interaction is not allowed.');
});

export const setItemAsync = native((key: string, value: string, options: object) => {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  phone.keychain.set(key, value);
  phone.keychainOptions.set(key, options);
});

export const deleteItemAsync = native((key: string) => void phone.keychain.delete(key));
