import fc from 'fast-check';
import { toDose } from '../src/domain/quantities';
import { closureDays, sortedDays } from '../src/domain/records/datedLight';
import { plannedEntry } from '../src/domain/records/entry';
import { blanksOf } from '../src/domain/records/field';
import { ROOM_FIELDS } from '../src/domain/records/light';
import { monthDayOf, tidySeasons } from '../src/domain/records/seasons';
import { aLedger, aPeriod, aPolicy, TODAY } from './builders';

export const seeded = (numRuns = 200) => ({ seed: 157, numRuns });

const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const sometimes = (arbitrary, otherwise = null) => fc.oneof(fc.constant(otherwise), arbitrary);
const seven = arbitrary => fc.array(arbitrary, { minLength: 7, maxLength: 7 });

/** One or two, some over the new year, some touching, and many with an edge near the range or at February's end. */
function anySeasons(nearby) {
  const edge = fc.oneof(nearby.map(monthDayOf), between(0, 364).map(monthDayOf), fc.constantFrom(101, 228, 301, 1231));
  const week = fc.record({ openWeekdays: sometimes(between(0, 127), 0), displayHours: between(0, 1400) });
  return fc
    .tuple(fc.uniqueArray(edge, { minLength: 2, maxLength: 4 }), fc.boolean(), sometimes(week), sometimes(week))
    .map(([edges, wraps, ...weeks]) => {
      edges.sort((a, b) => a - b);
      if (wraps) edges.push(edges.shift());
      const seasons = weeks.map((each, index) => ({
        from: edges[index * 2],
        to: edges[index * 2 + 1] ?? edges[index * 2],
        week: each,
      }));
      return tidySeasons(seasons.filter(({ from }) => from));
    });
}

/** Holidays, closures and extra light fall in and around the range. */
export function anyLight({ start, end }) {
  const nearby = between(start - 3, end + 3);
  const more = fc.record({
    hoursByWeekday: seven(sometimes(between(0, 1400))),
    serviceLux: between(0, 20_000),
    serviceHours: seven(between(0, 400)),
    daylightLux: between(0, 3000),
    daylightHours: between(0, 1200),
    extraLight: fc.array(fc.record({ day: nearby, lux: between(0, 100_000), hours: between(0, 400) }), {
      maxLength: 3,
    }),
  });
  const plain = fc.record({
    displayLux: fc.oneof(fc.constantFrom(5000, 5000, 0), between(0, 15_000)),
    displayHours: fc.oneof(fc.constant(800), between(0, 1400)),
    openWeekdays: fc.oneof(fc.constantFrom(127, 127, 0), between(0, 127)),
    holidays: fc
      .array(fc.tuple(nearby, sometimes(between(1, 12), 0)), { maxLength: 3 })
      .map(runs => sortedDays(runs.flatMap(([day, more]) => closureDays({ start: day, end: day + more })))),
    seasons: sometimes(anySeasons(nearby), []),
    backgroundLux: sometimes(between(0, 700), 0),
  });
  return fc.tuple(plain, sometimes(more)).map(([a, b]) => ({ ...blanksOf(ROOM_FIELDS), ...a, ...b }));
}

/** A display within the bounds. One that has ended may be logged or have a typed total. */
export function anyDisplay(bounds, longest = 60) {
  return fc
    .tuple(between(bounds.start, bounds.end), between(0, longest - 1))
    .map(([start, days]) => ({ start, end: Math.min(start + days, bounds.end) }))
    .chain(dates =>
      fc
        .tuple(
          anyLight(dates),
          fc.boolean(),
          fc.oneof(fc.constant(null), fc.constant(null), between(0, toDose(20_000))),
        )
        .map(([light, logged, measuredTotal]) => ({
          ...plannedEntry(dates, light),
          ...(dates.end <= TODAY && { status: logged ? 'logged' : 'planned', measuredTotal }),
        })),
    );
}

export const anyPolicy = fc
  .record({
    maxLux: sometimes(between(5000, 15_000)),
    rollingYears: between(1, 2),
    rollingDose: sometimes(between(5000, 60_000).map(toDose)),
    rollingDays: sometimes(between(10, 150)),
    restDays: sometimes(between(0, 40)),
    lifetimeDose: sometimes(between(10_000, 120_000).map(toDose)),
  })
  .map(aPolicy);

/** Up to four periods around today, most of them touching. */
const anyPeriods = fc
  .tuple(
    between(TODAY - 420, TODAY),
    fc.array(
      fc.record({
        gap: fc.constantFrom(0, 0, 0, 9),
        days: between(20, 220),
        allowance: between(2000, 60_000).map(toDose),
        prior: sometimes(between(0, 12_000).map(toDose), 0),
        priorCarriedOver: fc.constantFrom(false, false, true),
        priorEnteredOn: between(TODAY - 300, TODAY),
      }),
      { minLength: 1, maxLength: 4 },
    ),
  )
  .map(([first, shapes]) => {
    let next = first;
    return shapes.map(({ gap, days, ...fields }, index) => {
      const start = next + gap;
      next = start + days;
      return aPeriod(2027, { ...fields, label: `P${index + 1}`, start, end: next - 1 });
    });
  });

/** One object's whole record. Its entries may overlap, as after an import. */
export function anyLedger({ policy = sometimes(anyPolicy), entriesPerPeriod = 3 } = {}) {
  return anyPeriods.chain(periods =>
    fc
      .tuple(policy, ...periods.map(period => fc.array(anyDisplay(period), { maxLength: entriesPerPeriod })))
      .map(([chosen, ...displays]) => aLedger({ policy: chosen, periods, displays: displays.flat() })),
  );
}
