import { z } from 'zod';
import { checkDateOrder, checkHours, day, id, optionalText, requiredText, roomShape, timestamp } from '../records/checks';
import type { Day } from '../day';
import type { Room } from '../records/light';
import type { Id, Timestamp } from '../records/records';

/** Its objects are those with entries that point to it. The room's light is copied into those entries. */
export interface Exhibition extends Room {
  readonly id: Id;
  readonly name: string;
  readonly place: string | null;
  readonly start: Day;
  /** Null: until further notice. */
  readonly end: Day | null;
  readonly createdAt: Timestamp;
  readonly updatedAt: Timestamp;
}

export type ExhibitionFields = Omit<Exhibition, 'id' | 'createdAt' | 'updatedAt'>;

const shape = {
  ...roomShape,
  name: requiredText('Name'),
  place: optionalText('Place'),
  start: day,
  end: day.nullable(),
};

function check(fields: ExhibitionFields, context: z.RefinementCtx): void {
  checkDateOrder({ start: fields.start, end: fields.end ?? fields.start }, context);
  checkHours(fields, context);
}

export const exhibitionFields = z.object(shape).superRefine(check);
export const exhibitionRecord = z
  .object({ ...shape, id, createdAt: timestamp, updatedAt: timestamp })
  .superRefine(check);
