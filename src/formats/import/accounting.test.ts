import fc from 'fast-check';
import { seeded } from '../../../test/arbitraries';
import { day } from '../../../test/builders';
import { LEDGER_HEADER } from '../../../test/journeys/steps';
import { importFile, workbookOf } from '../../../test/tables';
import { csvLines } from '../export/csv';
import { omissions, openImport } from './importTables';

const numbersOf = async (...given) => (await importFile(...given)).ledgers.map(({ object }) => object.accessionNo);
const mended = ({ toMend }) =>
  workbookOf(Object.fromEntries(toMend().map(({ name, header, rows }) => [name, [header, ...rows]])));

test('each row of any table is counted once: imported, unchanged, a problem or passed over', () => {
  const header = fc.constantFrom(['Accession', 'Title'], LEDGER_HEADER.split(','), ['Policy', 'Max lux']);
  const entry = ['2027-01-01', '2027-12-31', '15000', 'planned', '2027-06-14', '2027-06-20', '50', '8', 'Mon-Sun', '0'];
  const odd = fc.constantFrom('', 'Total', '---', 'Gallery', 'Title', '50', 'x', 'a,"b"\nc');
  const row = fc.oneof(
    fc
      .tuple(fc.constantFrom('A1', 'a1', 'A2', 'A3'), fc.constantFrom('Fan', '', '50'), fc.constantFrom(0, 3, 7, 10))
      .map(([number, title, length]) => [number, title, ...entry.slice(0, length)]),
    fc.array(odd, { maxLength: 3 }),
  );
  const above = fc.array(fc.constantFrom([], ['Loan list'], ['Printed', '2027']), { maxLength: 2 });
  return fc.assert(
    fc.asyncProperty(
      above,
      header,
      fc.array(row, { maxLength: 12 }),
      fc.boolean(),
      fc.boolean(),
      async (notes, headings, body, repeat, asBook) => {
        const rows = [...notes, headings, ...body, ...(repeat ? [headings] : [])];
        const file = asBook ? workbookOf({ List: rows }) : csvLines(rows);
        const answers = { headerRow: notes.length + 1 };
        const first = await importFile(file, { answers });
        const again = await importFile(file, { answers, ledgers: first.ledgers, policies: first.policies });
        for (const { counts, problems, toMend } of [first, again]) {
          expect(Object.values(counts).reduce((a, b) => a + b)).toBe(rows.filter(cells => cells.some(Boolean)).length);
          expect(counts.problems).toBe(new Set(problems.flatMap(problem => problem.row ?? [])).size);
          expect(toMend().flatMap(sheet => sheet.rows)).toHaveLength(counts.problems);
        }
        expect([first.counts.imported > 0, again.counts.imported]).toEqual([first.changes.length > 0, 0]);
      },
    ),
    seeded(400),
  );
});

test.each([
  [
    'a gift’s number',
    'Object ID,Accession #,Name\n19.4.1,19.4,Photo\n19.4.2,19.4,Photo\n19.5,19.5,Map',
    ['19.4.1', '19.4.2', '19.5'],
  ],
  ['a number that is mostly blank', 'Accession,Identifier\n,P7\n,P8\n4,P9', ['P7', 'P8', 'P9']],
  ['a database key', 'Object ID,Object number\n1,A\n2,B', ['A', 'B']],
  [
    'a key for each row of a ledger',
    'Identifier,Accession,Period start,Period end,Allowance\n1,A,2027-01-01,2027-12-31,5\n2,A,2028-01-01,2028-12-31,5',
    ['A'],
  ],
])('%s does not identify an object', async (_, file, numbers) => expect(await numbersOf(file)).toEqual(numbers));

test('a number that a list repeats is a problem, even with the same title', async () =>
  expect(await importFile('Accession,Title\n19.4,Photo\n19.4,Photo')).toMatchObject({
    problems: [{ row: 3, message: expect.stringMatching(/An earlier row has this number/) }],
  }));

test.each(['Gallery', 'Identifier', 'Note'])('a cell that reads “%s” is no header', async word => {
  const file = `Ref,What,Where\nG1,Fan,Store\nG2,Shawl,Store\nG3,Map,${word}\nG4,Print,Store`;
  expect(await importFile(file)).toMatchObject({
    ledgers: [],
    problems: [{ message: expect.stringMatching(/row 1/) }],
  });
  expect(await numbersOf(file, { answers: { idColumn: 'ref' } })).toEqual(['G1', 'G2', 'G3', 'G4']);
});

