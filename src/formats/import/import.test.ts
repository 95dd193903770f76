import fc from 'fast-check';
import { zipSync } from 'fflate';
import { anyLedger, seeded } from '../../../test/arbitraries';
import { aContext, aDisplay, aLedger, day, range, TODAY } from '../../../test/builders';
import { loggerFile } from '../../../test/journeys/files';
import { LEDGER_HEADER, ledgerOf } from '../../../test/journeys/steps';
import { importFile, loggerOf } from '../../../test/tables';
import { linkLogger } from '../../domain/actions/loggers';
import { applyReading, takeDown } from '../../domain/actions/running';
import { packReadings } from '../../domain/dose/readings';
import { forecast } from '../../domain/limits/forecast';
import { breachesOf } from '../../domain/limits/limits';
import { Refusal } from '../../domain/records/changes';
import { displaysOf } from '../../domain/records/display';
import { BYTE_ORDER_MARK, csvLines } from '../export/csv';
import { LEDGER_HEADER as EXPORT_HEADER, ledgerRows, POLICY_HEADER, policyRows } from '../export/ledgerRows';
import { WorkbookWriter } from '../export/workbook';
import { checkFileSize } from '../table/openTables';

const rowsOf = ledger => [EXPORT_HEADER, ...ledgerRows(ledger, aContext())];
const policiesOf = ledger => (ledger.policy ? [ledger.policy] : []);
const WRITERS = {
  CSV: ledger => BYTE_ORDER_MARK + csvLines(rowsOf(ledger)),
  workbook(ledger) {
    const book = new WorkbookWriter();
    const pieces = [
      book.startSheet('Ledger', EXPORT_HEADER),
      book.addRows(ledgerRows(ledger, aContext())),
      book.startSheet('Policies', POLICY_HEADER),
      book.addRows(policyRows(policiesOf(ledger))),
      book.end(),
    ];
    return Buffer.concat(pieces.flat());
  },
};
const figuresOf = ledger => ({
  names: [ledger.object.accessionNo, ledger.object.title],
  periods: ledger.periods.map(period => ({ ...forecast(ledger, period, TODAY), period: period.label })),
  breaches: breachesOf(ledger, TODAY),
});
const awkward = fc.oneof(
  fc.constantFrom(
    '=SUM(A1)',
    "'=1",
    "'Tis",
    '-3',
    '+4',
    '@home',
    '1985.10',
    '0042',
    '2001-3',
    'a,"b";c',
    'two\nlines',
    'Total',
    '浮世絵 😀',
    '_x0041_',
    '<b>&amp;',
  ),
  fc
    .string({ unit: 'grapheme', minLength: 1 })
    .map(text => text.normalize().trim())
    .filter(Boolean),
);

describe.each(Object.keys(WRITERS))('%s', kind => {
  test('export then import gives the same figures, and importing again changes nothing', () =>
    fc.assert(
      fc.asyncProperty(anyLedger(), awkward, awkward, async (made, accessionNo, title) => {
        const ledger = { ...made, object: { ...made.object, accessionNo, title } };
        const file = WRITERS[kind](ledger);
        const first = await importFile(file, { policies: kind === 'CSV' ? policiesOf(ledger) : [] });
        expect(first.problems).toEqual([]);
        expect(first.ledgers.map(figuresOf)).toEqual([figuresOf(ledger)]);
        expect(await importFile(file, first)).toMatchObject({ problems: [], changes: [] });
        expect(await importFile(file, { ledgers: [ledger], policies: policiesOf(ledger) })).toMatchObject({
          problems: [],
          changes: [],
        });
      }),
      seeded(kind === 'CSV' ? 200 : 80),
    ));

  test('logger days survive an export', async () => {
    const plain = aLedger({ displays: [aDisplay('2027-03-01', '2027-03-05')] });
    const logger = {
      id: 'logger',
      readings: packReadings((await loggerOf(loggerFile(Array(60).fill(33.3)))).readings),
    };
    const ledger = linkLogger(plain, plain.entries, logger, plain.entries[0], aContext());
    expect((await importFile(WRITERS[kind](ledger))).ledgers.map(figuresOf)).toEqual([figuresOf(ledger)]);
    expect(await importFile(WRITERS[kind](ledger), { ledgers: [ledger] })).toMatchObject({ problems: [], changes: [] });
  });
});

