import { weekdayOf } from '../src/domain/day';

// One day's estimate, as plainly as it can be written.

const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);

export const isShown = entry => entry.openWeekdays > 0;

export function estimate(entry, day) {
  const weekday = weekdayOf(day);
  const holiday = entry.holidays.includes(day);
  const open = !holiday && (entry.openWeekdays >> weekday) % 2 === 1;
  const lit = open ? (entry.hoursByWeekday[weekday] ?? entry.displayHours) : 0;
  const serviced = holiday ? 0 : entry.serviceHours[weekday];
  const extra = sum(
    entry.extraLight.filter(light => light.day === day),
    light => light.lux * light.hours,
  );
  const daylight = open ? 0 : entry.daylightLux * entry.daylightHours;
  return {
    day,
    entry,
    open,
    dose:
      entry.displayLux * lit +
      entry.serviceLux * serviced +
      entry.backgroundLux * (2400 - lit - serviced) +
      daylight +
      extra,
  };
}
