import type { WholeDisplay } from './display';
import type { LightReading } from './reading';

/** A display's readings in date order, with those that came as an entry's own "read on". */
export function readingsOf({ readings, entries }: WholeDisplay): LightReading[] {
  const all = [...readings];
  for (const { readOn: day, displayLux: lux, readBy, meter } of entries) {
    if (day !== null && !all.some(other => other.day === day && !other.spotCheck))
      all.push({ day, lux, readBy, meter, spotCheck: false });
  }
  return all.sort((a, b) => a.day - b.day);
}
