import { limitOf, type Stop, tooBrightFor } from '../../domain/planning/round';
import type { Hundredths } from '../../domain/quantities';
import type { Show } from './show';

/** "a, b, c and 4 more" */
export function fewOf(names: readonly string[], show: Show): string {
  return names.length > 4
    ? `${names.slice(0, 3).join(', ')} and ${show.number(names.length - 3)} more`
    : names.join(', ');
}

/** Of one object, or the latest of several: "45 lux on 3 Apr 2027". Null if there is none. */
export function lastReadingText(stops: readonly Stop[], show: Show): string | null {
  const readings = stops.flatMap(({ lastReading }) => lastReading ?? []);
  if (!readings.length) return null;
  const day = Math.max(...readings.map(reading => reading.day));
  const latest = readings.filter(reading => reading.day === day);
  const levels = [Math.min, Math.max].map(pick => show.level(pick(...latest.map(({ lux }) => lux))));
  const notes = [
    latest.every(({ spotCheck }) => spotCheck) && 'spot check',
    latest.length < stops.length && `${show.number(latest.length)} of ${show.number(stops.length)}`,
  ].filter(Boolean);
  return `${[...new Set(levels)].join(' to ')} on ${show.date(day)}${notes.length ? ` (${notes.join(', ')})` : ''}`;
}

/** The lowest limit of these objects. */
export function limitText(stops: readonly Stop[], show: Show): string | null {
  const limits = stops.flatMap(stop => limitOf(stop) ?? []);
  return limits.length ? show.limit(Math.min(...limits)) : null;
}

export function aboveLimitText(stops: readonly Stop[], lux: Hundredths, named: boolean, show: Show): string | null {
  const over = tooBrightFor(stops, lux);
  if (!over.length) return null;
  const limit = new Set(over.map(limitOf)).size > 1 ? 'limits' : `limit of ${limitText(over, show)}`;
  const numbers = over.map(({ ledger }) => ledger.object.accessionNo);
  return `Above the ${limit}${named ? ` for ${fewOf(numbers, show)}` : ''}`;
}
