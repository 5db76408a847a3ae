import { phone } from '../phone';

export default {
  configure() {},
  addEventListener: (listener: () => void) => phone.listen('network', listener).remove,
};
