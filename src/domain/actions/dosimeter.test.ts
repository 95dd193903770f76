import fc from 'fast-check';
import { anyLight, seeded } from '../../../test/arbitraries';
import { aContext, aDisplay, aLedger, anExhibition, aPeriod, day, range, TODAY } from '../../../test/builders';
import { daysOf } from '../../../test/oracle';
import { litHoursIn, slowShares } from '../../../test/oracleDosimeter';
import { contains, NO_END, overlaps } from '../day';
import { totalOver } from '../dose/runningTotal';
import { runningDose, timelineOf } from '../dose/timeline';
import { toDose } from '../quantities';
import { finish } from '../work';
import { dosimeterDates, recordDosimeter } from './dosimeter';
import { addStay } from './stay';

const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const doseIn = (ledger, days) => totalOver(runningDose(timelineOf(ledger, TODAY).stretches), days);
const record = (exhibition, ledgers, request) =>
  finish(recordDosimeter({ exhibition, ledgers }, { objectIds: null, replacedIds: [], ...request }, aContext()));

test('each object takes exactly the shares of the days on which it was up, period by period, and logs them', () => {
  const dates = { start: TODAY - 300, end: TODAY };
  const past = fc
    .tuple(between(dates.start, TODAY), between(0, 300))
    .map(([start, days]) => ({ start, end: Math.min(TODAY, start + days) }));
  const stays = fc.array(fc.record({ days: past, ongoing: fc.boolean(), lux: between(0, 9000) }), { maxLength: 3 });
  fc.assert(
    fc.property(anyLight(dates), stays, past, between(0, toDose(90_000)), (light, others, measured, total) => {
      const room = anExhibition({ ...light, start: dates.start, end: null });
      const all = [{ days: dates, ongoing: true, lux: 5000 }, ...others];
      const ledgers = all.map(({ days, ongoing, lux }) =>
        addStay(
          aLedger({ periods: [aPeriod(2026), aPeriod(2027)] }),
          room,
          { start: days.start, end: ongoing ? null : days.end, lux, spot: null, endsOngoing: false },
          aContext(),
        ),
      );
      const { rows } = record(room, ledgers, { ...measured, total });
      const shares = slowShares(measured, total, litHoursIn(room));
      expect(doseIn(rows[0].after, measured)).toBe(total);
      all.forEach(({ days, ongoing }, index) => {
        const up = { start: days.start, end: ongoing ? NO_END : days.end };
        const before = ledgers[index];
        const after = rows.find(row => row.before === before)?.after ?? before;
        expect(after !== before).toBe(overlaps(up, measured));
        for (const period of before.periods) {
          const expected = daysOf(period).reduce(
            (sum, each) =>
              sum +
              (contains(up, each) && shares.has(each) ? shares.get(each) : doseIn(before, { start: each, end: each })),
            0,
          );
          expect(doseIn(after, period)).toBe(expected);
        }
        expect(after.entries.filter(({ status }) => status === 'logged').flatMap(daysOf)).toEqual(
          daysOf(measured).filter(each => contains(up, each)),
        );
      });
    }),
    seeded(60),
  );
});

describe('an object with a figure of its own', () => {
  const room = anExhibition({ start: day('2027-01-01'), end: null });
  const hung = fields =>
    aLedger({ displays: [aDisplay('2027-01-01', '2027-01-10', { exhibitionId: room.id, ...fields })] });
  const request = { ...range('2027-01-01', '2027-01-10'), total: toDose(10_000) };
  const loggerDays = ['2027-01-03', '2027-01-04'].map(iso => ({ day: day(iso), dose: toDose(700) }));

  test.each([
    ['a typed total', { measuredTotal: toDose(3000) }, '2027-01-01 – 2027-01-10', 3000],
    ['two logger days', { importedLoggerDays: loggerDays }, '2027-01-03 – 2027-01-04', 9400],
  ])('keeps %s unless it is ticked', (_, fields, dates, kept) => {
    const ledger = hung(fields);
    const [row] = record(room, [ledger], request).rows;
    expect([row.leftOut, doseIn(row.after, request)]).toEqual([[`It keeps its own figure for ${dates}`], toDose(kept)]);
    const [ticked] = record(room, [ledger], { ...request, replacedIds: [ledger.object.id] }).rows;
    expect([ticked.leftOut, doseIn(ticked.after, request)]).toEqual([[], request.total]);
  });

  test('is offered no first day once every day has a total', () => {
    expect(dosimeterDates({ exhibition: room, ledgers: [hung({ measuredTotal: 0 })] }, TODAY).start).toBeNull();
  });

  test.each([
    [range('2027-01-05', '2027-05-02'), 'cannot be after today'],
    [range('2027-01-05', '2027-01-04'), 'on or after the first'],
    [range('2027-02-01', '2027-02-04'), 'No object was up here'],
  ])('refuses the dates %j', (dates, message) => {
    expect(() => record(room, [hung()], { ...request, ...dates })).toThrow(message);
  });
});
