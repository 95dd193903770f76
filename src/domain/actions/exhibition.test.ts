import fc from 'fast-check';
import { anyLedger, anyLight, anyPolicy, seeded } from '../../../test/arbitraries';
import {
  aContext,
  aDisplay,
  aLedger,
  anExhibition,
  aPeriod,
  day,
  range,
  TODAY,
  withDisplay,
} from '../../../test/builders';
import { daysOf, slowFitCheck } from '../../../test/oracle';
import { weekdayOf } from '../day';
import { forecast } from '../limits/forecast';
import { toDose } from '../quantities';
import { displaysIn } from '../records/display';
import { plannedEntry } from '../records/entry';
import { finish } from '../work';
import { AS_TYPED, saveEntry } from './entries';
import { reviseExhibition } from './exhibitions';
import { savePeriod, withPeriodsFor } from './periods';
import { planRotation } from './rotation';
import { logUpTo } from './running';
import { addStay, roomEntry } from './stay';

const context = { ...aContext(), allowance: toDose(15_000) };
const whole = lux => ({ lux, start: null, end: null, spot: null, endsOngoing: true });

function revised(ledger, exhibition, changed) {
  const choices = { changed, endsOwnDates: false, onlyFromToday: false };
  return finish(reviseExhibition('Saved', { exhibition, ledgers: [ledger] }, choices, context)).rows[0];
}

const figures = ledger => ledger.periods.map(period => forecast(ledger, period, TODAY));
const between = (min, max) => fc.noBias(fc.integer({ min, max }));

test('an exhibition, however it is revised, gives the figures of the same entry made by hand', () => {
  const empty = aLedger({ periods: [2026, 2027, 2028].map(year => aPeriod(year)) });
  const shows = fc
    .tuple(between(TODAY - 200, TODAY + 200), between(0, 200))
    .chain(([start, days]) =>
      anyLight({ start, end: start + days }).map(light =>
        anExhibition({ ...light, id: 'show', start, end: start + days }),
      ),
    );
  fc.assert(
    fc.property(shows, shows, between(0, 9000), (first, second, lux) => {
      const byHand = show => figures(withDisplay(empty, plannedEntry(show, { ...show, displayLux: lux })));
      const added = addStay(empty, first, whole(lux), context);
      expect(figures(added)).toEqual(byHand(first));
      expect(figures(revised(added, first, second).after)).toEqual(byHand(second));
    }),
    seeded(300),
  );
});

test('logged days and edits made by hand survive a bulk change', () => {
  const show = anExhibition(range('2027-04-01', '2027-05-31'));
  let ledger = addStay(aLedger(), show, whole(5000), context);
  ledger = logUpTo(ledger, ledger.displays[0].id, TODAY, context);
  const [logged, planned] = ledger.entries;
  ledger = saveEntry(
    ledger,
    { ...AS_TYPED, entryId: planned.id, fields: { ...planned, displayHours: 400 } },
    { ...context, exhibitions: [show] },
  );
  const changed = { displayHours: 1000, backgroundLux: 200, holidays: [day('2027-05-03')] };
  expect(revised(ledger, show, changed).after.entries).toEqual([
    logged,
    expect.objectContaining({ displayHours: 400, backgroundLux: 200, holidays: [day('2027-05-03')] }),
  ]);
});

test('an extension that clashes is refused by name', () => {
  const show = anExhibition(range('2027-06-01', '2027-06-10'));
  const ledger = addStay(aLedger({ displays: [aDisplay('2027-06-15', '2027-06-20')] }), show, whole(5000), context);
  expect(revised(ledger, show, { end: day('2027-06-24') }).leftOut).toEqual([
    'It keeps its dates. Overlaps the planned entry 2027-06-15 – 2027-06-20',
  ]);
});

test('a rotation has no overlap, every stay fits, and none could run to the next changeover', () => {
  let stayCount = 0;
  fc.assert(
    fc.property(
      fc.array(
        anyLedger({
          entriesPerPeriod: 1,
          policy: fc.option(anyPolicy.map(limits => ({ ...limits, periodAllowance: context.allowance }))),
        }),
        { minLength: 1, maxLength: 4 },
      ),
      between(0, 6),
      between(10, 160),
      (ledgers, changeover, days) => {
        const show = anExhibition({ start: TODAY + 1, end: TODAY + days });
        const request = {
          start: show.start,
          end: show.end,
          spot: 'Wall',
          changeover,
          objects: ledgers.map(ledger => ({ ledger, lux: 5000 })),
        };
        const { stays, uncovered, rows } = planRotation({ exhibition: show, ledgers: [] }, request, context);
        expect([...stays, ...uncovered].flatMap(daysOf).sort((a, b) => a - b)).toEqual(daysOf(show));
        for (const { ledger, start, end } of stays) {
          const fits = last =>
            slowFitCheck(withPeriodsFor(ledger, show, context.allowance, context))(
              roomEntry(show, { start, end: last }, 5000),
            );
          expect(fits(end)).toBe(true);
          if (start > show.start) expect(weekdayOf(start)).toBe(changeover);
          if (end < show.end)
            expect([weekdayOf(end + 1), fits(Math.min(end + 7, show.end))]).toEqual([changeover, false]);
          expect(displaysIn(rows.find(row => row.before === ledger).after, show).flatMap(daysOf)).toEqual(
            daysOf({ start, end }),
          );
        }
        stayCount += stays.length;
      },
    ),
    seeded(80),
  );
  expect(stayCount).toBeGreaterThan(50);
});

test('a permanent room’s event is counted in a period that is added later', () => {
  const show = anExhibition({ end: null, extraLight: [{ day: day('2028-02-01'), lux: 10_000, hours: 300 }] });
  const ledger = savePeriod(addStay(aLedger(), show, whole(5000), context), null, aPeriod(2028), context);
  expect(figures(ledger)[1].planned).toBe(toDose(366 * 400 + 300));
});

test('planning a spot again never leaves two objects in it', () => {
  const show = anExhibition(range('2027-06-07', '2027-06-20'));
  const hanging = addStay(aLedger(), show, { ...whole(5000), spot: 'Wall' }, context);
  const objects = [aLedger(), hanging].map(ledger => ({ ledger, lux: 5000 }));
  const { rows } = planRotation(
    { exhibition: show, ledgers: [hanging] },
    { start: show.start, end: show.end, spot: 'Wall', changeover: 0, objects },
    context,
  );
  expect(rows.map(row => row.after.entries.length)).toEqual([1, 0]);
});
