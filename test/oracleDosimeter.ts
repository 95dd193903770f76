import { daysOf } from './oracle';
import { estimate } from './oracleDay';

// A room's dosimeter, one day at a time.

/** Each day's share: by the room's lit hours, or evenly, with the running total rounded down. */
export function slowShares(range, total, hoursOn) {
  const days = daysOf(range);
  const lit = days.map(hoursOn);
  const weights = lit.some(Boolean) ? lit : days.map(() => 1);
  const whole = weights.reduce((sum, weight) => sum + weight, 0);
  let [weighed, given] = [0, 0];
  return new Map(
    days.map((day, index) => {
      weighed += weights[index];
      const share = Number((BigInt(total) * BigInt(weighed)) / BigInt(whole)) - given;
      given += share;
      return [day, share];
    }),
  );
}

export const UNIT_LIGHT = { displayLux: 1, backgroundLux: 0, serviceLux: 0, daylightLux: 0, extraLight: [] };

export const litHoursIn = room => day => estimate({ ...room, ...UNIT_LIGHT }, day).dose;
