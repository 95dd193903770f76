import fc from 'fast-check';
import { anyDisplay, anyLedger, seeded } from '../../../test/arbitraries';
import { aContext, aDisplay, aLedger, day, range, TODAY } from '../../../test/builders';
import { daysOf, slowBreaches, slowFitCheck, slowForecast } from '../../../test/oracle';
import { planPages, turnPage } from '../actions/pages';
import { lossOf } from '../dose/received';
import { latestEnd } from '../planning/whatFits';
import { toDose } from '../quantities';
import { displaysOf } from '../records/display';
import { FitCheck, fitOf } from './fit';
import { forecast } from './forecast';
import { breachesOf } from './limits';
import { outlook } from './outlook';

const anyPart = fc.constantFrom(null, 'f. 1r', 'F.1R', 'f. 2v', 'verso');
const anyBook = fc.tuple(anyLedger(), fc.array(anyPart, { minLength: 12, maxLength: 12 })).map(([ledger, parts]) => ({
  ...ledger,
  entries: ledger.entries.map((entry, index) => ({ ...entry, part: parts[index % 12] })),
}));
const context = { ...aContext(), allowance: null };

test('a book’s forecasts and breaches are those of counting each part’s days', () =>
  fc.assert(
    fc.property(anyBook, ledger => {
      for (const period of ledger.periods)
        expect(forecast(ledger, period, TODAY)).toMatchObject(slowForecast(ledger, period, TODAY));
      expect(breachesOf(ledger, TODAY)).toEqual(slowBreaches(ledger));
    }),
    seeded(150),
  ));

test('an opening fits when counting says so, and its latest end is the last that does', () =>
  fc.assert(
    fc.property(
      anyBook.chain(ledger => fc.tuple(fc.constant(ledger), anyDisplay(ledger.periods.at(-1), 25), anyPart)),
      ([ledger, days, part]) => {
        const plan = { ...days, part, status: 'planned', measuredTotal: null };
        const [check, fits] = [new FitCheck(ledger, plan.start), slowFitCheck(ledger)];
        expect(check.fits([plan])).toBe(fits(plan));
        const failing = daysOf(plan).find(end => !fits({ ...plan, end })) ?? plan.end + 1;
        expect(latestEnd(check, [plan], plan.end).value).toBe(failing > plan.start ? failing - 1 : null);
      },
    ),
    seeded(60),
  ));

test('advice follows the opening that goes over first, not the fullest', () => {
  const ledger = aLedger({
    displays: [
      aDisplay('2027-06-01', '2027-07-10', { part: 'a' }),
      aDisplay('2027-07-11', '2027-10-31', { part: 'b' }),
    ],
  });
  expect(outlook(ledger, ledger.periods[0], TODAY)).toMatchObject({
    forecast: { part: 'b' },
    over: { part: 'a' },
    takeDownBy: day('2027-07-07'),
  });
});

test('giving past days to another part is a loss to the first', () => {
  const before = aLedger({ displays: [aDisplay('2027-04-01', '2027-04-10', { part: 'a' })] });
  const after = turnPage(before, before.displays[0].id, { day: day('2027-04-08'), part: 'b' }, context);
  expect(lossOf({ before, after }, TODAY)).toMatchObject({
    part: 'a',
    dose: toDose(1200),
    days: range('2027-04-08', '2027-04-10'),
  });
});

test('a page plan gives each opening its longest stay, and closes the book when they run out', () => {
  const ledger = aLedger({
    displays: [
      aDisplay('2027-01-04', '2027-01-31', { part: 'b' }),
      aDisplay('2027-06-07', '2027-12-31', { part: 'a' }),
    ],
  });
  const request = { parts: ['a', 'b', 'c'], start: day('2027-06-07'), changeover: 0 };
  const plan = planPages(ledger, displaysOf(ledger)[1].id, request, context);
  expect(plan).toMatchObject({
    stays: [range('2027-06-07', '2027-07-11'), range('2027-07-12', '2027-07-18'), range('2027-07-19', '2027-08-22')],
    closes: day('2027-08-22'),
  });
  const { after } = plan.rows[0];
  expect([displaysOf(after).length, fitOf(after, displaysOf(after), TODAY).obstacles]).toEqual([2, []]);
});
