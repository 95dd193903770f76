import type { Day } from '../day';
import type { Dose } from '../quantities';
import type { Exhibition, RecordTypes, TableName } from './records';
import type { Id, Timestamp } from './values';

export interface ChangeTo<T extends TableName> {
  readonly table: T;
  /** Null when the row is added. */
  readonly before: RecordTypes[T] | null;
  /** Null when the row is removed. */
  readonly after: RecordTypes[T] | null;
}

export type Change = { [T in TableName]: ChangeTo<T> }[TableName];

/** All that one action does, cascaded rows too, each row once and in any order. Its reverse is the undo. */
export interface ChangeSet {
  /** What happened, for the toast and for Undo: "Entry deleted". */
  readonly summary: string;
  readonly changes: readonly Change[];
  /** The losses of received light that the user has been told of. The write path refuses any other. */
  readonly stated?: readonly { readonly objectId: Id; readonly dose: Dose }[];
}

/** What an action may know beyond the records. */
export interface ActionContext {
  readonly today: Day;
  readonly now: Timestamp;
  readonly newId: () => Id;
  /** A day in the user's date format, for messages. */
  readonly showDate: (day: Day) => string;
  readonly exhibitions: readonly Exhibition[];
}

/** Thrown by an action that a rule forbids. The message is for the user; `field` says where a form shows it. */
export class Refusal extends Error {
  readonly field: string | null;

  constructor(message: string, field: string | null = null) {
    super(message);
    this.name = 'Refusal';
    this.field = field;
  }
}

export function change<T extends TableName>(
  table: T,
  before: RecordTypes[T] | null,
  after: RecordTypes[T] | null,
): Change {
  return { table, before, after } as Change;
}

export function reversed(changes: readonly Change[]): Change[] {
  return changes.map(({ table, before, after }) => change(table, after, before));
}

/** Equality of records and of their fields, which are plain data. */
export function sameValue(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (typeof a !== 'object' || typeof b !== 'object' || a === null || b === null) return false;
  const keys = Object.keys(a);
  return (
    keys.length === Object.keys(b).length && keys.every(key => sameValue(Reflect.get(a, key), Reflect.get(b, key)))
  );
}

/** The changes that turn one list of rows into another. */
export function changedRows<T extends TableName>(
  table: T,
  before: readonly RecordTypes[T][],
  after: readonly RecordTypes[T][],
): Change[] {
  const left = new Map<Id, RecordTypes[T]>(before.map(row => [row.id, row]));
  const changes: Change[] = [];
  for (const row of after) {
    const old = left.get(row.id) ?? null;
    left.delete(row.id);
    if (!sameValue(old, row)) changes.push(change(table, old, row));
  }
  for (const row of left.values()) changes.push(change(table, row, null));
  return changes;
}

/** For previews, which show a refusal instead of stopping at it. */
export function attempt<T>(action: () => T): T | Refusal {
  try {
    return action();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

export function found<T extends { readonly id: Id }>(rows: readonly T[], id: Id): T {
  const row = rows.find(candidate => candidate.id === id);
  if (!row) throw new Refusal('This record has been deleted. Go back to see what is there now.');
  return row;
}
