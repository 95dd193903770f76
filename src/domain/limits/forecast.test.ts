import fc from 'fast-check';
import { anyDisplay, anyLedger, anyPolicy, seeded } from '../../../test/arbitraries';
import {
  aContext,
  aDisplay,
  aLedger,
  aPeriod,
  aPolicy,
  day,
  onEachDisplay,
  range,
  TODAY,
  withDisplay,
} from '../../../test/builders';
import { expand, slowBreaches, slowForecast } from '../../../test/oracle';
import { deletePeriod } from '../actions/deletePeriod';
import { applyReading, logUpTo } from '../actions/running';
import { timelineOf } from '../dose/timeline';
import { periodsNeeded } from '../planning/periodDrafts';
import { toDose } from '../quantities';
import { displaysOf } from '../records/display';
import { budgetState } from './budget';
import { fitOf } from './fit';
import { forecast } from './forecast';
import { breachesOf } from './limits';
import { standing } from './standing';

const totalOf = ledger => [...timelineOf(ledger, TODAY).entries.values()].reduce((sum, { total }) => sum + total, 0);

test('every forecast equals the day-by-day procedure', () => {
  fc.assert(
    fc.property(anyLedger(), ledger => {
      for (const period of ledger.periods)
        expect(forecast(ledger, period, TODAY)).toMatchObject(slowForecast(ledger, period, TODAY));
    }),
    seeded(400),
  );
});

test('every limit breaks on the day that counting day by day finds', () => {
  fc.assert(
    fc.property(
      anyLedger({ policy: anyPolicy }),
      ledger => void expect(breachesOf(ledger, TODAY)).toEqual(slowBreaches(ledger)),
    ),
    seeded(300),
  );
});

test('splitting at a date changes no total', () => {
  fc.assert(
    fc.property(anyLedger(), fc.integer({ min: TODAY - 300, max: TODAY }), (ledger, cut) => {
      const logged = onEachDisplay(ledger, (held, id) => logUpTo(held, id, cut, aContext()));
      expect(totalOf(logged)).toBe(totalOf(ledger));
      expect(logged.entries.filter(entry => entry.status === 'planned' && entry.start <= cut)).toEqual([]);
    }),
    seeded(300),
  );
});

test('splitting over periods changes no total', () => {
  const empty = aLedger({ periods: [2025, 2026, 2027].map(year => aPeriod(year)) });
  fc.assert(
    fc.property(anyDisplay(range('2025-10-01', '2027-06-30'), 500), display => {
      expect(totalOf(withDisplay(empty, display))).toBe(expand([display]).reduce((sum, { dose }) => sum + dose, 0));
    }),
    seeded(100),
  );
});

test('the list’s flags hold for as long as they say', () => {
  const flags = (ledger, today) => {
    const { shareUsed, onDisplayNow, endedNotLogged, overOrDue, noCurrentPeriod } = standing(ledger, today);
    return [shareUsed, onDisplayNow, endedNotLogged, overOrDue, noCurrentPeriod];
  };
  fc.assert(
    fc.property(
      anyLedger(),
      ledger => void expect(flags(ledger, standing(ledger, TODAY).validUntil)).toEqual(flags(ledger, TODAY)),
    ),
    seeded(),
  );
});

test.each([
  [false, 400 * 10 + 800 * 10],
  [true, 800 * 20],
])('a new reading with applyBack %s gives %d', (applyBack, luxHours) => {
  const ledger = aLedger({ displays: [aDisplay('2027-04-21', '2027-05-10')] });
  const reading = { day: TODAY, lux: 10_000, readBy: null, meter: null, applyBack };
  expect(totalOf(applyReading(ledger, ledger.displays[0].id, reading, aContext()))).toBe(toDose(luxHours));
});

test.each([
  ['its entries', true, 0, false],
  ['its prior exposure', false, toDose(100), false],
  ['no light', false, 0, true],
])(
  'deleting a period with %s leaves later carried-over marks as they should be',
  (_, withDays, prior, priorCarriedOver) => {
    const ledger = aLedger({
      periods: [aPeriod(2026, { prior }), aPeriod(2027, { prior: toDose(500), priorCarriedOver: true })],
      displays: [aDisplay('2026-03-01', '2026-03-10')],
    });
    expect(deletePeriod(ledger, ledger.periods[0].id, withDays, aContext())).toMatchObject({
      periods: [{ label: '2027', priorCarriedOver }],
      entries: withDays ? [] : [{ periodId: null }],
    });
  },
);

test.each([
  [749, 'green'],
  [750, 'amber'],
  [999, 'amber'],
  [1000, 'red'],
])('%d of 1,000 is %s', (used, state) => expect(budgetState(used, 1000)).toBe(state));

test.each([
  [
    'a neighbour’s length and allowance',
    { periods: [aPeriod(2026, range('2026-04-01', '2027-03-31'))] },
    ['2027–28', '2028-03-31', 15_000],
  ],
  [
    'a policy’s',
    { periods: [], policy: aPolicy({ periodMonths: 60, periodAllowance: toDose(75_000) }) },
    ['2027–31', '2031-12-31', 75_000],
  ],
  ['no allowance of its own making', { periods: [] }, ['2027', '2027-12-31', null]],
  [
    'no allowance for a shortened period',
    { periods: [aPeriod(2026), aPeriod(2027, range('2027-07-01', '2028-06-30'))] },
    ['2027-01 to 2027-06', '2027-06-30', null],
  ],
])('a new period is offered %s', (_, fields, [label, end, allowance]) => {
  expect(periodsNeeded(aLedger(fields), range('2027-05-01', '2027-05-02'))).toMatchObject([
    { label, end: day(end), allowance: allowance && toDose(allowance) },
  ]);
});

test('an entry may last 3,660 days and no more', () => {
  const ledger = aLedger({ periods: [aPeriod(2028, range('2028-01-01', '2038-12-31'))] });
  expect(withDisplay(ledger, aDisplay('2028-01-01', '2038-01-07')).entries).toHaveLength(1);
  expect(() => withDisplay(ledger, aDisplay('2028-01-01', '2038-01-08'))).toThrow('at most 3,660 days');
});

test('days that are not yet logged are no rest before a logged display', () => {
  const ledger = aLedger({
    policy: aPolicy({ restDays: 90 }),
    displays: [
      aDisplay('2027-03-01', '2027-03-01', { status: 'logged' }),
      aDisplay('2027-03-02', '2027-03-09'),
      aDisplay('2027-03-10', '2027-03-10', { status: 'logged' }),
    ],
  });
  expect(fitOf(ledger, displaysOf(ledger).slice(-1), TODAY).obstacles).toEqual([]);
});
