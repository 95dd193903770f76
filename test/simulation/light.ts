import { NO_END } from '../../src/domain/day';
import { sortedDays } from '../../src/domain/records/datedLight';
import { plannedEntry } from '../../src/domain/records/entry';
import { WEEKDAYS } from '../../src/domain/records/light';

// Random light. An object's own holidays fall on even days and a room's on odd ones, and their events differ in level, so
// that the model can tell whose each is.

export function anyWeek(world) {
  const sometimes = (value, otherwise) => (world.chance(20) ? value : otherwise);
  return {
    displayHours: world.one([800, 800, 750, 1000, 333]),
    openWeekdays: world.one([127, 127, 126, 31, 96]),
    backgroundLux: world.one([0, 0, 0, 50, 500]),
    seasons: [],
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
  const light = {
    ...anyWeek(world),
    ...(world.chance(6) && { openWeekdays: 0 }),
    displayLux: anyLux(world),
    holidays: sortedDays([inside(), inside()].filter(day => day % 2 === 0)),
    extraLight: world.chance(25) ? [{ day: inside(), lux: 20_000, hours: 150 }] : [],
  };
  const ended = end <= world.today;
  return {
    ...plannedEntry({ start, end }, light),
    status: ended && world.chance(50) ? 'logged' : 'planned',
    measuredTotal: ended && world.chance(15) ? world.int(0, 9000_0000) : null,
  };
}
