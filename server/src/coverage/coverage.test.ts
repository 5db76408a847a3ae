import { expect, test } from 'vitest';
import { openPune } from '../testing/fixtures';

test('a PIN code is served, not served, or served by a kitchen that is closed just now', async () => {
  const { server, kitchen } = await openPune();
  const check = async (query: string) => (await server.as().get(`/coverage?${query}`)).body;

  const pune = await check('pincode=411%20001');
  expect(pune).toMatchObject({
    served: true,
    city: 'Pune',
    state: 'Maharashtra',
    minOrderPaise: 25000,
    deliveryFeePaise: 3000,
  });
  expect(await check('pincode=302001')).toMatchObject({
    ...{ served: false, kitchenClosed: false, kitchenId: null, browseKitchenId: pune.kitchenId },
    cities: ['Hyderabad', 'Lucknow', 'Pune'],
  });
  expect(await check('pincode=4110')).toMatchObject({ code: 'invalid_input', field: 'pincode' });
  await kitchen.patch('/kitchen', { open: false });
  expect(await check('pincode=411001')).toMatchObject({
    served: false,
    kitchenClosed: true,
    kitchenId: pune.kitchenId,
  });
});

test('a position picks the nearest centre within 5 km', async () => {
  const { server } = await openPune();
  const { lat, lng } = (await server.as().get('/coverage?pincode=411001')).body;
  const eastBy = async (degrees: number) => (await server.as().get(`/coverage?lat=${lat}&lng=${lng + degrees}`)).body;

  expect(await eastBy(0.045)).toMatchObject({ served: true, pincode: '411001' });
  expect(await eastBy(0.05)).toMatchObject({ served: false, pincode: null });
});
