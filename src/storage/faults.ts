import { FULL, NO_STORAGE } from './driverTypes';

export type Fault = 'damaged' | 'full' | 'noStorage' | 'other';

/** What SQLite reported, and of which file. */
export class DatabaseError extends Error {
  readonly file: string;

  constructor(file: string, cause: unknown) {
    super((cause as Error).message, { cause });
    this.file = file;
  }
}

export function faultOf(error: unknown): Fault {
  const message = error instanceof Error ? error.message : '';
  if (message.includes(FULL) || /ENOSPC|No space left/.test(message)) return 'full';
  if (message.includes(NO_STORAGE)) return 'noStorage';
  const damage = /malformed|not a database|corrupt|unsupported file format/i;
  return error instanceof DatabaseError && damage.test(message) ? 'damaged' : 'other';
}
