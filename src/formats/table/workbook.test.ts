import { utils, write } from '@e965/xlsx';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { Refusal } from '../../domain/records/changes';
import { finish } from '../../domain/work';
import { WorkbookWriter } from '../export/workbook';
import { numberFormat } from './numberFormats';
import { openTables } from './openTables';

const STRICT = 'http://purl.oclc.org/ooxml/officeDocument/relationships';
const link = (kind, target) => `<Relationship Id="${kind}" Type="${STRICT}/${kind}" Target="${target}"/>`;

/** A strict workbook with prefixes and unusual paths. Style 1 is a date, and style 2 has two decimals. */
function book(rows, { strings = '', settings = '', level = 6 } = {}) {
  const parts = {
    'b/one.xml': `<?xml version="1.0"?><x:worksheet><x:sheetData>${rows}</x:sheetData></x:worksheet>`,
    '_rels/.rels': `<Relationships>${link('officeDocument', '/b/Book.xml')}</Relationships>`,
    'b/Book.xml': `<x:workbook><x:workbookPr ${settings}/><x:sheets><x:sheet name="A &amp; B" r:id="worksheet"/></x:sheets></x:workbook>`,
    'b/_rels/Book.xml.rels': `<Relationships>${link('worksheet', '../b/one.xml')}${link('styles', 's.xml')}${link('sharedStrings', 't.xml')}</Relationships>`,
    'b/s.xml':
      '<styleSheet><cellStyleXfs><xf/></cellStyleXfs><cellXfs><xf/><xf numFmtId="14"/><xf numFmtId="2"/></cellXfs></styleSheet>',
    'b/t.xml': `<sst>${strings}</sst>`,
  };
  const files = Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(files), { level }));
}

const open = (bytes, run?) => openTables(bytes, () => false, run);

function rowsOf(table) {
  const rows = [];
  finish(table.rows((cells, row, fault) => rows.push({ cells, row, fault })));
  return rows;
}

const cellsOf = async bytes => rowsOf((await open(bytes))[0]).map(({ cells }) => cells);
const numbered = count => Array.from({ length: count }, (_, n) => `<row><c><v>${n}</v></c></row>`).join('');
const number = (value, text = String(value)) => ({ text, number: value });
const date = text => ({ text, number: null });
const listing = bytes => bytes.indexOf('PK\x01\x02', 0, 'latin1');

test.each([
  ['<c t="s"><v>1</v></c>', '東京 <1>\r_x0041_'],
  ["<x:c t='inlineStr'><x:is><x:t>a&#233;&#x1F600;<![CDATA[<&amp;>]]></x:t><!-- <t> --></x:is></x:c>", 'aé😀<&amp;>'],
  ['<c t="b"><v>0</v></c>', 'FALSE'],
  ['<c t="e"><f>1/0</f><v>#DIV/0!</v></c>', '#ERROR'],
  ['<c><f>A1&gt;2</f><v/></c>', '=A1>2'],
  ['<c><f t="shared" si="0"/></c>', '='],
  ['<c t="str"><f>A1</f><v>0042</v></c>', '0042'],
  ['<c s="2"><f>A1</f>\n<v>1998.1</v>\n</c>', number(1998.1, '1998.10')],
  ['<c s="1"><v>46097.999999999</v></c>', date('2026-03-17')],
  ['<c s="1"><v>0.3125</v></c>', date('07:30:00')],
  ['<c s="1"><v>1e30</v></c>', number(1e30)],
  ['<c t="d"><v>2026-03-16T10:59:59.9990Z</v></c>', date('2026-03-16 11:00:00')],
  ['<c t="d"><v>2026-02-30</v></c>', date('2026-02-30')],
  ['<c t="d"><v>07:30:00.000</v></c>', date('07:30:00')],
])('reads %s', async (xml, cell) => {
  const strings =
    '<si/><si><r><t>東京</t></r> <r><t> &lt;1>_x000D__x005F_x0041_</t></r><rPh><t>トウキョウ</t></rPh></si>';
  expect(await cellsOf(book(`<row xmlns:r="${STRICT}">${xml}</row>`, { strings }))).toEqual([[cell]]);
});

test('counts dates from 1904 where the workbook does', async () => {
  const bytes = book('<row><c s="1"><v>44635.5</v></c></row>', { settings: 'date1904="true"' });
  expect(await cellsOf(bytes)).toEqual([[date('2026-03-16 12:00:00')]]);
});

test.each([
  ['#,###.##', 1998.1, '1,998.1'],
  ['0000', 42, '0042'],
  ['0', 7.4, '7'],
  ['[$€-407] #,##0.00', 1500, '€ 1,500.00'],
  [';;;', 5, '5'],
  ['"unclosed', 5, '5'],
])('the format %s keeps the true value', (pattern, value, text) => {
  expect(numberFormat(pattern, false)(value)).toEqual(number(value, text));
});

