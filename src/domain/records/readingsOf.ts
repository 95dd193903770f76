import type { WholeDisplay } from './display';
import { inReadingOrder, type LightReading } from './reading';

/** A display's readings in date order, with those that came as an entry's own "read on". */
export function readingsOf({ readings, entries }: WholeDisplay): LightReading[] {
  const all = [...readings];
  const dates = new Set(readings.flatMap(({ day, spotCheck }) => (spotCheck ? [] : day)));
  for (const { readOn: day, displayLux: lux, readBy, meter } of entries) {
    if (day === null || dates.has(day)) continue;
    dates.add(day);
    all.push({ day, lux, readBy, meter, spotCheck: false });
  }
  return inReadingOrder(all);
}

/** Some day has its level from this reading. None has once a later reading or an edit has taken them all. */
export function setsLevel({ entries }: WholeDisplay, { day, lux, spotCheck }: LightReading): boolean {
  return !spotCheck && entries.some(({ readOn, displayLux }) => readOn === day && displayLux === lux);
}
