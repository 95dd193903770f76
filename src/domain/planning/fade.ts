import { type Day, dayCount } from '../day';
import { lifetimeOf } from '../limits/lifetime';
import { type Dose, toDose } from '../quantities';
import type { Ledger } from '../records/ledger';
import type { Period } from '../records/records';
import { wholeMonths } from './periodDrafts';

/**
 * Millions of lux-hours for one just-noticeable fade of Blue Wool 1 to 8. From the Canadian Conservation Institute:
 * Michalski, "Agent of Deterioration: Light, Ultraviolet and Infrared".
 */
const WITH_UV = [0.22, 0.6, 1.5, 3.5, 8, 20, 50, 120];
const WITHOUT_UV = [0.3, 1, 3, 10, 30, 100, 300, 1000];

export const BLUE_WOOL_RATINGS: readonly number[] = WITH_UV.map((_, index) => index + 1);

export type Span = readonly [least: number, most: number];

/** A rough guide. No verdict uses it. */
export interface Fade {
  readonly blueWool: number;
  /** The rating is the policy's, since the object has none. */
  readonly fromPolicy: boolean;
  /** The dose for one just-noticeable fade, with UV and without. */
  readonly dose: Span;
  readonly received: Dose;
  /** How many such fades that is. */
  readonly fades: Span;
  /** The allowance as a dose a year, and the years that one fade takes at that rate. */
  readonly pace: { readonly yearly: Dose; readonly years: Span } | null;
}

function yearlyAllowance({ policy }: Ledger, period: Period | null): Dose | null {
  if (period) {
    const months = wholeMonths(period);
    return months ? (period.allowance * 12) / months : (period.allowance * 365.25) / dayCount(period);
  }
  if (policy?.periodAllowance) return (policy.periodAllowance * 12) / (policy.periodMonths ?? 12);
  return policy?.rollingDose && policy.rollingYears ? policy.rollingDose / policy.rollingYears : null;
}

/** At this period's allowance or, with no period, the policy's. Null without a rating. */
export function fadeOf(ledger: Ledger, period: Period | null, today: Day): Fade | null {
  const blueWool = ledger.object.blueWool ?? ledger.policy?.blueWool ?? null;
  if (blueWool === null) return null;
  const doseIn = (row: readonly number[]): Dose => toDose(Math.round(row[blueWool - 1]! * 1e6));
  const [least, most] = [doseIn(WITH_UV), doseIn(WITHOUT_UV)];
  const { received } = lifetimeOf(ledger, today);
  const yearly = yearlyAllowance(ledger, period);
  return {
    blueWool,
    fromPolicy: ledger.object.blueWool === null,
    dose: [least, most],
    received,
    fades: [received / most, received / least],
    pace: yearly ? { yearly: Math.round(yearly), years: [least / yearly, most / yearly] } : null,
  };
}
