import { aContext, aDisplay, aLedger } from '../../../test/builders';
import { importFile, workbookOf } from '../../../test/tables';
import { AS_TYPED, saveEntry } from '../../domain/actions/entries';
import { planReadingChange } from '../../domain/actions/readings';
import { toIso } from '../../domain/day';
import { displaysOf, isAllLogged } from '../../domain/records/display';
import { readingsOf } from '../../domain/records/readingsOf';
import { LEDGER_HEADER as EXPORT_HEADER, ledgerRows } from '../export/ledgerRows';
import { READING_SHEET_HEADER, readingSheetRows } from '../export/readingRows';
import { openImport } from './importTables';
import { layoutOf, withBlankDate } from './mapping';

const HEADER = 'Accession number,Case or wall,Read on,Display lux,Read by,Spot check';
const april = (fields = {}) => aLedger({ displays: [aDisplay('2027-04-01', '2027-04-30', fields)] });
const levels = ledger =>
  displaysOf(ledger)[0]
    .entries.map(({ start, displayLux }) => `${toIso(start).slice(8)}:${displayLux / 100}`)
    .join(' ');
const listed = ledger => displaysOf(ledger).flatMap(readingsOf);
const read = (rows, ledger = april(), choices = {}) =>
  importFile([HEADER, ...rows].join('\n'), { ledgers: [ledger], ...choices });

const ROUND = [
  'A-001,,2027-04-21,25,AB,',
  'A-001,,2027-04-11,100,AB,',
  'A-001,,2027-04-11,80,CD,',
  'A-001,,2027-04-15,450,AB,yes',
];
const orders = rows =>
  rows.length ? rows.flatMap(row => orders(rows.filter(other => other !== row)).map(rest => [row, ...rest])) : [[]];

test('readings give the same record in every order, and twice', async () => {
  const [first] = (await read(ROUND)).ledgers;
  for (const rows of orders(ROUND)) {
    const { ledgers, counts } = await read([...rows, ...rows]);
    expect(counts).toMatchObject({ imported: 4, unchanged: 4, problems: 0 });
    expect(levels(ledgers[0])).toBe('01:50 11:100 21:25');
    expect(listed(ledgers[0])).toEqual(listed(first));
  }
});

test('every row is counted, and one with no level is passed over', async () => {
  const { counts, problems, ledgers, toMend } = await read([
    'A-001,Case 2,2027-04-11,40,,',
    'A-001,Case 3,2027-04-12,41,,',
    'A-001,Case 2,,,,',
    'B-9,,2027-04-11,40,,',
    'A-001,,2027-05-02,40,,',
    'A-001,,2026-04-11,40,,',
    'A-001,,2027-04-13,dim,,',
  ]);
  expect(counts).toEqual({ imported: 2, unchanged: 0, problems: 4, passedOver: 2 });
  expect(problems.map(({ row, column }) => `${row} ${column}`)).toEqual([
    '5 Accession number',
    '6 Read on',
    '7 Read on',
    '8 Display lux',
  ]);
  expect(ledgers[0].displays[0].caseName).toBe('Case 2');
  const [{ name, header, rows }] = toMend();
  expect((await importFile(workbookOf({ [name]: [header, ...rows] }), { ledgers })).problems).toHaveLength(4);
  expect((await read(['A-001,,,,,'])).problems).toEqual([{ message: 'No row has a light level.' }]);
});

test('on logged days a reading needs Replace, and a spot check does not', async () => {
  const logged = april({ status: 'logged' });
  expect(await read(ROUND.slice(0, 1), logged)).toMatchObject({ replaceable: 1, changes: [] });
  expect((await read(ROUND.slice(3), logged)).problems).toEqual([]);
  const [ledger] = (await read(ROUND, logged, { replace: true })).ledgers;
  expect([levels(ledger), isAllLogged(ledger)]).toEqual(['01:50 11:100 21:25', true]);
});

test.each([
  ['Accession number,Lux\nA-001,30', '01:50 21:30'],
  ['Object number,Date,Lux\nA-001,,30\nA-001,2027-04-05,60', '01:50 05:60 21:30'],
])('one date serves the rows that have none, and is not remembered: %j', async (file, expected) => {
  const mapping = withBlankDate((await openImport(Buffer.from(file)))[0], '2027-04-21');
  expect(levels((await importFile(file, { ledgers: [april()], mappings: [mapping] })).ledgers[0])).toBe(expected);
  expect(JSON.stringify(layoutOf(mapping))).not.toContain('2027');
  expect((await importFile(file, { ledgers: [april()] })).problems).toMatchObject([
    { message: expect.stringContaining('Read on') },
  ]);
});

test('a workbook keeps the readings, and a level that was edited after one', async () => {
  const [held] = (await read(ROUND)).ledgers;
  const { last } = displaysOf(held)[0];
  const edited = saveEntry(
    held,
    { ...AS_TYPED, entryId: last.id, fields: { ...last, displayLux: 1000, readOn: null } },
    aContext(),
  );
  const book = workbookOf({
    Readings: [READING_SHEET_HEADER, ...readingSheetRows(edited)],
    Ledger: [EXPORT_HEADER, ...ledgerRows(edited, aContext())],
  });
  const [fresh] = (await importFile(book)).ledgers;
  expect([levels(fresh), listed(fresh)]).toEqual(['01:50 11:100 21:10', listed(held)]);
  for (const ledger of [edited, fresh])
    expect(await importFile(book, { ledgers: [ledger] })).toMatchObject({ problems: [], changes: [] });
});

test('removing readings leads back to the plan, as one entry', async () => {
  let [ledger] = (await read(ROUND)).ledgers;
  const seen = [];
  while (listed(ledger).length) {
    ledger = planReadingChange(ledger, ledger.displays[0].id, listed(ledger)[0], null, aContext()).rows[0].after;
    seen.push(levels(ledger));
  }
  expect(seen).toEqual(['01:50 11:80 21:25', '01:50 21:25', '01:50 21:25', '01:50']);
});