test('damaged files give problems or a refusal, and nothing else', () => {
  const ledger = aLedger({
    displays: [
      aDisplay('2027-03-01', '2027-03-05', { extraLight: [{ day: day('2027-03-02'), lux: 100, hours: 100 }] }),
    ],
  });
  const samples = [WRITERS.CSV(ledger), WRITERS.workbook(ledger), loggerFile([1, 2, 3, 4, 5, 6])].map(content =>
    Buffer.from(content),
  );
  const edits = fc.array(
    fc.tuple(fc.noBias(fc.nat()), fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('",;\n.-=9')))),
    { maxLength: 8 },
  );
  return fc.assert(
    fc.asyncProperty(fc.constantFrom(...samples), edits, fc.boolean(), async (sample, changes, cut) => {
      const bytes = Uint8Array.from(sample);
      for (const [at, byte] of changes) bytes[at % bytes.length] = byte;
      for (const read of [importFile, loggerOf]) {
        const outcome = await read(cut ? bytes.subarray(0, changes[0]?.[0] % bytes.length || 0) : bytes).catch(
          error => error,
        );
        if (!(outcome instanceof Refusal)) expect(outcome).toHaveProperty('problems');
      }
    }),
    seeded(600),
  );
});

const ROW = [
  'A.1',
  'Map',
  '2027-01-01',
  '2027-12-31',
  '15000',
  'planned',
  '2027-06-14',
  '2027-06-20',
  '50',
  '7.5',
  'Tue-Sun',
  '0',
];
const withCell = (index, text) => `${LEDGER_HEADER}\n${ROW.with(index, `"${text}"`).join()}`;

test.each([
  [6, '14/06/2027'],
  [6, '6/14/2027'],
  [6, '14-Jun-27'],
  [6, '46552'],
  [6, 'Monday, June 14th, 2027'],
  [6, '14 juin 2027'],
  [6, '2027-06-14 00:00:00'],
  [4, '15,000'],
  [4, '15 000'],
  [4, '1.5E+04'],
  [8, '50 lux'],
  [8, '50.0000001'],
  [9, '7:30'],
  [9, '7,5'],
  [10, 'Tuesday to Sunday'],
  [10, 'Tue/Wed/Thu/Fri/Sat/Sun'],
  [5, ' PLANNED'],
])('column %d reads “%s”', async (index, text) => {
  const { ledgers, problems } = await importFile(withCell(index, text));
  expect(problems).toEqual([]);
  expect(forecast(ledgers[0], ledgers[0].periods[0], TODAY)).toMatchObject({
    planned: 2250_0000,
    remaining: 15_000_0000,
  });
});

test.each([
  [8, '', /Display lux: this cell is empty/],
  [11, 'n/a', /not a number/],
  [9, '8 days', /not in the unit of this column/],
  [8, '50 lux-hours', /not in the unit of this column/],
  [8, '200000', /0 to 100,000/],
  [7, '2028-01-02', /within their budget period/],
  [5, 'logged', /cannot end after today/],
  [10, 'Tuesday-ish', /list of weekdays/],
  [6, '2027-02-30', /not a date/],
])('column %d refuses “%s” and imports nothing', async (index, text, message) => {
  expect(await importFile(withCell(index, text))).toMatchObject({
    ledgers: [],
    problems: [{ row: 2, message: expect.stringMatching(message) }],
  });
});

test.each([
  [4, '15.000', /decimal mark/],
  [6, '03/04/2027', /date order/],
])('column %d asks about “%s”', (index, text, message) =>
  expect(importFile(withCell(index, text).replace('7.5', '8'))).rejects.toThrow(message),
);

