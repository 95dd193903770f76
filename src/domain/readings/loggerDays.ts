import type { Day } from '../day';
import type { Dose, Hundredths } from '../quantities';
import type { LoggerImport } from './loggerImport';

export interface LoggerDay {
  readonly day: Day;
  readonly dose: Dose;
  /** How much of the day the readings cover. One reading covers at most two hours. */
  readonly coveredHours: Hundredths;
  readonly peakLux: Hundredths;
}

/** What these imports, taken together, measured on each day that has a reading, in date order. */
export declare function loggerDays(imports: readonly LoggerImport[]): readonly LoggerDay[];
