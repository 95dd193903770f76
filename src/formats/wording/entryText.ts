import { contains, type Day } from '../../domain/day';
import { DOSE_PARTS } from '../../domain/dose/dayDose';
import type { EntryTotals } from '../../domain/dose/entryDoses';
import type { Margins, Member } from '../../domain/planning/checklist';
import { isOnDisplay } from '../../domain/records/light';
import type { LimitUse } from '../../domain/limits/limitUse';
import type { EntryFields } from '../../domain/records/records';
import type { Show } from './show';
import { limitAmount, obstacleSentence, PART_LABELS, type Verdict } from './verdict';

/** Entries, limits and checklists in words, for screens and reports alike. */

export const STATUS_LABELS = { planned: 'Planned', logged: 'Logged' };

/** "50 lux · Tue–Sun, 7 hours" */
export function lightSummary(display: EntryFields, show: Show): string {
  return isOnDisplay(display)
    ? `${show.level(display.displayLux)} · ${show.week(display)}`
    : `Off display · ${show.level(display.backgroundLux)}`;
}

/** All else that an estimate rests on. */
export function lightDetails(display: EntryFields, show: Show): string[] {
  const holidays = display.holidays.filter(day => contains(display, day));
  const serviceHours = display.serviceHours.reduce((sum, hours) => sum + hours, 0);
  return [
    isOnDisplay(display) ? `Background ${show.level(display.backgroundLux)}` : '',
    holidays.length
      ? `Closed ${holidays.length > 4 ? `on ${show.count(holidays.length, 'holiday')}` : holidays.map(show.date).join(', ')}`
      : '',
    serviceHours ? `Service ${show.level(display.serviceLux)}, ${show.hours(serviceHours)} a week` : '',
    display.daylightHours
      ? `Daylight ${show.level(display.daylightLux)}, ${show.hours(display.daylightHours)} when closed`
      : '',
    ...display.extraLight
      .filter(({ day }) => contains(display, day))
      .map(({ day, lux, hours }) => `Extra ${show.level(lux)}, ${show.hours(hours)} on ${show.date(day)}`),
  ].filter(Boolean);
}

export function readingText({ readOn, readBy, meter }: EntryFields, show: Show): string {
  const parts = [
    readOn !== null && `on ${show.date(readOn)}`,
    readBy && `by ${readBy}`,
    meter && `with ${meter}`,
  ].filter(Boolean);
  return parts.length ? `Read ${parts.join(' ')}` : '';
}

/** Display and background always, and the other parts where they add anything. */
export function partFigures(totals: EntryTotals, show: Show): [label: string, figure: string][] {
  return DOSE_PARTS.filter(part => part === 'display' || part === 'background' || totals[part]).map(part => [
    PART_LABELS[part],
    show.dose(totals[part]),
  ]);
}

export function basisText({ basis, measuredDays }: EntryTotals, show: Show): string {
  return {
    estimate: '',
    logger: `Measured by logger on ${show.count(measuredDays, 'day')}`,
    measuredTotal: 'Measured total',
  }[basis];
}

export function limitUseText({ name, now, planned }: LimitUse, show: Show): string {
  const [soFar, ahead] = {
    maxLux: ['Brightest so far', 'brightest planned'],
    rest: ['Rested', 'shortest planned rest'],
  }[name as string] ?? ['Used', 'at most with the plans'];
  const parts = [
    now !== null && `${soFar}: ${limitAmount(name, now, show)}`,
    planned !== null && `${ahead}: ${limitAmount(name, planned, show)}`,
  ];
  return (
    parts
      .filter(Boolean)
      .join('; ')
      .replace(/^./, first => first.toUpperCase()) || 'Nothing counts towards it now'
  );
}

export function breachText({ breaches: { logged, planned } }: LimitUse, show: Show): string {
  return [
    logged !== null && `Broken on ${show.date(logged)}.`,
    planned !== null && `The plan breaks it on ${show.date(planned)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function memberVerdict({ obstacle, allLogged, ledger }: Member, today: Day, show: Show): string {
  if (obstacle) return obstacleSentence(obstacle, ledger.policy, today, show);
  return allLogged ? 'Logged, within its limits' : 'Fits';
}

export function marginsText(
  { lastSafeDate, highestLux }: Margins,
  show: Show,
): [lastSafeDate: string, highestLux: string] {
  return [
    lastSafeDate === null ? 'none' : show.date(lastSafeDate),
    highestLux === null ? 'none' : show.level(highestLux),
  ];
}

/** "Can this show open?" */
export function checklistVerdict(members: readonly Member[], show: Show): Verdict {
  const failing = members.filter(({ obstacle }) => obstacle).length;
  const all = members.length === 1 ? 'The object fits.' : `All ${show.number(members.length)} objects fit.`;
  const headline = failing
    ? `${show.number(failing)} of ${show.count(members.length, 'object')} ${failing === 1 ? 'does' : 'do'} not fit.`
    : all;
  return { state: failing ? 'red' : 'green', headline, details: [] };
}
