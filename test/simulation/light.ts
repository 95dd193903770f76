import { NO_END } from '../../src/domain/day';
import { sortedDays } from '../../src/domain/records/datedLight';
import { plannedEntry } from '../../src/domain/records/entry';
import { WEEKDAYS } from '../../src/domain/records/light';

// Random light. An object's own holidays and a room's fall in alternate runs of eight days, and their events differ in
// level, so that the model can tell whose each is.

export const isOwnDay = day => (day & 8) === 0;

/** One day or a few from about this day on, all of them a room's. */
export function roomClosure(world, near) {
  const day = near | 8;
  return { day, lastDay: world.chance(50) ? world.int(day, day | 7) : null };
}

const SEASONS = [
  [{ from: 1101, to: 331, week: null }],
  [{ from: 1101, to: 228, week: { openWeekdays: 96, displayHours: 400 } }],
  [
    { from: 301, to: 615, week: { openWeekdays: 31, displayHours: 1050 } },
    { from: 1215, to: 228, week: null },
  ],
  [
    { from: 110, to: 120, week: { openWeekdays: 0, displayHours: 0 } },
    { from: 801, to: 831, week: null },
  ],
];

export function anyWeek(world) {
  const sometimes = (value, otherwise) => (world.chance(20) ? value : otherwise);
  return {
    displayHours: world.one([800, 800, 750, 1000, 333]),
    openWeekdays: world.one([127, 127, 126, 31, 96]),
    backgroundLux: world.one([0, 0, 0, 50, 500]),
    seasons: world.chance(30) ? world.one(SEASONS) : [],
    hoursByWeekday: WEEKDAYS.map(weekday => (weekday === 4 ? sometimes(1100, null) : null)),
    ...sometimes(
      { serviceLux: 15_000, serviceHours: WEEKDAYS.map(() => 200) },
      { serviceLux: 0, serviceHours: WEEKDAYS.map(() => 0) },
    ),
    ...sometimes({ daylightLux: 2000, daylightHours: 600 }, { daylightLux: 0, daylightHours: 0 }),
  };
}

export const anyLux = world => world.one([5000, 5000, 3000, 1234, 8000, 20_000]);
export const ROOM_EVENT_LUX = 30_000;

export function anyEntry(world, { mayRunOn = true } = {}) {
  const start = world.dayNear(250, 250);
  const end =
    mayRunOn && world.chance(20)
      ? NO_END
      : world.chance(30)
        ? Math.max(start, world.dayNear(200, 400))
        : start + world.int(0, 45);
  const inside = () => world.int(start, Math.min(end, start + 400));
  const closed = inside();
  const light = {
    ...anyWeek(world),
    ...(world.chance(6) && { openWeekdays: 0 }),
    displayLux: anyLux(world),
    holidays: sortedDays([inside(), closed, closed + 1, closed + 2].filter(day => day <= end && isOwnDay(day))),
    extraLight: world.chance(25) ? [{ day: inside(), lux: 20_000, hours: 150 }] : [],
  };
  const ended = end <= world.today;
  return {
    ...plannedEntry({ start, end }, light),
    status: ended && world.chance(50) ? 'logged' : 'planned',
    measuredTotal: ended && world.chance(15) ? world.int(0, 9000_0000) : null,
  };
}
