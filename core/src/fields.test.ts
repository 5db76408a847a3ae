import { expect, test } from 'vitest';
import { FIELDS } from './fields';

test.each([
  '9876543210',
  '09876543210',
  '+91 98765-43210',
  '919876543210',
  '0091 (98765) 43210',
  '+91 0 98765 43210',
  'tel:+919876543210',
  '\u202a+91\u00a098765\u201143210\u202c',
  '९८७६५४३२१०',
  '௯௮௭௬௫௪௩௨௧௦',
])('%s is one phone number', (typed) => {
  expect(FIELDS.phone(typed)).toEqual({ ok: true, value: '9876543210' });
});

test('a number that itself starts with 91 keeps those digits', () => {
  expect(FIELDS.phone('9198765432')).toEqual({ ok: true, value: '9198765432' });
});

test.each(['98765', '1234567890', '+44 7700 900123', '98765432101', '98765abc10'])(
  '%s is no mobile number',
  (typed) => {
    expect(FIELDS.phone(typed)).toMatchObject({ ok: false });
  },
);

test('PIN codes and e-mails are read as people paste them', () => {
  for (const typed of ['411 001', '411-001', '४११००१'])
    expect(FIELDS.pincode(typed)).toEqual({ ok: true, value: '411001' });
  for (const typed of [' Asha@Example.COM ', 'mailto:asha@example.com', 'Asha Rao <asha@example.com>']) {
    expect(FIELDS.email(typed)).toEqual({ ok: true, value: 'asha@example.com' });
  }
  expect(FIELDS.pincode('41100')).toMatchObject({ ok: false });
  expect(FIELDS.email('a@example.com, b@example.com')).toMatchObject({ ok: false });
});

test('text keeps every script and its joiners, and loses what no database can store', () => {
  expect(FIELDS.name('  ശ്രീനിവാസന്\u200d \n 🍗\u0000\ud800')).toEqual({ ok: true, value: 'ശ്രീനിവാസന്\u200d 🍗' });
  expect(FIELDS.name(' \u200b ')).toEqual({ ok: false, message: 'Enter your name.' });
  expect(FIELDS.note('x'.repeat(301))).toEqual({ ok: false, message: 'Keep the note within 300 characters.' });
});
