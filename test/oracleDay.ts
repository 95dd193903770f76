import { toIso, weekdayOf } from '../src/domain/day';

// One day's estimate, as plainly as it can be written.

const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);

export const isShown = entry => [entry, ...entry.seasons.map(({ week }) => week)].some(week => week?.openWeekdays > 0);

const monthDays = new Map();

export function seasonOf({ seasons }, day) {
  if (!seasons.length) return undefined;
  if (!monthDays.has(day)) monthDays.set(day, Number(toIso(day).slice(5).replace('02-29', '02-28').replace('-', '')));
  const date = monthDays.get(day);
  return seasons.find(({ from, to }) => (from <= to ? date >= from && date <= to : !(date > to && date < from)));
}

export function estimate(entry, day) {
  const weekday = weekdayOf(day);
  const holiday = entry.holidays.includes(day);
  const season = seasonOf(entry, day);
  const open = !holiday && ((season ? (season.week?.openWeekdays ?? 0) : entry.openWeekdays) >> weekday) % 2 === 1;
  const lit = open ? (season?.week.displayHours ?? entry.hoursByWeekday[weekday] ?? entry.displayHours) : 0;
  const serviced = holiday ? 0 : entry.serviceHours[weekday];
  const extra = sum(
    entry.extraLight.filter(light => light.day === day),
    light => light.lux * light.hours,
  );
  if (season && !season.week) return { day, entry, open, dose: extra };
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
