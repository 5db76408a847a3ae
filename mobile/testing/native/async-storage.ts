import { phone, whileAppRuns } from '../phone';

const native = whileAppRuns();

export default {
  getItem: native((key: string) => phone.storage.get(key) ?? null),
  setItem: native((key: string, value: string) => void phone.storage.set(key, value)),
  removeItem: native((key: string) => void phone.storage.delete(key)),
  getAllKeys: native(() => [...phone.storage.keys()]),
  multiRemove: native((keys: string[]) => keys.forEach((key) => phone.storage.delete(key))),
};
