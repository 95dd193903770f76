import { Refusal, sameValue } from '../../domain/records/changes';
import type { Group } from './columns';

/** A row's problem, and where to point to. */
export class RowRefusal extends Refusal {
  readonly group: Group;
  /** It differs from what was held before the file, and the user may choose to replace that. */
  readonly replaceable: boolean;

  constructor(message: string, group: Group, field: string | null, replaceable = false) {
    super(message, field);
    this.group = group;
    this.replaceable = replaceable;
  }
}

/** Runs a domain check, and points its refusal to the group's columns. */
export function inGroup<T>(group: Group, check: () => T): T {
  try {
    return check();
  } catch (error) {
    throw error instanceof Refusal ? new RowRefusal(`${error.message}.`, group, error.field) : error;
  }
}

/** The first field that both give, with different values. A blank agrees with anything. */
export function disagreement(given: object, other: object | undefined): string | undefined {
  if (!other) return undefined;
  const [ours, theirs] = [given, other] as Record<string, unknown>[];
  return Object.keys(given).find(
    field =>
      ours![field] !== undefined && (theirs![field] ?? null) !== null && !sameValue(ours![field], theirs![field]),
  );
}

/** A row may not contradict an earlier row, nor, unless asked, what was held before the file. */
export function checkAgrees(
  group: Group,
  what: string,
  given: object,
  earlier: object | undefined,
  held: object | undefined,
): void {
  const repeated = disagreement(given, earlier);
  if (repeated) throw new RowRefusal(`An earlier row gives ${what} a different value here.`, group, repeated);
  const changed = disagreement(given, held);
  if (changed) throw new RowRefusal(`This differs from what is already recorded for ${what}.`, group, changed, true);
}
