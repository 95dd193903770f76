import { weekdayOf } from '../../src/domain/day';
import { isShown, seasonOf } from '../oracleDay';

// The model's light for one day.

export const WEEKLY = [
  'displayHours',
  'openWeekdays',
  'backgroundLux',
  'hoursByWeekday',
  'serviceLux',
  'serviceHours',
  'daylightLux',
  'daylightHours',
  'seasons',
];

export const isShownIn = week => Boolean(week) && isShown(week);

export function estimateOf(display, { day, lux, week }, room) {
  const weekday = weekdayOf(day);
  const holiday = display.holidays.includes(day) || Boolean(room?.holidays.includes(day));
  const season = seasonOf(week, day);
  const open = !holiday && ((season ? (season.week?.openWeekdays ?? 0) : week.openWeekdays) >> weekday) % 2 === 1;
  const lit = open ? (season?.week.displayHours ?? week.hoursByWeekday[weekday] ?? week.displayHours) : 0;
  const serviced = holiday ? 0 : week.serviceHours[weekday];
  let extra = 0;
  for (const event of display.events) if (event.day === day) extra += event.lux * event.hours;
  for (const event of room?.extraLight ?? []) if (event.day === day) extra += event.lux * event.hours;
  if (season && !season.week) return { open, extra, dose: extra };
  const daylight = open ? 0 : week.daylightLux * week.daylightHours;
  return {
    open,
    extra,
    dose: lux * lit + week.serviceLux * serviced + week.backgroundLux * (2400 - lit - serviced) + daylight + extra,
  };
}
