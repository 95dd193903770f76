import { aContext, aDisplay, aLedger, day, TODAY } from '../../../test/builders';
import { LEDGER_HEADER } from '../../../test/journeys/steps';
import { importFile } from '../../../test/tables';
import { EntryDoses } from '../../domain/dose/entryDoses';
import { checked, entryFields, weekPatternFields } from '../../domain/records/checks';
import { closureDays, runsOfDays } from '../../domain/records/datedLight';
import { csvLines } from '../export/csv';
import { LEDGER_HEADER as EXPORT_HEADER, ledgerRows } from '../export/ledgerRows';
import { typedClosure } from '../typed/typed';
import { PLAIN_OPTIONS, Show } from '../wording/show';
import { seasonsCell } from './seasons';

const show = new Show(PLAIN_OPTIONS);
const ROW = 'A,Print,2028-01-01,2028-12-31,150000,planned,2028-01-01,2028-12-31,50,8,Mon-Sun,0';

async function read(heading, cell) {
  const { ledgers, problems } = await importFile(
    `${LEDGER_HEADER},Service lux,Service hours,${heading}\n${ROW},10,4,"${cell}"`,
  );
  return { entry: ledgers[0]?.entries[0], problem: problems[0]?.message };
}

test.each([
  ['11-01..02-29 dark;03-01..03-31 Sat Sun 4', '03-01..03-31 Sat Sun 4; 11-01..02-28 dark'],
  ['Nov-Mar: shuttered', '11-01..03-31 dark'],
  ['From November to February closed', '11-01..02-28 none'],
  ['1st Nov – 15 March  Dark\nAug Fri-Sun, 7:30;', '08-01..08-31 Fri Sat Sun 7.5; 11-01..03-15 dark'],
  ['Apr 1-Oct 31 weekends 4 hours', '04-01..10-31 Sat Sun 4'],
  ['1.11. - 31.3. dark', '11-01..03-31 dark'],
  ['none', ''],
])('the seasons %j', async (cell, kept) => {
  expect(seasonsCell((await read('Seasons', cell)).entry.seasons)).toBe(kept);
});

test.each([
  ['Seasons', '11-31..03-31 dark', /not a day of the year/],
  ['Seasons', '1/11..1/3 dark', /is not a season/],
  ['Seasons', 'Nov-Mar', /Nov-Mar/],
  ['Seasons', 'Nov-Mar dark mostly', /needs “dark”/],
  ['Seasons', 'Nov-Mar Sat Sun', /needs its hours/],
  ['Seasons', 'Nov-Mar Sat 25', /from 0 to 24/],
  ['Seasons', 'Nov-Mar Sat 21', /Saturday come to more than 24 in a season/],
  ['Seasons', 'Nov-Mar dark; Jan closed', /cannot overlap/],
  ['Seasons', '12-01..02-28 dark; 02-29..03-31 none', /cannot overlap/],
  ['Holidays', '2028-08-01..2029-08-21', /at most 366 days/],
  ['Holidays', '2028-08-21..2028-08-01', /cannot end before/],
  ['Holidays', '2028-08-01..', /dates and ranges/],
])('%s of %j is a problem', async (heading, cell, message) => {
  expect(await read(heading, cell)).toEqual({ entry: undefined, problem: expect.stringMatching(message) });
});

test.each([
  '2028-12-24 2028-08-01..2028-08-21',
  '1 Aug 2028 to 21 Aug 2028, 24 Dec 2028',
  '1.8.2028 – 21.8.2028; 24.12.2028',
  '2028-08-01–2028-08-21 2028–12–24',
])('the holidays %j', async cell => {
  expect(show.days((await read('Holidays', cell)).entry.holidays)).toBe('2028-08-01 – 2028-08-21, 2028-12-24');
});

test.each(['1 Aug 2028 to 21 Aug 2028', '1 Aug - 21 Aug 2028', '1–21 Aug 2028', 'Aug 1 to Aug 21, 2028'])(
  'the typed closure %j',
  text => expect(show.days(typedClosure(text, show, TODAY).value)).toBe('2028-08-01 – 2028-08-21'),
);

test('closures that join to more than a year come back from an export', async () => {
  const holidays = [0, 366].flatMap(offset =>
    closureDays({ start: day('2027-01-01') + offset, end: day('2028-01-01') + offset }),
  );
  const ledger = aLedger({ periods: [], displays: [aDisplay('2027-01-01', '2029-06-30', { holidays })] });
  const { ledgers } = await importFile(csvLines([EXPORT_HEADER, ...ledgerRows(ledger, aContext())]));
  expect(runsOfDays(ledgers[0].entries[0].holidays).map(show.range)).toEqual(['2027-01-01 – 2029-01-01']);
});

test.each([
  [{ from: 1101, to: 228 }, 0],
  [{ from: 228, to: 331 }, 0],
  [{ from: 301, to: 227 }, 400_0000],
])('29 February goes with the 28th in a dark season of %j', (dates, dose) => {
  const entry = aDisplay('2028-01-01', '2028-12-31', { seasons: [{ ...dates, week: null }] });
  expect(new EntryDoses(entry, []).doseOn(day('2028-02-29'))).toBe(dose);
});

test.each([230, 431, 1301, 100, 1101.5])('no record takes a season from %d', from => {
  const fields = { ...aDisplay('2028-01-01', '2028-12-31'), name: 'Hall', seasons: [{ from, to: 601, week: null }] };
  for (const schema of [entryFields, weekPatternFields]) expect(() => checked(schema, fields)).toThrow(/calendar/);
});
