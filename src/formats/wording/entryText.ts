import { ALL_TIME, byStart, contains, type Day, isOngoing, overlaps, uncovered, within } from '../../domain/day';
import { DOSE_PARTS } from '../../domain/dose/dayDose';
import { EntryDoses, type EntryTotals } from '../../domain/dose/entryDoses';
import { dosesOf } from '../../domain/dose/timeline';
import type { LimitUse } from '../../domain/limits/limitUse';
import type { Ledger } from '../../domain/records/ledger';
import { isOnDisplay } from '../../domain/records/light';
import type { Entry, EntryFields, Period } from '../../domain/records/records';
import { closuresText, seasonsText } from './seasons';
import type { Show } from './show';
import { limitAmount, PART_LABELS } from './verdict';

/** Entries and limits in words, for screens and reports alike. */

export const STATUS_LABELS = { planned: 'Planned', logged: 'Logged' };

/** "50 lux · Tue–Sun, 7 hours" */
export function lightSummary(display: EntryFields, show: Show): string {
  const light = isOnDisplay(display)
    ? `${show.level(display.displayLux)} · ${show.week(display)}`
    : `Off display · ${show.level(display.backgroundLux)}`;
  return display.part === null ? light : `${display.part} · ${light}`;
}

/** All else that an estimate rests on. */
export function lightDetails(display: EntryFields, show: Show): string[] {
  const holidays = display.holidays.filter(day => contains(display, day));
  const serviceHours = display.serviceHours.reduce((sum, hours) => sum + hours, 0);
  return [
    isOnDisplay(display) ? `Background ${show.level(display.backgroundLux)}` : seasonsText(display.seasons, show),
    closuresText(holidays, show),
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

/** An entry as it is listed under one period: an ongoing one shows just its days there. */
export interface Listed {
  readonly entry: Entry;
  readonly dates: string;
  readonly doses: EntryDoses<Entry>;
  /** Which of an ongoing entry's days its figures count. */
  readonly counted: string;
}

/** The entries that have days in the period or, with none, outside all of them. In date order. */
export function listedEntries(ledger: Ledger, period: Period | null, today: Day, show: Show): Listed[] {
  const bounds = period ? [period] : uncovered(ALL_TIME, ledger.periods);
  return ledger.entries
    .filter(entry =>
      isOngoing(entry) ? bounds.some(days => overlaps(days, entry)) : entry.periodId === (period?.id ?? null),
    )
    .sort(byStart)
    .map(entry => {
      const doses = dosesOf(ledger, entry, today);
      if (!isOngoing(entry)) return { entry, doses, dates: show.range(entry), counted: '' };
      const days = bounds.flatMap(each => within(doses.owned, each));
      const span = days.length ? show.range({ start: days[0]!.start, end: days[days.length - 1]!.end }) : 'no days yet';
      return {
        entry,
        doses: new EntryDoses(entry, ledger.loggerImports, days),
        dates: show.range(entry),
        counted: `Counted here: ${span}`,
      };
    });
}
