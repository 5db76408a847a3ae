import { initialsOf } from './initials';

test.each([
  ['asha', 'A'],
  ['Asha Devi rao', 'AR'],
  ['(Dr.) 🙂 Imran', 'DI'],
  ['प्रिया सिंह', 'पसिं'],
  ['కిరణ్ రావు', 'కిరా'],
  ['42', ''],
])('the initials of %s are "%s"', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
