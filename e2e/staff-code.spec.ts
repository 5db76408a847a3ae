import { issueStaffCode } from '../server/src/accounts/codes';
import { findStaff } from '../server/src/accounts/staff';
import { loadSampleData } from '../server/src/demo/sample-data';
import { liveEdition } from '../server/src/live/edition';
import { createLog } from '../server/src/log';
import { type RunningServer, startServer } from '../server/src/server';
import { readSettings } from '../server/src/settings';
import { createScratchDatabase } from '../server/src/testing/databases';
import { STAFF } from '../server/src/testing/people';
import { testClock } from '../server/src/testing/test-server';
import { button, field, shown } from './support/checkout-steps';
import { inspect } from './support/inspect';
import { openTab } from './support/profile-steps';
import { test as base, expect } from './support/test';

/** A live server with no SMS or e-mail. The browser's header plays its TLS proxy. */
const test = base.extend<{ live: RunningServer }>({
  extraHTTPHeaders: { 'x-forwarded-proto': 'https' },
  live: async ({}, provide) => {
    const database = await createScratchDatabase('');
    const settings = readSettings({ ...database.environment, PORT: '0', TRUSTED_PROXY: '127.0.0.1' });
    const edition = await liveEdition(settings);
    const live = await startServer({ settings, edition, log: createLog('silent'), clock: testClock() });
    await loadSampleData(live.context, { photos: false });
    await provide(live);
    await live.close();
    await database.remove();
  },
  baseURL: ({ live }, provide) => provide(`http://127.0.0.1:${live.port}`),
});

test("on a live server that sends no codes, a cook signs in with the owner's code", async ({ page, live }) => {
  const cook = await findStaff(live.context.db, { channel: 'phone', address: STAFF.kitchen });
  const code = await issueStaffCode(live.context, cook.authSubject);
  await page.goto('/');
  await button(page, 'Sign in').click();
  await inspect(page, 'sign-in-no-channels', 'Accounts are not available yet');

  await button(page, 'I have a staff code').click();
  await inspect(page, 'sign-in-staff', 'Staff sign-in');
  await field(page, 'Mobile number').fill(STAFF.kitchen);
  await button(page, 'Enter code').click();
  await button(page, 'Back').click();
  await expect(field(page, 'Mobile number')).toHaveValue(STAFF.kitchen);
  await button(page, 'Enter code').click();

  await field(page, 'One-time code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText(/code/);
  await expect(button(page, /^Resend/)).toBeHidden();
  await field(page, 'One-time code').fill(code);
  await expect(page).toHaveURL('/kitchen');
  await expect(shown(page, 'No open orders')).toBeVisible();
});

test('on such a server a guest is not invited to an account that they cannot have', async ({ page }) => {
  await page.goto('/');
  await field(page, 'PIN code').fill('411001');
  await button(page, /^(See|Browse) the menu/).click();
  await openTab(page, 'Orders');
  await inspect(page, 'orders-no-accounts', 'Your orders show here');
  await openTab(page, 'Profile');
  await inspect(page, 'profile-no-accounts', 'You need no account to order here.');
  await button(page, 'Staff sign-in').click();
  await expect(page).toHaveURL('/sign-in');
});
