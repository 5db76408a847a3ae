import { phone } from '../phone';

export function defineTask(name: string, run: (body: object) => unknown) {
  phone.process.tasks.set(name, run);
}

export async function isAvailableAsync() {
  return phone.backgroundLocationWorks;
}
