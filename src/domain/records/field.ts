import { z } from 'zod';

/** What a value is. The kind decides how it is stored, shown in the history, and written in and read from a table. */
export type FieldKind =
  | 'text'
  | 'count'
  | 'flag'
  | 'status'
  | 'lux'
  | 'hours'
  | 'dose'
  /** A dose that keeps all four decimals. */
  | 'exactDose'
  | 'day'
  /** A day, or `NO_END`. */
  | 'lastDay'
  | 'days'
  | 'weekdays'
  /** Seven values, with null where a weekday has none of its own. */
  | 'ownHours'
  | 'serviceHours'
  | 'extras'
  | 'dayDoses'
  | 'seasons'
  | 'readings'
  | 'details'
  /** Ids or names that only the app reads. */
  | 'names';

export interface Field<T = unknown> {
  readonly kind: FieldKind;
  readonly check: z.ZodType<T>;
  /** Its value in a new record, and in a backup that lacks its column. Without one it must be given. */
  readonly blank?: T;
  /** Its name in the history, or null if changes to it are not recorded. */
  readonly history: string | null;
  /** Its column in imports and exports, or null if it has none. */
  readonly heading: string | null;
  /** A table that holds this kind of record cannot do without the column. */
  readonly needed?: true;
}

export type Fields = Readonly<Record<string, Field>>;
export type RecordOf<F extends Fields> = { readonly [Name in keyof F]: z.output<F[Name]['check']> };
type Blanks<F extends Fields> = { [Name in keyof F]: F[Name] extends { blank: unknown } ? Name : never }[keyof F];

type Uses<T> = Omit<Field<T>, 'kind' | 'check'>;

export function field<T, const U extends Uses<NoInfer<T>>>(
  kind: FieldKind,
  check: z.ZodType<T>,
  uses: U,
): U & { readonly kind: FieldKind; readonly check: z.ZodType<T> } {
  return { kind, check, ...uses };
}

/** For what neither the history nor a table shows. */
export const UNSEEN = { history: null, heading: null } as const;

export function schemaOf<F extends Fields>(fields: F): z.ZodType<RecordOf<F>> {
  return z.object(Object.fromEntries(Object.entries(fields).map(([name, { check }]) => [name, check]))) as never;
}

export function blanksOf<F extends Fields>(fields: F): Pick<RecordOf<F>, Blanks<F>> {
  const blanks = Object.entries(fields).filter(([, each]) => 'blank' in each);
  return Object.fromEntries(blanks.map(([name, { blank }]) => [name, blank])) as never;
}

type Given<F extends Fields, Known> = Omit<RecordOf<F>, Blanks<F> | keyof Known> & Partial<RecordOf<F>>;

/**
 * Makes records from two halves, and gives the rest their blanks. Each is a copy of one whole template: a spread that adds
 * fields gives every object a shape of its own, which takes several times the memory and time.
 */
export function makerOf<F extends Fields>(
  fields: F,
): <Known extends Partial<RecordOf<F>>>(known: Known, rest: Given<F, Known>) => RecordOf<F> {
  // Parsed objects get a fixed shape, where one that is built key by key becomes a dictionary.
  const template = JSON.parse(JSON.stringify(Object.fromEntries(namesOf(fields).map(name => [name, null]))));
  for (const name of namesOf(fields)) template[name] = fields[name]!.blank;
  return (known, rest) => Object.assign({ ...template }, known, rest) as RecordOf<F>;
}

export function namesOf<F extends object>(fields: F): (keyof F & string)[] {
  return Object.keys(fields) as (keyof F & string)[];
}

export function pick<T, Name extends keyof T>(record: T, names: readonly Name[]): Pick<T, Name> {
  const picked = {} as Pick<T, Name>;
  for (const name of names) picked[name] = record[name];
  return picked;
}
