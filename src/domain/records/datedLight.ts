import { contains, type DateRange, type Day, dayCount, joined } from '../day';
import { Refusal, sameValue } from './changes';
import { pick } from './field';
import type { Room } from './light';

/** Closure days and events. Events are a counted list: two identical events on one day are twice the light. */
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
  const reopened = new Set(removed.holidays);
  return {
    holidays: light.holidays.filter(day => !reopened.has(day)),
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

/** A longer one is more likely a slip in the year, and would count too little light. */
export const MAX_CLOSURE_DAYS = 366;

/** Each day of a closure. A refusal names `field`. */
export function closureDays(range: DateRange, field: string | null = null): Day[] {
  if (range.end < range.start) throw new Refusal('A closure cannot end before it starts', field);
  if (dayCount(range) > MAX_CLOSURE_DAYS)
    throw new Refusal(`A closure can be at most ${MAX_CLOSURE_DAYS} days long. Check the year`, field);
  return Array.from({ length: dayCount(range) }, (_, offset) => range.start + offset);
}

/** Days that follow each other as one range, in date order. */
export function runsOfDays(days: readonly Day[]): DateRange[] {
  return joined(sortedDays(days).map(day => ({ start: day, end: day })));
}
