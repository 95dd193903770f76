import { Refusal } from '../../domain/records/changes';
import type { Work } from '../../domain/work';
import type { DateOrder } from '../typed/dateSpelling';

/** A workbook's number or date. A date's text is in ISO form, and a number's is as the sheet shows it: `1985.10`. */
export interface TypedCell {
  readonly text: string;
  readonly number: number | null;
}

export type Cell = string | TypedCell;

/** `row` counts from 1 as a spreadsheet does, empty rows too. `fault` is set where the row's quoting is broken. */
export type OnRow = (cells: readonly Cell[], row: number, fault?: string) => void;

export interface Table {
  /** The sheet's name in a workbook. */
  readonly sheet: string | null;
  /** A sheet that the workbook does not show. It is read only when chosen. */
  readonly hidden?: boolean;
  /** Null in a workbook. */
  readonly separator: string | null;
  /** The first rows, in which to look for the header. */
  readonly top: readonly (readonly Cell[])[];
  /** Streams every row. It can be run again. */
  readonly rows: (onRow: OnRow) => Work<void>;
}

export interface Problem {
  readonly message: string;
  readonly row?: number;
  readonly column?: string;
  readonly sheet?: string;
}

/** Each row of a file is counted in exactly one of these. Rows with nothing in them are no rows. */
export interface RowCounts {
  readonly imported: number;
  readonly unchanged: number;
  readonly problems: number;
  /** In or above the header, or skipped. */
  readonly passedOver: number;
}

/** Runs long work: at once in the command, and with progress in the app. */
export type Run = <T>(work: Work<T>, label: string) => T | Promise<T>;

export type DecimalMark = 'point' | 'comma';

/** What a user has said about a file that could not tell. */
export interface Answers {
  readonly dateOrder?: DateOrder;
  readonly decimal?: DecimalMark;
  readonly sheet?: string;
  readonly headerRow?: number;
  readonly idColumn?: string;
  readonly timeColumn?: string;
  readonly column?: string;
  readonly unit?: 'lux' | 'fc';
  readonly sensor?: string;
}

/** Thrown where a file can be read in more than one way. Screens offer the options; the command names its flag. */
export class Question extends Refusal {
  readonly about: keyof Answers;
  readonly options: readonly { readonly value: string; readonly label: string }[];

  constructor(about: keyof Answers, message: string, options: Question['options']) {
    super(message);
    this.about = about;
    this.options = options;
  }
}

export const TOP_ROWS = 100;
export const MAX_ROWS = 1_000_000;
export const TOO_MANY_ROWS = 'This file has more than a million rows, which is the limit. Split it into smaller files.';
export const NOT_A_TABLE = 'This file is not a table. Save it as CSV or as an Excel workbook.';

export function textOf(cell: Cell | undefined): string {
  return (typeof cell === 'string' ? cell : (cell?.text ?? '')).trim();
}

export function isBlank(cells: readonly Cell[]): boolean {
  return cells.every(cell => !textOf(cell));
}

/** The message for a row that runs on past its header, which would shift values into the wrong columns. */
export function overrun(cells: readonly Cell[], width: number): string | null {
  return cells.length > width && !isBlank(cells.slice(width))
    ? 'This row has more cells than the header has columns. Put quotes around values that hold a comma.'
    : null;
}

/** Short enough to stand in a message. */
export function quoted(text: string): string {
  return `“${text.length > 60 ? `${text.slice(0, 60)}…` : text}”`;
}
