import type { Day } from '../day';
import type { Room } from '../light';
import type { Id, Timestamp } from '../records';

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
