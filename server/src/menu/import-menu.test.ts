import { expect, test } from 'vitest';
import { startWithOwner } from '../testing/owner-files';
import { findDish, signIn, STAFF } from '../testing/people';
import { exportMenu } from './export-menu';
import { importKitchens } from './import-kitchens';
import { importMenu } from './import-menu';

const MENU = `category,name,portion,price
CHICKEN,chicken seekh  kebab,Full,Rs. 220
mutton,Dalcha,full,"1,200"
mutton,Dalcha,half,329.5`;

async function setUp() {
  const { server, owner, save } = await startWithOwner();
  const { kitchenId } = await findDish(server, 'Chicken Seekh Kebab');
  return {
    ...{ server, owner, save, kitchenId },
    load: async (csv, options = {}) => importMenu(owner, await save(csv), { kitchen: 'pune', ...options }),
    menu: async () => (await server.as().get(`/kitchens/${kitchenId}/menu`)).body,
  };
}

test('a menu file is the whole menu: dishes keep their ids, and open apps hear of it', async () => {
  const { server, owner, load, menu } = await setUp();
  const before = await menu();
  const original = await exportMenu(owner.db, 'Pune');
  const socket = await server.connect((await signIn(server, STAFF.kitchen)).token);
  const heard = new Promise((resolve) => socket.once('menu', resolve));

  const { changes } = await load(MENU);
  await server.advance(0);

  const kebab = before.dishes.find(({ name }) => name === 'Chicken Seekh Kebab');
  expect(await heard).toEqual({ kitchenId: before.kitchen.id });
  expect((await menu()).dishes).toMatchObject([
    { id: kebab.id, description: kebab.description, portions: [{ name: 'full', pricePaise: 22000 }] },
    { name: 'Dalcha', available: true, portions: [{ pricePaise: 32950 }, { pricePaise: 120000 }] },
  ]);
  expect(changes.slice(0, 2)).toEqual([
    { kind: 'changed', name: 'chicken seekh kebab', detail: expect.stringContaining('full ₹200 → ₹220') },
    { kind: 'added', name: 'Dalcha', detail: 'half ₹329.50, full ₹1,200' },
  ]);
  expect(changes.filter(({ kind }) => kind === 'retired')).toHaveLength(before.dishes.length - 1);
  expect(await findDish(server, 'Mutton Nihari', '500001')).toBeDefined();
  expect(await load(MENU)).toMatchObject({ changes: [], unchanged: 2 });

  await load(original);
  expect(await menu()).toEqual(before);
});

test('a dry run and a bad file change nothing', async () => {
  const { load, menu } = await setUp();
  const before = await menu();
  const bad = `category,name,portion,price,heat,serves
fish,Pomfret,full,300,,
mutton,Paya,full,300,mild,
mutton,Paya,half,200,hot,
mutton,paya,full,310,,
mutton,Raan,full,900,,02-Mar`;

  expect((await load(MENU, { dryRun: true })).changes).toContainEqual(expect.objectContaining({ name: 'Dalcha' }));
  expect((await load(bad).catch(({ message }) => message)).split('\n').slice(1)).toEqual([
    '  Row 2, column "category": "fish" is not chicken or mutton.',
    expect.stringContaining('Row 4, column "heat": This differs from row 3'),
    '  Row 5, column "portion": The full Paya is also in row 3.',
    expect.stringMatching(/Row 6, column "serves".*turned it into a date/),
  ]);
  await expect(load(MENU, { kitchen: 'Puna' })).rejects.toThrow('The kitchens are: Pune, Hyderabad, Lucknow.');
  expect(await menu()).toEqual(before);
});

test("imports leave the kitchen's switches alone unless the file sets them", async () => {
  const { server, owner, save, load, menu } = await setUp();
  const cook = await signIn(server, STAFF.kitchen);
  const dalcha = (available) => `category,name,portion,price,available\nmutton,Dalcha,full,300,${available}`;
  await load(MENU);
  await cook.patch(`/dishes/${(await findDish(server, 'Dalcha')).id}`, { available: false });
  await cook.patch('/kitchen', { open: false });

  await load(MENU.replace('329.5', '340'));
  await load(dalcha(''));
  await importKitchens(owner, await save('name,lat,lng\nPune,18.52,73.85'));
  expect(await menu()).toMatchObject({ kitchen: { open: false, lat: 18.52 }, dishes: [{ available: false }] });

  await load(dalcha('Yes'));
  expect((await menu()).dishes).toMatchObject([{ available: true }]);
});

test('an exported menu imports unchanged, and none of its text runs as a formula', async () => {
  const { owner, load, menu } = await setUp();
  await load(`category,name,portion,price,description,serves,allergens,available
chicken,=1+1,half,100,"@home, ""तीखा""",2-3,None,no
chicken,=1+1,full,199.99,,,,
mutton,+Paya,full,300,''-ish,1,"Milk; wheat",`);
  const before = await menu();

  const csv = await exportMenu(owner.db, 'Pune');

  expect(before.dishes).toMatchObject([
    { name: '=1+1', description: '@home, "तीखा"', allergens: [], portions: [{ serves: '2-3' }, { serves: null }] },
    { name: '+Paya', description: "'-ish", allergens: ['milk', 'wheat'] },
  ]);
  expect(csv).toMatch(/^\ufeffcategory,/);
  expect(csv).not.toMatch(/(^|,)"?[=+@-]/m);
  expect(await load(csv)).toEqual({ changes: [], unchanged: 2, notes: [] });
  expect(await menu()).toEqual(before);
});

test('kitchens take their hours in Indian time, past midnight too', async () => {
  const { server, owner, save, menu } = await setUp();
  const file = await save(`Kitchen,Latitude,Longitude,Phone,Timings,FSSAI No.,GST
PUNE,18.5153° N,"73,8568",020-2612 3456,"12 pm - 3 pm, 8 pm - 1 am",11111111111111.0,27bbbbb1111b1z1
Nashik,20,73.78,,,,`);

  const { changes } = await importKitchens(owner, file);

  expect(changes.map(({ kind, name }) => `${kind} ${name}`)).toEqual(['changed PUNE', 'added Nashik']);
  expect((await importKitchens(owner, file)).changes).toEqual([]);
  const kitchen = { phone: '2026123456', fssai: '11111111111111', gstin: '27BBBBB1111B1Z1', lng: 73.8568 };
  expect((await menu()).kitchen).toMatchObject({ ...kitchen, takingOrders: false });
  // From 7 pm to half past midnight.
  await server.advance(5.5 * 3_600_000);
  expect((await menu()).kitchen.takingOrders).toBe(true);

  const bad = await save('name,lat,lng,fssai\nAgra,78,27.1,1.11111E+13\nGoa,15,74,\ngoa,15,74,');
  await expect(importKitchens(owner, bad)).rejects.toThrow(/swapped.*format the column as text.*also in row 3/s);
});
