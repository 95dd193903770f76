import { z } from 'zod';
import type { Day } from '../day';
import type { Hundredths } from '../quantities';
import { optionalText, VALID } from './values';

/** What a meter showed at a display on one day. */
export interface LightReading {
  readonly day: Day;
  readonly lux: Hundredths;
  readonly readBy: string | null;
  readonly meter: string | null;
  /** It is kept and compared with limits, but sets no level. */
  readonly spotCheck: boolean;
}

export const lightReading: z.ZodType<LightReading> = z.object({
  day: VALID.day,
  lux: VALID.lux,
  readBy: optionalText('Read by'),
  meter: optionalText('Meter'),
  spotCheck: z.boolean(),
});
