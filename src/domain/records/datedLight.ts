import { contains, type DateRange, type Day } from '../day';
import { sameValue } from './changes';
import { pick } from './field';
import type { Room } from './light';

/** Closure days and events. They are counted lists: two identical events on one day are twice the light. */
export type DatedLight = Pick<Room, 'holidays' | 'extraLight'>;

function without<T>(items: readonly T[], others: readonly T[]): T[] {
  const left = [...items];
  for (const other of others) {
    const place = left.findIndex(item => sameValue(item, other));
    if (place >= 0) left.splice(place, 1);
  }
  return left;
}

export function datedLight(light: DatedLight, days: DateRange): DatedLight {
  return {
    holidays: light.holidays.filter(day => contains(days, day)),
    extraLight: light.extraLight.filter(({ day }) => contains(days, day)),
  };
}

export function plusLight(light: DatedLight, added: DatedLight): DatedLight {
  return {
    holidays: sortedDays([...light.holidays, ...added.holidays]),
    extraLight: [...light.extraLight, ...added.extraLight],
  };
}

export function minusLight(light: DatedLight, removed: DatedLight): DatedLight {
  return {
    holidays: without(light.holidays, removed.holidays),
    extraLight: without(light.extraLight, removed.extraLight),
  };
}

/** With the room's closure days and events on these days, apart from those that it already has. */
export function withRoomDays<T extends DatedLight>(light: T, room: DatedLight | undefined, days: DateRange): T {
  return room ? { ...light, ...plusLight(light, minusLight(datedLight(room, days), light)) } : light;
}

export function withoutRoomDays(
  light: DatedLight,
  room: DatedLight | undefined,
  ranges: readonly DateRange[],
): DatedLight {
  const own = pick(light, ['holidays', 'extraLight']);
  return room ? ranges.reduce((left, days) => minusLight(left, datedLight(room, days)), own) : own;
}

export function sortedDays(days: readonly Day[]): Day[] {
  return [...new Set(days)].sort((a, b) => a - b);
}
