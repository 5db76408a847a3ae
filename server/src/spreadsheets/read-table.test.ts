import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { scratchFolder } from '../testing/owner-files';
import { text } from './cells';
import { optional, readTable, required } from './read-table';
import { price } from './rupees';

const COLUMNS = { name: required(text(40), 'dish'), price: required(price), note: optional(text(40)) };
const HEADINGS = ['name', 'price', 'note'];
const CLEAN = [
  { name: 'Keema, dry', price: 120000, note: 'तीखा' },
  { name: 'Paya', price: 32950, note: null },
];

async function read(content, sheet?) {
  const { path } = await (await scratchFolder()).save(content);
  const { rows, problems } = await readTable({ path, sheet }, COLUMNS, 5);
  problems.throwIfAny();
  return rows.map(({ row, ...cells }) => cells);
}

const workbook = (sheets) => writeWorkbook(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();

async function editedWorkbook(edit) {
  const parts = unzipSync(await workbook({ Menu: [HEADINGS, ['Paya', 300, 7]] }));
  const name = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...parts, [name]: strToU8(edit(strFromU8(parts[name]))) });
}

test.each([
  ['commas', 'name,price,note\n"Keema, dry",1200,तीखा\nPaya,329.5,\n'],
  [
    'a title, semicolons and a mark',
    '\ufeffMenu, May;;\r\n;;\r\nName ;PRICE (₹);Note\r\nKeema, dry ;1.200,00;तीखा\r\n;;\r\nPaya;329,50;-',
  ],
  ['tabs and other headings', 'note\tDish\tCost\tprice_in_rs\rतीखा\tKeema,\u00a0dry\t1\t1,200\r\tPaya\t2\t329.50\r'],
  ['headings on every page', 'sep=|\nname|price|note\nKeema, dry|1200/-|तीखा\nname|price|note\nPaya|Rs 329.5\n'],
])('a file with %s gives the clean result', async (_, content) => {
  expect(await read(content)).toEqual(CLEAN);
});

test('a workbook is read from the sheet that has the headings', async () => {
  const data = [['May'], [], HEADINGS, ['Keema, dry', '1,200', 'तीखा'], ['Paya', 329.49999999999994]];
  expect(await read(await workbook({ Notes: [['Ask the butcher']], Menu: data }))).toEqual(CLEAN);

  const two = await workbook({ April: [HEADINGS, ['Old', 100]], May: data });
  await expect(read(two)).rejects.toThrow('April, May. Pick one with --sheet');
  expect(await read(two, 'may')).toEqual(CLEAN);
});

test('every problem is listed by the row that the spreadsheet shows', async () => {
  const message = await read('Title\nname,price,note\n\n,1.200,Hot\nPaya,ask\nRaan,ask\nMutton\n').catch(
    (error) => error.message,
  );

  expect(message.split('\n')).toEqual([
    expect.stringContaining('has 5 problems. Nothing was changed.'),
    '  Row 4, column "name": This cannot be blank.',
    expect.stringContaining('Row 4, column "price": "1.200" is ambiguous'),
    expect.stringContaining('Rows 5-6, column "price": "ask" is not one amount'),
    expect.stringContaining('Row 7: This row holds only "Mutton"'),
  ]);
});

test.each([
  ['name,price,note\nRaan,1,200\n', '1,200 looks like one amount'],
  ['name,price\nPaya,300,Raan\n', 'more cells than headings'],
  ['name,price\n"Paya,300\nRaan,900\n', 'row 2: a quotation mark'],
  ['name,cost\nPaya,300\n', 'no column is headed "price"'],
  ['name,price,Price\nPaya,300,400\n', 'two columns are headed "price"'],
  ['name,price\n', 'headings but no rows'],
  ['', 'needs these columns: name, price'],
  [`name,price\n${'Paya,300\n'.repeat(6)}`, 'limit of 5 rows'],
  [Buffer.from('name,price\nCaf\xe9,300\n', 'latin1'), 'save it as "CSV UTF-8"'],
  [Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'Save it as .xlsx'],
  ['PK\x03\x04 cut short', 'is damaged'],
  [Buffer.alloc(10_000_001), 'limit of 10 MB'],
])('unreadable file %# is refused with its cause', async (content, cause) => {
  await expect(read(content)).rejects.toThrow(cause);
});

test("a formula's error in a workbook is reported, not taken for a blank", async () => {
  const content = await editedWorkbook((xml) => xml.replace(/<c r="C2".*?<\/c>/, '<c r="C2" t="e"><v>#N/A</v></c>'));
  await expect(read(content)).rejects.toThrow('Row 2, column "note": The spreadsheet shows the error #N/A');
});

test('a small workbook that would fill the memory is refused', async () => {
  const stray = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
  await expect(read(await editedWorkbook((xml) => xml.replace('</sheetData>', stray)))).rejects.toThrow(
    'too many cells',
  );

  const padded = zipSync({ 'xl/sharedStrings.xml': new Uint8Array(60_000_001) }, { level: 1 });
  await expect(read(padded)).rejects.toThrow('unpacks to more than');
});
