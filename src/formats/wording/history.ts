import { type Change, sameValue } from '../../domain/records/changes';
import { fromIso, localDay, toIso } from '../../domain/day';
import { fromHundredths } from '../../domain/quantities';
import type { Id, Timestamp } from '../../domain/records/records';
import { type Cell, type CellKind, cellOf, type Row, TABLES } from '../backup/rows';
import { shortWeekday, type Show } from './show';

export const HISTORY_COLUMNS = ['object_id', 'policy_id', 'at', 'undo', 'kind', 'subject', 'action', 'fields'];

type Kind = 'periods' | 'entries' | 'policies' | 'objects';
type FieldChange = [field: string, before: Cell, after: Cell];

/** One line of the history, in the order of `HISTORY_COLUMNS`. */
export type HistoryEvent = [
  objectId: Id | null,
  policyId: Id | null,
  at: Timestamp,
  undo: 0 | 1,
  kind: Kind,
  subject: string,
  action: 'added' | 'changed' | 'deleted',
  fields: FieldChange[],
];

/** The fields that are recorded, and their names for people. */
const LABELS: Readonly<Record<string, string>> = {
  start: 'Start',
  end: 'End',
  allowance: 'Allowance',
  prior: 'Prior exposure',
  priorCarriedOver: 'Carried over',
  approvedBy: 'Approved by',
  status: 'Status',
  displayLux: 'Display light',
  displayHours: 'Display hours',
  openWeekdays: 'Open days',
  hoursByWeekday: 'Hours by weekday',
  holidays: 'Holidays',
  backgroundLux: 'Background light',
  serviceLux: 'Service light',
  serviceHours: 'Service hours',
  daylightLux: 'Daylight',
  daylightHours: 'Daylight hours',
  extraLight: 'Extra light',
  measuredTotal: 'Measured total',
  loggerImportIds: 'Logger imports',
  confirmedLowDays: 'Confirmed low days',
  importedLoggerDays: 'Logger days',
  readOn: 'Read on',
  readBy: 'Read by',
  meter: 'Meter',
  note: 'Note',
  name: 'Name',
  periodAllowance: 'Allowance for new periods',
  periodMonths: 'Months in new periods',
  maxLux: 'Highest light level',
  rollingYears: 'Rolling years',
  rollingDose: 'Rolling lux-hours',
  rollingDays: 'Rolling display days',
  restDays: 'Rest days',
  lifetimeDose: 'Lifetime lux-hours',
  policyId: 'Policy',
};

function isEmpty(cell: Cell): boolean {
  return Array.isArray(cell) ? cell.every(isEmpty) : !cell;
}

function subjectOf(change: Change): string | null {
  switch (change.table) {
    case 'periods':
      return (change.after ?? change.before)!.label;
    case 'policies':
      return (change.after ?? change.before)!.name;
    case 'objects':
      return '';
    case 'entries': {
      const { start, end } = (change.after ?? change.before)!;
      return change.before?.status === 'logged' || change.after?.status === 'logged'
        ? `${toIso(start)}/${toIso(end)}`
        : null;
    }
    default:
      return null;
  }
}

/** What a change adds to the history: periods, logged entries, policies and their assignment. */
export function historyOf(
  change: Change,
  at: Timestamp,
  undo: boolean,
  policyName: (id: Id) => string,
): HistoryEvent | null {
  const subject = subjectOf(change);
  if (subject === null) return null;
  const { table, before, after } = change;
  const fields: FieldChange[] = [];
  for (const column of TABLES[table].columns) {
    if (!LABELS[column.field]) continue;
    const cells = [before, after].map(record => record && cellOf(record, column));
    const [old = null, now = null] =
      column.field === 'policyId' ? cells.map(id => id && policyName(String(id))) : cells;
    if (before && after ? !sameValue(old, now) : !isEmpty(old ?? now)) fields.push([column.field, old, now]);
  }
  if (!fields.length) return null;
  const record = (after ?? before)!;
  const objectId = 'objectId' in record ? record.objectId : table === 'objects' ? record.id : null;
  const action = before && after ? 'changed' : after ? 'added' : 'deleted';
  return [objectId, objectId ? null : record.id, at, undo ? 1 : 0, table as Kind, subject, action, fields];
}

function showCell(cell: Cell, kind: CellKind | undefined, show: Show): string {
  if (cell === null || (Array.isArray(cell) && !cell.length)) return 'none';
  const date = (iso: Cell | undefined): string => show.date(fromIso(String(iso)) ?? 0);
  const list = cell as Row;
  const shown: Partial<Record<CellKind, () => string>> = {
    lux: () => show.level(Number(cell)),
    hours: () => show.hours(Number(cell)),
    dose: () => show.luxHours(Number(cell)),
    flag: () => (cell ? 'yes' : 'no'),
    day: () => date(cell),
    days: () => list.map(date).join(', '),
    weekdays: () => show.weekdays({ openWeekdays: Number(cell) }),
    weekHours: () =>
      list
        .flatMap((hours, weekday) =>
          hours === null ? [] : `${shortWeekday(weekday)} ${show.number(fromHundredths(Number(hours)))}`,
        )
        .join(', ') || 'none',
    extras: () =>
      (list as Row[])
        .map(([day, lux, hours]) => `${date(day)}: ${show.level(Number(lux))} for ${show.hours(Number(hours))}`)
        .join(', '),
    ids: () => String(list.length),
    dayDoses: () => show.count(list.length, 'day'),
  };
  return (kind && shown[kind]?.()) ?? String(cell);
}

export interface HistoryText {
  readonly when: string;
  readonly title: string;
  readonly lines: readonly string[];
}

export function showMoment(at: Timestamp, show: Show): string {
  const moment = new Date(at);
  return `${show.date(localDay(moment))}, ${[moment.getHours(), moment.getMinutes()].map(part => String(part).padStart(2, '0')).join(':')}`;
}

export function historyText([, , at, undo, kind, subject, action, fields]: HistoryEvent, show: Show): HistoryText {
  const dates = (): string =>
    subject
      .split('/')
      .map(iso => showCell(iso, 'day', show))
      .join(' – ');
  const what =
    kind === 'objects'
      ? 'Policy assignment'
      : kind === 'entries'
        ? `Entry ${dates()}`
        : `${kind === 'periods' ? 'Period' : 'Policy'} ${subject}`;
  return {
    when: showMoment(at, show),
    title: `${undo ? 'Undo: ' : ''}${what} ${action}`,
    lines: fields.map(([field, ...cells]) => {
      const [before, after] = cells.map(cell =>
        showCell(cell, TABLES[kind].columns.find(column => column.field === field)?.kind, show),
      );
      return `${LABELS[field]}: ${{ added: after, deleted: before, changed: `${before} → ${after}` }[action]}`;
    }),
  };
}
