import { z } from 'zod';
import { toIso } from '../day';
import { type Change, sameValue } from './changes';
import type { Fields } from './field';
import { RECORDS } from './records';
import { STORED, type StoredCell, storedCell } from './stored';
import { type Id, type Timestamp, VALID } from './values';

export const HISTORY_COLUMNS = ['object_id', 'policy_id', 'at', 'undo', 'kind', 'subject', 'action', 'fields'];

const cell = z.custom<StoredCell>();

/** One line of the history, in the order of `HISTORY_COLUMNS`. Its fields are `[name, before, after]`. */
export const historyEvent = z.tuple([
  VALID.id.nullable(),
  VALID.id.nullable(),
  VALID.timestamp,
  z.literal([0, 1]),
  z.enum(['periods', 'entries', 'policies', 'objects']),
  z.string(),
  z.enum(['added', 'changed', 'deleted']),
  z.array(z.tuple([z.string(), cell, cell])),
]);

export type HistoryEvent = z.output<typeof historyEvent>;

function isEmpty(stored: StoredCell): boolean {
  return Array.isArray(stored) ? stored.every(isEmpty) : !stored;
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
  const fields: HistoryEvent[7] = [];
  for (const column of STORED[table].columns) {
    if (!(RECORDS[table] as Fields)[column.field]!.history) continue;
    const cells = [before, after].map(record => record && storedCell(record, column));
    const [old = null, now = null] =
      column.field === 'policyId' ? cells.map(id => id && policyName(String(id))) : cells;
    if (before && after ? !sameValue(old, now) : !isEmpty(old ?? now)) fields.push([column.field, old, now]);
  }
  if (!fields.length) return null;
  const record = (after ?? before)!;
  const objectId = 'objectId' in record ? record.objectId : table === 'objects' ? record.id : null;
  const action = before && after ? 'changed' : after ? 'added' : 'deleted';
  return [objectId, objectId ? null : record.id, at, undo ? 1 : 0, table as HistoryEvent[4], subject, action, fields];
}
