import fc from 'fast-check';
import { anyDisplay, anyLedger, anyPolicy, seeded } from '../../../test/arbitraries';
import { aDisplay, aLedger, aPolicy, day, TODAY } from '../../../test/builders';
import { daysOf, slowFitCheck } from '../../../test/oracle';
import { isShown, seasonOf } from '../../../test/oracleDay';
import { dayCount } from '../day';
import { FitCheck } from '../limits/fit';
import { levelToLux } from '../quantities';
import { opensOn, WEEKDAYS } from '../records/light';
import { earliestStart, highestLux, latestEnd, mostHours } from './whatFits';

const spanOf = ({ periods }) => ({ start: periods[0].start, end: periods.at(-1).end });
// With a period allowance, days need their periods, which keeps brute force short. The simulation covers the others.
const policy = fc.option(
  anyPolicy.map(limits => ({ ...limits, periodAllowance: 1 })),
  { freq: 2 },
);
const proposals = anyLedger({ policy, entriesPerPeriod: 1 }).chain(ledger =>
  anyDisplay(spanOf(ledger), 30).map(display => ({
    ledger,
    display: { ...display, status: 'planned', measuredTotal: null },
  })),
);

/** Holds an answer equal to brute force, and makes sure that both an answer and "none" came up. */
function agrees(runs, quick, slow) {
  const kinds = new Set();
  fc.assert(
    fc.property(proposals, ({ ledger, display }) => {
      const fits = slowFitCheck(ledger);
      const answer = quick(new FitCheck(ledger, spanOf(ledger).start), display, spanOf(ledger));
      kinds.add(answer === null || answer === false);
      expect(answer).toBe(slow(changes => fits({ ...display, ...changes }), display, spanOf(ledger)));
    }),
    seeded(runs),
  );
  expect(kinds.size).toBe(2);
}

test('whether a display fits', () => {
  agrees(
    600,
    (check, display) => check.fits([display]),
    fits => fits({}),
  );
});

test('the latest end', () => {
  agrees(
    120,
    (check, display) => latestEnd(check, [display], display.start + 3659).value,
    (fits, { start }) => {
      let end = start;
      while (fits({ end })) end += 1;
      return end > start ? end - 1 : null;
    },
  );
});

test('the highest lux', () => {
  agrees(
    150,
    (check, display) => highestLux(check, [display], 'lux').value,
    (fits, display) => {
      if (!isShown(display)) return null;
      if (fits({ displayLux: 10_000_000 })) return 10_000_000;
      // In strides and then in single steps, since there are 100,000 levels.
      let lux = 0;
      for (const stride of [100_000, 3000, 100]) while (fits({ displayLux: lux + stride })) lux += stride;
      return lux || null;
    },
  );
});

test('the most hours', () => {
  agrees(
    80,
    (check, display) => mostHours(check, [display]).value,
    (fits, display) => {
      const weekdays = WEEKDAYS.filter(
        weekday => opensOn(display, weekday) && display.hoursByWeekday[weekday] === null,
      );
      if (daysOf(display).every(each => seasonOf(display, each))) return null;
      const possible = daysOf({ start: 1, end: 96 })
        .map(quarters => quarters * 25)
        .filter(hours => weekdays.length && weekdays.every(weekday => hours + display.serviceHours[weekday] <= 2400));
      return possible.findLast(displayHours => fits({ displayHours })) ?? null;
    },
  );
});

test('the earliest start', () => {
  agrees(
    60,
    (check, display) => earliestStart(check, display).value,
    (fits, display, span) =>
      daysOf(span).find(start =>
        fits({
          start,
          end: start + dayCount(display) - 1,
          extraLight: display.extraLight.map(extra => ({ ...extra, day: extra.day + start - display.start })),
        }),
      ) ?? null,
  );
});

test('without periods, the earliest start may lie years ahead, and the latest end is ten years off at most', () => {
  const ledger = aLedger({
    policy: aPolicy({ rollingYears: 5, rollingDays: 30 }),
    periods: [],
    displays: [aDisplay('2027-01-01', '2027-01-30', { status: 'logged' })],
  });
  const check = new FitCheck(ledger, TODAY);
  expect(earliestStart(check, aDisplay('2027-06-01', '2027-06-10')).value).toBe(day('2032-01-01'));
  const stored = aDisplay('2027-06-01', '2027-06-10', { openWeekdays: 0 });
  expect(latestEnd(check, [stored], stored.start + 3659)).toMatchObject({
    value: stored.start + 3659,
    reason: { kind: 'tooLong' },
  });
});

test('a measured total has no answers, and 5 fc is offered where it fits', () => {
  const check = new FitCheck(aLedger({ policy: aPolicy({ maxLux: levelToLux(5, 'fc') }) }), TODAY);
  const measured = aDisplay('2027-04-01', '2027-05-01', { measuredTotal: 1 });
  expect(highestLux(check, [measured], 'lux')).toEqual({ value: null, reason: 'ended' });
  expect(highestLux(check, [aDisplay('2027-06-01', '2027-06-10')], 'fc').value).toBe(levelToLux(5, 'fc'));
});