test('a title, empty rows, semicolons and Windows-1252 make no difference', async () => {
  const file = Buffer.from(
    "Liste, mars 2027;;\r\n\r\nN° d'inventaire;TITRE;Artiste\r\n12.3;Éventail à décor de fleurs et de rubans;\r\n;;\r\n",
    'latin1',
  );
  expect((await importFile(file)).ledgers).toMatchObject([
    { object: { accessionNo: '12.3', title: 'Éventail à décor de fleurs et de rubans' } },
  ]);
});

test('a quoted line break is read whole wherever it falls in a long file', async () => {
  const rows = Array.from(
    { length: 6000 },
    (_, index) => `N.${index},${index % 1500 < 700 ? '"Two\r\nlines, ""quoted"""' : 'Plain'}`,
  );
  const { ledgers, problems } = await importFile(['Accession,Title', ...rows].join('\r\n'));
  expect([problems, ledgers.length, [...new Set(ledgers.map(({ object }) => object.title))]]).toEqual([
    [],
    6000,
    ['Two\nlines, "quoted"', 'Plain'],
  ]);
});

test('files past the limits are refused by name', async () => {
  expect(() => checkFileSize(50 * 2 ** 20 + 1)).toThrow('50 MB');
  await expect(importFile('a\n'.repeat(1_000_200))).rejects.toThrow('million rows');
  const swollen = zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(251 * 2 ** 20) }, { level: 1 });
  await expect(importFile(swollen)).rejects.toThrow('250 MB');
});

const withColumn = (heading, ...cells) =>
  [
    `${LEDGER_HEADER},${heading}`,
    ...cells.map(cell => [...ROW.with(6, '2027-03-01').with(7, '2027-03-07'), cell].join()),
  ].join('\n');

test.each([
  ['title', `${LEDGER_HEADER}\n${ROW.join()}\nA.1,Chart`],
  ['allowance', `${LEDGER_HEADER}\n${ROW.join()}\nA.1,Map,2027-01-01,2027-12-31,90000`],
  ['policy limit', 'Policy,Max lux\nPaper,50\nPaper,200'],
])('a row that contradicts an earlier one’s %s is a problem, even with Replace', async (_, file) => {
  expect((await importFile(file, { replace: true })).problems).toMatchObject([
    { row: 3, message: expect.stringMatching(/An earlier row/) },
  ]);
});

test('a measured total is added to a held entry only with Replace', async () => {
  const held = await importFile(withColumn('Measured lux-hours', ''));
  const file = withColumn('Measured lux-hours', '10');
  expect(await importFile(file, held)).toMatchObject({ changes: [], replaceable: 1 });
  expect((await importFile(file, { ...held, replace: true })).ledgers[0].entries).toMatchObject([
    { measuredTotal: 10_0000 },
  ]);
});

test('rows that touch are one display, and come back unchanged however it has been split since', async () => {
  const file = ledgerOf(
    ['A.1', 2027, 15000, 'planned', '2027-06-01', '2027-06-10'],
    ['A.1', null, null, 'planned', '2027-06-11', 'Ongoing'],
  );
  const [ledger] = (await importFile(file)).ledgers;
  expect(displaysOf(ledger)).toMatchObject([{ ...range('2027-06-01', 'ongoing'), ending: 'whenTakenDown' }]);
  const reading = { day: day('2027-06-05'), lux: 5000, readBy: null, meter: null, applyBack: false };
  const split = applyReading(ledger, ledger.displays[0].id, reading, aContext(reading.day));
  expect(await importFile(file, { ledgers: [split] })).toMatchObject({ problems: [], changes: [] });
  const down = takeDown(ledger, ledger.displays[0].id, day('2027-06-20'), aContext(day('2027-06-20')));
  expect(await importFile(file, { ledgers: [down] })).toMatchObject({ replaceable: 2, changes: [] });
});
