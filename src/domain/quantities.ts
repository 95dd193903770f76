/**
 * Every quantity is a whole number, so sums and comparisons are exact. In floating point, 50 lux for 8.3 hours on
 * 30 days misses an allowance of 12,450.
 */

/** Lux or hours, times 100: 7.5 hours is 750. */
export type Hundredths = number;

/** Lux-hours, times 10,000, which is what hundredths of a lux times hundredths of an hour gives. */
export type Dose = number;

export const HOURS_IN_DAY: Hundredths = 2400;
export const MAX_LUX: Hundredths = 100_000 * 100;
export const MAX_ENTRY_DAYS = 3660;
export const LUX_PER_FOOT_CANDLE = 10.7639;

export type LightUnit = 'lux' | 'fc';

/** Rounds halves up. The detour through 15 digits makes 1.005 (held as 1.00499…) round as it was written. */
function scaled(value: number, factor: number): number {
  const product = value * factor;
  return Number.isInteger(product) ? product : Math.round(Number(product.toPrecision(15)));
}

export function toHundredths(value: number): Hundredths {
  return scaled(value, 100);
}

export function fromHundredths(value: Hundredths): number {
  return value / 100;
}

export function toDose(luxHours: number): Dose {
  return scaled(luxHours, 10_000);
}

export function toLuxHours(dose: Dose): number {
  return dose / 10_000;
}

/** A light level as typed in `unit`, converted and rounded once. */
export function levelToLux(level: number, unit: LightUnit): Hundredths {
  return toHundredths(unit === 'fc' ? level * LUX_PER_FOOT_CANDLE : level);
}

/** For showing only: converting the result back does not always give `lux`. */
export function luxToLevel(lux: Hundredths, unit: LightUnit): number {
  return fromHundredths(unit === 'fc' ? Math.round(lux / LUX_PER_FOOT_CANDLE) : lux);
}

/** A limit in `unit`, rounded down, so that typing the figure shown stays within it. */
export function levelWithin(limit: Hundredths, unit: LightUnit): number {
  const nearest = luxToLevel(limit, unit);
  return levelToLux(nearest, unit) > limit ? fromHundredths(toHundredths(nearest) - 1) : nearest;
}
