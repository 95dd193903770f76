import type { NumberMarks } from '../formats/wording/show';

/** What the stores need to know of the phone or browser. */
export interface Device {
  readonly now: () => Date;
  readonly newId: () => string;
  readonly country: string;
  readonly marks: NumberMarks;
  readonly backupReminderDays: number;
  /** Lets the interface draw and answer. */
  readonly nextTask: () => Promise<void>;
  /** Calls back whenever the date may have changed, until the returned function is called. */
  readonly watchDay: (listener: () => void) => () => void;
}
