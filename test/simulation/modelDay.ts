import { weekdayOf } from '../../src/domain/day';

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
];

export const isShownIn = week => week?.openWeekdays > 0;

export function estimateOf(display, { day, lux, week }, room) {
  const weekday = weekdayOf(day);
  const holiday = display.holidays.includes(day) || Boolean(room?.holidays.includes(day));
  const open = !holiday && (week.openWeekdays >> weekday) % 2 === 1;
  const lit = open ? (week.hoursByWeekday[weekday] ?? week.displayHours) : 0;
  const serviced = holiday ? 0 : week.serviceHours[weekday];
  let extra = 0;
  for (const event of display.events) if (event.day === day) extra += event.lux * event.hours;
  for (const event of room?.extraLight ?? []) if (event.day === day) extra += event.lux * event.hours;
  const daylight = open ? 0 : week.daylightLux * week.daylightHours;
  return {
    open,
    extra,
    dose: lux * lit + week.serviceLux * serviced + week.backgroundLux * (2400 - lit - serviced) + daylight + extra,
  };
}
