import { uniqueKey } from '../../domain/accession';
import { type DateRange, type Day, isOngoing, NO_END, toIso } from '../../domain/day';
import { DOSE_PARTS } from '../../domain/dose/dayDose';
import { countedDoses } from '../../domain/dose/split';
import { dosesOf } from '../../domain/dose/timeline';
import { fromHundredths, toLuxHours } from '../../domain/quantities';
import type { ActionContext } from '../../domain/records/changes';
import { MAX_CLOSURE_DAYS, runsOfDays } from '../../domain/records/datedLight';
import type { Ledger } from '../../domain/records/ledger';
import { type ExtraLight, opensOn, WEEKDAYS } from '../../domain/records/light';
import type { Entry, Period, Policy } from '../../domain/records/records';
import type { Season } from '../../domain/records/seasons';
import type { DayDose, Id } from '../../domain/records/values';
import { DETAIL_PREFIX, LEDGER_COLUMNS, type LedgerColumn, POLICY_COLUMNS } from '../import/columns';
import { seasonsCell } from '../import/seasons';
import { numberForField } from '../typed/typed';
import { shortWeekday } from '../wording/show';
import { PART_LABELS } from '../wording/verdict';

export type ExportCell = string | number | { readonly day: Day } | null;
export type ExportRow = readonly ExportCell[];

const BASES = { estimate: 'Estimate', logger: 'Measured by logger', measuredTotal: 'Measured total' };
const COMPUTED = [
  'Exhibition',
  'Open days',
  'Closed days',
  ...DOSE_PARTS.map(part => `${PART_LABELS[part]} dose (lux-hours)`),
  'Total (lux-hours)',
  'Basis',
];

export const LEDGER_TEMPLATE = LEDGER_COLUMNS.map(({ heading }) => heading);
export const LEDGER_HEADER = [...LEDGER_TEMPLATE, ...COMPUTED];
export const POLICY_HEADER = POLICY_COLUMNS.map(({ heading }) => heading);

/** Never with exactly three decimals, which could be taken for thousands. */
export function plainNumber(value: number): string {
  return numberForField(value, { decimalMark: '.' });
}

const hundredths = (value: number): string => plainNumber(fromHundredths(value));

/** In pieces that an import accepts. */
function closureCells({ start, end }: DateRange): string[] {
  if (start >= end) return start === end ? [toIso(start)] : [];
  const last = Math.min(end, start + MAX_CLOSURE_DAYS - 1);
  return [`${toIso(start)}..${toIso(last)}`, ...closureCells({ start: last + 1, end })];
}

export function exportCell({ kind }: LedgerColumn, value: unknown): ExportCell {
  if (value === null || value === undefined) return null;
  switch (kind) {
    case 'day':
      return { day: value as Day };
    case 'lastDay':
      return value === NO_END ? 'ongoing' : { day: value as Day };
    case 'days':
      return runsOfDays(value as Day[])
        .flatMap(closureCells)
        .join(' ');
    case 'lux':
    case 'hours':
      return fromHundredths(value as number);
    case 'dose':
    case 'exactDose':
      return toLuxHours(value as number);
    case 'flag':
      return value ? 'yes' : 'no';
    case 'weekdays':
      return (
        WEEKDAYS.filter(weekday => opensOn({ openWeekdays: value as number }, weekday))
          .map(shortWeekday)
          .join(' ') || 'none'
      );
    case 'ownHours':
    case 'serviceHours':
      return (value as (number | null)[])
        .flatMap((hours, weekday) => (hours === null ? [] : `${shortWeekday(weekday)}=${hundredths(hours)}`))
        .join(' ');
    case 'extras':
      return (value as ExtraLight[])
        .map(({ day, lux, hours }) => `${toIso(day)}=${hundredths(lux)}x${hundredths(hours)}`)
        .join(' ');
    case 'dayDoses':
      return (value as DayDose[])
        .map(
          ({ day, dose }, index, all) =>
            `${all[index - 1]?.day === day - 1 ? '/' : ` ${toIso(day)}=`}${plainNumber(toLuxHours(dose))}`,
        )
        .join('')
        .trim();
    case 'names':
      return (value as string[]).join(' ');
    case 'seasons':
      return seasonsCell(value as Season[]);
    case 'readings':
    case 'details':
    case 'text':
    case 'count':
    case 'status':
      return value as string | number;
  }
}