test('no format throws or hides a number', () => {
  const pattern = fc.string({ unit: fc.constantFrom(...'#0?,.;%"\\[]$-/E+_*@hmsdy<>1 ') });
  fc.assert(
    fc.property(pattern, fc.double({ noNaN: true, noDefaultInfinity: true }), (written, value) => {
      const cell = numberFormat(written, false)(value);
      expect(cell.text).not.toBe('');
      expect([value, null]).toContain(cell.number);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('far rows and columns cost nothing, and no row is lost', async () => {
  const far = '<c r="XFD1"><v>9</v></c>';
  const [table] = await open(
    book(`<row r="2"><c r="B2"><v>1</v></c><c><v>2</v></c>${far}</row><row r="1000000">${far}</row>`),
  );
  expect(table.sheet).toBe('A & B');
  expect(table.top.slice(0, 3)).toEqual([[], ['', number(1), number(2)], []]);
  expect(rowsOf(table)).toEqual([
    { row: 2, cells: table.top[1] },
    { row: 1_000_000, cells: [number(9)], fault: expect.stringMatching(/2,000 columns/) },
  ]);
});

test('pauses often, can be left half read, and is not read twice', async () => {
  const bytes = book(numbered(20_000));
  const [table] = await open(bytes);
  let count = 0;
  table.rows(() => count++).next();
  expect(count).toBeLessThan(2000);
  const rows = rowsOf(table);
  expect(rows).toHaveLength(20_000);
  bytes.fill(0);
  expect(rowsOf(table)).toEqual(rows);
});

test('a cancelled run is not called damage', async () => {
  const cancelled = new Error('Cancelled');
  await expect(open(book(''), () => Promise.reject(cancelled))).rejects.toBe(cancelled);
});

test.each(['xlsx', 'xlsb', 'biff8'])('%s gives hidden sheets last', async bookType => {
  const source = utils.book_new();
  utils.book_append_sheet(source, utils.aoa_to_sheet([['Secret']]), 'Old');
  utils.book_append_sheet(source, utils.aoa_to_sheet([['Café', { t: 'n', v: 1998.1, z: '#,###.##' }]]), 'New');
  utils.book_set_sheet_visibility(source, 0, 2);
  const tables = await open(write(source, { type: 'buffer', bookType, bookSST: true, compression: true }));
  expect(tables.map(({ sheet, hidden, top }) => [sheet, hidden, top[0][0]])).toEqual([
    ['New', false, 'Café'],
    ['Old', true, 'Secret'],
  ]);
  expect(tables[0].top[0][1].number).toBe(1998.1);
});

test('reads an OpenDocument sheet', async () => {
  const source = utils.book_new(utils.aoa_to_sheet([['Café', 2.5]]));
  expect(await cellsOf(write(source, { type: 'buffer', bookType: 'ods' }))).toEqual([['Café', number(2.5)]]);
});

test('reads back whatever is exported, across the ends of pieces', async () => {
  const text = fc.string({ unit: fc.constantFrom(...'a <>&"\r\n\té浪😀\v', '_x0041_'), minLength: 1 });
  const row = fc.array(fc.oneof(text, fc.integer()), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(fc.array(row, { maxLength: 500, size: 'max' }), async rows => {
      const writer = new WorkbookWriter();
      const bytes = Buffer.concat([...writer.startSheet('A', ['Title']), ...writer.addRows(rows), ...writer.end()]);
      const expected = rows.map(cells => cells.map(cell => (typeof cell === 'number' ? number(cell) : cell)));
      expect(await cellsOf(bytes)).toEqual([['Title'], ...expected]);
    }),
    { seed: 1, numRuns: 15 },
  );
});

test('reads sizes and places from zip64 records', async () => {
  const bytes = book(numbered(1));
  const [at, end] = [listing(bytes), bytes.length - 22];
  const wide = (...values) => Buffer.from(BigUint64Array.from(values, BigInt).buffer);
  const marked = (hex, ...rest) => Buffer.concat([Buffer.from(hex, 'hex'), ...rest]);
  const extra = marked('01001800', wide(...[24, 20, 42].map(field => bytes.readUInt32LE(at + field))));
  for (const field of [24, 20, 42]) bytes.writeUInt32LE(0xffffffff, at + field);
  bytes.writeUInt16LE(extra.length, at + 30);
  const named = at + 46 + 'b/one.xml'.length;
  const zip64 = Buffer.concat([
    bytes.subarray(0, named),
    extra,
    bytes.subarray(named, end),
    marked('504b0606', wide(44), Buffer.alloc(12), wide(6, 6, end + extra.length - at, at)),
    marked('504b060700000000', wide(end + extra.length), marked('01000000')),
    bytes.subarray(end).fill(0xff, 8, 20),
  ]);
  expect(await cellsOf(zip64)).toEqual([[number(0)]]);
});

test.each([
  [100, /damaged/],
  [10_000_000, /damaged/],
  [300_000_000, /250 MB/],
])('refuses a sheet that claims %i bytes', async (size, message) => {
  const bytes = book(numbered(5000));
  bytes.writeUInt32LE(size, listing(bytes) + 24);
  await expect(cellsOf(bytes)).rejects.toThrow(message);
});

test('a changed digit far down is refused on every pass', async () => {
  const bytes = book(numbered(5000), { level: 0 });
  bytes.write('7', bytes.indexOf('4990'));
  const [table] = await open(bytes);
  expect(() => rowsOf(table)).toThrow(/damaged/);
  expect(() => rowsOf(table)).toThrow(/damaged/);
});

test.each(['<row><c><v>1</v></c>', '<row r="2"/><row r="1"/>', '<row><c t="s"><v>4</v></c></row>', '<row <c>'])(
  'refuses %s',
  xml => expect(cellsOf(book(xml))).rejects.toThrow(/damaged/),
);

test('a damaged file is refused, or reads as before', async () => {
  const bytes = book(numbered(200));
  const rows = await cellsOf(bytes);
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 4, max: bytes.length - 1 }),
      fc.nat(255),
      fc.boolean(),
      async (at, byte, cut) => {
        const changed = cut ? bytes.subarray(0, at) : Buffer.from(bytes).fill(byte, at, at + 1);
        const result = await cellsOf(changed).catch(error => error);
        if (!(result instanceof Refusal)) expect(result).toEqual(rows);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
