import fc from 'fast-check';
import { anyDisplay, anyLedger, seeded } from '../../../test/arbitraries';
import { daysOf, slowFitCheck } from '../../../test/oracle';
import { dayCount } from '../day';
import { FitCheck } from '../limits/fit';
import { opensOn, WEEKDAYS } from '../records/light';
import { earliestStart, highestLux, latestEnd, mostHours } from './whatFits';

const spanOf = ({ periods }) => ({ start: periods[0].start, end: periods.at(-1).end });
const proposals = anyLedger({ entriesPerPeriod: 1 }).chain(ledger =>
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
      const answer = quick(new FitCheck(ledger), display, spanOf(ledger));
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
    (check, display) => check.fits(display),
    fits => fits({}),
  );
  agrees(
    200,
    (check, display) => check.obstacles(display).length === 0,
    fits => fits({}),
  );
});

test('the latest end', () => {
  agrees(
    120,
    (check, display) => latestEnd(check, display),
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
    (check, display) => highestLux(check, display),
    (fits, { openWeekdays }) => {
      if (!openWeekdays) return null;
      if (fits({ displayLux: 10_000_000 })) return 10_000_000;
      // In strides and then in single steps, since there are 100,000 levels.
      let lux = 0;
      for (const stride of [100_000, 3000, 100]) while (fits({ displayLux: lux + stride })) lux += stride;
      return lux || null;
    },
  );
});

test('the most hours', () => {
  agrees(80, mostHours, (fits, display) => {
    const weekdays = WEEKDAYS.filter(weekday => opensOn(display, weekday) && display.hoursByWeekday[weekday] === null);
    const possible = daysOf({ start: 1, end: 96 })
      .map(quarters => quarters * 25)
      .filter(hours => weekdays.length && weekdays.every(weekday => hours + display.serviceHours[weekday] <= 2400));
    return possible.findLast(displayHours => fits({ displayHours })) ?? null;
  });
});

test('the earliest start', () => {
  agrees(
    60,
    (check, display, span) => earliestStart(check, display, span.start),
    (fits, display, span) => daysOf(span).find(start => fits({ start, end: start + dayCount(display) - 1 })) ?? null,
  );
});