/** Additions that an entry does not use are left blank. */
function unusedOf(entry: Entry): object {
  return {
    ...(!entry.serviceLux && !entry.serviceHours.some(Boolean) && { serviceLux: null, serviceHours: null }),
    ...(!entry.daylightLux && !entry.daylightHours && { daylightLux: null, daylightHours: null }),
  };
}

/**
 * One row for each entry, in order of creation, and one for each period or object that has none. With `onlyExhibition`,
 * just that exhibition's entries. An ongoing entry names no period, and its totals run up to today.
 */
export function ledgerRows(
  ledger: Ledger,
  { today, exhibitions }: Pick<ActionContext, 'today' | 'exhibitions'>,
  onlyExhibition?: Id,
): ExportRow[] {
  const object = { ...ledger.object, policyId: ledger.policy?.name };
  const cells = (period?: Period, entry?: object): ExportCell[] => {
    const records: Record<string, object | undefined> = {
      object,
      entry,
      period: period && (period.prior ? period : { ...period, priorEnteredOn: null }),
    };
    return LEDGER_COLUMNS.map(column =>
      exportCell(column, (records[column.group] as Record<string, unknown> | undefined)?.[column.field]),
    );
  };
  const shows = new Map(ledger.displays.map(({ id, exhibitionId }) => [id, exhibitionId]));
  const rows = ledger.entries
    .filter(({ displayId }) => !onlyExhibition || shows.get(displayId) === onlyExhibition)
    .map(entry => {
      const doses = countedDoses(ledger, entry, today);
      const totals = doses.totals();
      return [
        ...cells(
          ledger.periods.find(({ id }) => id === entry.periodId),
          { ...entry, ...unusedOf(entry), importedLoggerDays: dosesOf(ledger, entry, today).measuredDays },
        ),
        exhibitions.find(({ id }) => id === shows.get(entry.displayId))?.name ?? null,
        totals.openDays,
        totals.closedDays,
        ...[...DOSE_PARTS, 'total' as const].map(part => toLuxHours(totals[part])),
        BASES[totals.basis] + (isOngoing(entry) ? `, up to ${toIso(today)}` : ''),
      ];
    });
  if (onlyExhibition) return rows;
  const bare =
    ledger.periods.length || rows.length
      ? ledger.periods.filter(({ id }) => !ledger.entries.some(entry => entry.periodId === id))
      : [undefined];
  return [...rows, ...bare.map(period => [...cells(period), ...COMPUTED.map(() => null)])];
}

/** A header, and the rows of each ledger under it, with a column for each of these details. */
export function ledgerTable(
  detailNames: readonly string[],
  ...given: [context: Parameters<typeof ledgerRows>[1], onlyExhibition?: Id]
): { header: string[]; rowsOf: (ledger: Ledger) => ExportRow[] } {
  const keys = detailNames.map(uniqueKey);
  return {
    header: [...LEDGER_HEADER, ...detailNames.map(name => DETAIL_PREFIX + name)],
    rowsOf(ledger) {
      const values = new Map(ledger.object.details.map(({ name, value }) => [uniqueKey(name), value]));
      const details = keys.map(key => values.get(key) ?? null);
      return ledgerRows(ledger, ...given).map(row => row.concat(details));
    },
  };
}

export function policyRows(policies: readonly Policy[]): ExportRow[] {
  return policies.map(policy => POLICY_COLUMNS.map(column => exportCell(column, policy[column.field as keyof Policy])));
}