test('every sheet is used or named, and any can be reached', async () => {
  const list = [
    ['Ref', 'What'],
    ['B1', 'Map'],
  ];
  const behind = workbookOf({ 'Read me': [['Fill in the next sheet']], List: list });
  expect(await numbersOf(behind, { answers: { idColumn: 'Ref' } })).toEqual(['B1']);
  const file = workbookOf({ Textiles: [['Accession'], ['A1']], Paper: list });
  expect(omissions(await openImport(file))).toEqual(['Sheets not used: Paper.']);
  expect(await numbersOf(file, { answers: { sheet: 'paper', idColumn: 'A' } })).toEqual(['B1']);
  await expect(importFile(file, { answers: { sheet: 'Glass' } })).rejects.toThrow('no sheet called');
  await expect(importFile(file, { answers: { idColumn: 'Key' } })).rejects.toThrow('no column called');
});

test('the rows to mend keep their true values and their meanings, and import as they stand', async () => {
  const header = `${LEDGER_HEADER},Policy,Gallery,Room`
    .replace('Accession number', 'Ref')
    .replace('Display lux', 'Display fc');
  const row = (number, policy, days) =>
    [
      number,
      'Map',
      '01.01.2027',
      '31.12.2027',
      '15.000,5',
      'planned',
      days,
      days,
      '4,645',
      '7:24',
      'Tue-Sun',
      '0',
      policy,
      'East',
      '2',
    ].join(';');
  const file = [
    header.replaceAll(',', ';'),
    row('1998.10', 'Paper', '03.06.2027'),
    row('0042', 'Paper', '04.06.2027'),
  ].join('\n');
  const answers = { idColumn: 'Ref' };
  const refused = await importFile(file, { answers });
  expect(refused.counts.problems).toBe(2);
  const { policies } = await importFile('Policy,Max lux\nPaper,50');
  const figures = ({ ledgers }) =>
    ledgers.map(
      ({
        object: { accessionNo, location },
        periods: [{ allowance }],
        entries: [{ start, displayLux, displayHours }],
      }) => [accessionNo, location, allowance, start, displayLux, displayHours],
    );
  expect(figures(await importFile(mended(refused), { policies }))).toEqual([
    ['1998.10', 'East', 15_000_5000, day('2027-06-03'), 5000, 740],
    ['0042', 'East', 15_000_5000, day('2027-06-04'), 5000, 740],
  ]);
});

test('a row whose cells had slipped is still a problem if it comes back unmended', async () => {
  const refused = await importFile('Accession,Title,Location\nA1,Fan, painted,Store');
  expect(await importFile(mended(refused))).toMatchObject({ ledgers: [], counts: { problems: 1 } });
});

test('a header can be named under more notes than are searched', async () => {
  const file = `${'A remark\n'.repeat(120)}Accession;Title\nA1;Fan`;
  expect(await numbersOf(file, { answers: { headerRow: 121 } })).toEqual(['A1']);
});

test('logger days after today are a problem', async () => {
  const row = 'A1,Map,2027-01-01,2027-12-31,15000,planned,2027-06-14,2027-06-20,50,8,Mon-Sun,0,2027-06-14=1';
  expect((await importFile(`${LEDGER_HEADER},Logger days\n${row}`)).problems).toMatchObject([
    { column: 'Logger days' },
  ]);
});

test('a part is given to held days only with Replace, and its spelling makes no difference', async () => {
  const row = 'A1,Book,2027-01-01,2027-12-31,15000,planned,2027-06-14,2027-06-20,50,8,Mon-Sun,0';
  const file = part => `${LEDGER_HEADER},Part\n${row},${part}`;
  const { ledgers } = await importFile(file(''));
  expect(await importFile(file('f. 1r'), { ledgers })).toMatchObject({ changes: [], replaceable: 1 });
  const named = await importFile(file('f. 1r'), { ledgers, replace: true });
  expect(named.ledgers[0].entries).toMatchObject([{ part: 'f. 1r' }]);
  expect(await importFile(file('F.1R'), { ledgers: named.ledgers })).toMatchObject({ changes: [], problems: [] });
});
