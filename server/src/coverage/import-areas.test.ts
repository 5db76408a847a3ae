import { expect, test } from 'vitest';
import { startWithOwner } from '../testing/owner-files';
import { importAreas } from './import-areas';

const HEADINGS = 'PIN Code,City,State,Latitude,Longitude,Kitchen,Min. order,Delivery fee,Active';

async function setUp() {
  const { server, owner, save } = await startWithOwner();
  return {
    owner,
    load: async (rows, options?) => importAreas(owner, await save([HEADINGS, ...rows].join('\n')), options),
    cover: async (query) => (await server.as().get(`/coverage?${query}`)).body,
  };
}

test('areas are added, changed and switched off, and those left out stay', async () => {
  const { load, cover } = await setUp();
  expect((await cover('pincode=302001')).served).toBe(false);
  const rows = [
    '302 001,Jaipur,Rajasthan,26.91,75.81,lucknow,"₹1,000",free,',
    '"4,11,001",PUNE,Maharashtra,18.5115,73.8803,Pune,250,45/-,yes',
    '411002.0,Pune,Maharashtra,18.5153,73.8568,Pune,250,30,no',
  ];

  expect((await load(rows, { dryRun: true })).changes).toHaveLength(3);
  expect((await cover('pincode=302001')).served).toBe(false);
  const { changes, notes } = await load(rows);

  expect(changes).toEqual([
    { kind: 'added', name: '302001 Jaipur', detail: 'minimum ₹1,000, fee ₹0' },
    { kind: 'changed', name: '411001 Pune', detail: 'delivery fee' },
    { kind: 'retired', name: '411002 Pune', detail: 'active' },
  ]);
  expect(notes).toEqual([expect.stringContaining('still served: 14')]);
  expect(await cover('lat=26.9&lng=75.8')).toMatchObject({
    ...{ served: true, minOrderPaise: 100000, deliveryFeePaise: 0 },
    cities: ['Hyderabad', 'Jaipur', 'Lucknow', 'Pune'],
  });
  expect(await cover('pincode=411001')).toMatchObject({ deliveryFeePaise: 4500 });
  expect(await cover('pincode=411002')).toMatchObject({ served: false, city: 'Pune' });
  expect(await cover('pincode=411004')).toMatchObject({ served: true, deliveryFeePaise: 3000 });
  expect(await load(rows.map((row) => row.replace(/no$/, '')))).toMatchObject({ changes: [], unchanged: 3 });
});

test('one bad row stops them all', async () => {
  const { load, cover } = await setUp();

  const refusal = load([
    '302001,Jaipur,Rajasthan,26.91,75.81,Pune,250,30',
    '302001,Jaipur,Rajasthan,26.91,75.81,Lucknow,250,30',
    '30200,Jaipur,Rajasthan,26.91,75.81,Pune,250,30',
    '302003,Jaipur,Rajasthan,26.91,75.81,Jaipur,250,30',
  ]);

  await expect(refusal).rejects.toThrow(/Row 3.*also in row 2.*Row 4.*6-digit.*Row 5.*No kitchen is named "Jaipur"/s);
  expect((await cover('pincode=302001')).served).toBe(false);
});

test('a file too long for one statement goes in whole, and leaves no empty areas', async () => {
  const { owner, load, cover } = await setUp();
  const rows = (fee) =>
    Array.from({ length: 1_200 }, (_, at) => `${600001 + at},Town ${at},Kerala,10,76,Pune,250,${fee}`);

  await load(rows(30));
  await load(rows(40));

  expect(await cover('pincode=601200')).toMatchObject({ city: 'Town 1199', deliveryFeePaise: 4000 });
  expect(await owner.db.selectFrom('serviceAreas').select('id').execute()).toHaveLength(1_203);
});

test('two imports at once end as if one followed the other', async () => {
  const { server, owner, save } = await startWithOwner();
  const fileWith = (fee) => save(`${HEADINGS}\n302001,Jaipur,Rajasthan,26.91,75.81,Pune,250,${fee}`, `${fee}.csv`);
  const files = [await fileWith(10), await fileWith(20)];

  const kinds = (await Promise.all(files.map((file) => importAreas(owner, file)))).map(
    ({ changes }) => changes[0].kind,
  );

  expect(kinds.toSorted()).toEqual(['added', 'changed']);
  const { deliveryFeePaise } = (await server.as().get('/coverage?pincode=302001')).body;
  expect(deliveryFeePaise).toBe([1000, 2000][kinds.indexOf('changed')]);
});
