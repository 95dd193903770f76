import type { Id, Timestamp } from '../records/records';

/** One logger file's readings, stored once however many entries link to it. It never changes. */
export interface LoggerImport {
  readonly id: Id;
  readonly fileName: string;
  /** The heading of the light column that was read. */
  readonly column: string;
  readonly importedAt: Timestamp;
  /** The readings, packed as one line of ASCII text. */
  readonly readings: string;
}
