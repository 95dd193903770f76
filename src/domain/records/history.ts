import { z } from 'zod';
import { type DateRange, NO_END, toIso } from '../day';
import type { Loss } from '../dose/received';
import { type Change, type ChangeTo, sameValue } from './changes';
import type { Fields } from './field';
import { RECORDS } from './records';
import { STORED, type StoredCell, storedCell, type StoredRow } from './stored';
import { type Id, type Timestamp, VALID } from './values';

export const HISTORY_COLUMNS = ['object_id', 'policy_id', 'at', 'undo', 'kind', 'subject', 'action', 'fields'];

/** A stored reading's date, level, reader, meter and spot-check mark. */
const READ_CELLS = 5;

const cell = z.custom<StoredCell>();

/** One line of the history, in the order of `HISTORY_COLUMNS`. Its fields are `[name, before, after]`. */
export const historyEvent = z.tuple([
  VALID.id.nullable(),
  VALID.id.nullable(),
  VALID.timestamp,
  z.literal([0, 1]),
  z.enum(['periods', 'entries', 'policies', 'objects', 'readings', 'received']),
  z.string(),
  z.enum(['added', 'changed', 'deleted']),
  z.array(z.tuple([z.string(), cell, cell])),
]);

export type HistoryEvent = z.output<typeof historyEvent>;

function isEmpty(stored: StoredCell): boolean {
  return Array.isArray(stored) ? stored.every(isEmpty) : !stored;
}

function datesText({ start, end }: DateRange): string {
  return `${toIso(start)}/${end === NO_END ? '' : toIso(end)}`;
}

function subjectOf(change: Change, plannedToo: boolean): string | null {
  switch (change.table) {
    case 'periods':
      return (change.after ?? change.before)!.label;
    case 'policies':
      return (change.after ?? change.before)!.name;
    case 'objects':
      return '';
    case 'entries':
      return plannedToo || change.before?.status === 'logged' || change.after?.status === 'logged'
        ? datesText((change.after ?? change.before)!)
        : null;
    default:
      return null;
  }
}

/** When and how a change was made. */
export interface Occasion {
  readonly at: Timestamp;
  readonly undo: boolean;
  readonly policyName: (id: Id) => string;
}

export function lossEvent({ objectId, dose, days }: Loss, { at, undo }: Occasion): HistoryEvent {
  return [objectId, null, at, undo ? 1 : 0, 'received', days ? datesText(days) : '', 'deleted', [['dose', dose, null]]];
}

/** Only the readings that went and those that came, since a display may have hundreds. */
function readingsEvent(
  { before, after }: ChangeTo<'displays'>,
  { at, undo }: Omit<Occasion, 'policyName'>,
): HistoryEvent | null {
  if (before?.readings === after?.readings) return null;
  const column = STORED.displays.columns.find(({ field }) => field === 'readings')!;
  const [old, now] = [before, after].map(display => {
    const rows = (display ? storedCell(display, column) : []) as StoredRow[];
    return new Map(rows.map(row => row.slice(0, READ_CELLS)).map(row => [JSON.stringify(row), row]));
  }) as [Map<string, StoredRow>, Map<string, StoredRow>];
  const went = [...old].filter(([key]) => !now.has(key)).map(([, row]) => row);
  const came = [...now].filter(([key]) => !old.has(key)).map(([, row]) => row);
  if (!went.length && !came.length) return null;
  const action = !went.length ? 'added' : came.length ? 'changed' : 'deleted';
  return [(after ?? before)!.objectId, null, at, undo ? 1 : 0, 'readings', '', action, [['readings', went, came]]];
}

/**
 * What a change adds to the history: periods, logged entries, readings, policies and their assignment. Planned entries are recorded
 * where their object loses light that it had received.
 */
export function historyOf(change: Change, { at, undo, policyName }: Occasion, losesLight = false): HistoryEvent | null {
  if (change.table === 'displays') return readingsEvent(change, { at, undo });
  const subject = subjectOf(change, losesLight);
  if (subject === null) return null;
  const { table, before, after } = change;
  const fields: HistoryEvent[7] = [];
  for (const column of STORED[table].columns) {
    if (!(RECORDS[table] as Fields)[column.field]!.history) continue;
    const cells = [before, after].map(record => record && storedCell(record, column));
    const [old = null, now = null] =
      column.field === 'policyId' ? cells.map(id => id && policyName(String(id))) : cells;
    if (before && after ? !sameValue(old, now) : !isEmpty(old ?? now) && column.field !== 'label')
      fields.push([column.field, old, now]);
  }
  if (!fields.length) return null;
  const record = (after ?? before)!;
  const objectId = 'objectId' in record ? record.objectId : table === 'objects' ? record.id : null;
  const action = before && after ? 'changed' : after ? 'added' : 'deleted';
  return [objectId, objectId ? null : record.id, at, undo ? 1 : 0, table as HistoryEvent[4], subject, action, fields];
}
