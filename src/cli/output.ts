import { readFileSync, statSync } from 'node:fs';
import { Refusal } from '../domain/records/changes';
import type { Day } from '../domain/day';
import { chunks } from '../domain/work';
import { PLAIN_OPTIONS, Show } from '../formats/wording/show';
import { type Answers, type Problem, Question } from '../formats/table/table';

export interface Options extends Answers {
  readonly today: Day;
  readonly json?: boolean;
  readonly replace?: boolean;
  readonly readOn?: Day;
}

export interface FileProblem extends Problem {
  readonly file: string;
}

export const show = new Show(PLAIN_OPTIONS);

const FLAGS: Record<keyof Answers, string> = {
  dateOrder: '--date-order',
  decimal: '--decimal',
  sheet: '--sheet',
  headerRow: '--header-row',
  idColumn: '--id-column',
  timeColumn: '--time-column',
  column: '--column',
  unit: '--unit',
  sensor: '--sensor',
};
const FILE_ERRORS: Record<string, string> = {
  ENOENT: 'There is no such file.',
  EISDIR: 'This is a folder, not a file.',
  EACCES: 'This file may not be read.',
};

/** `check` may refuse the file by its size before it is read. */
export function readFile(file: string, check: (size: number) => void): Uint8Array {
  check(statSync(file).size);
  return readFileSync(file);
}

/** What stopped a whole file. Any other error is a fault of ours, and is thrown on. */
export function problemOf(error: unknown, file: string): FileProblem {
  if (error instanceof Question) {
    const choices = error.options.map(
      ({ value }) => `${FLAGS[error.about]} ${/^\w+$/.test(value) ? value : JSON.stringify(value)}`,
    );
    return { file, message: `${error.message} Use ${choices.join(' or ')}.` };
  }
  const message = error instanceof Refusal ? error.message : FILE_ERRORS[(error as NodeJS.ErrnoException).code ?? ''];
  if (!message) throw error;
  return { file, message };
}

/** A file's text must not be able to move the cursor or recolour the terminal. */
function printable(text: string): string {
  return text.replace(/[^ -~\xa0-\uffff]+/g, ' ');
}

/** Columns from `firstFigure` to the last but one are set to the right. */
export function printTable(rows: readonly (readonly string[])[], firstFigure = Infinity): void {
  const widths = rows[0]!.map((_, column) => rows.reduce((width, row) => Math.max(width, row[column]!.length), 0));
  const padded = (cell: string, column: number): string =>
    column === widths.length - 1
      ? cell
      : column >= firstFigure
        ? cell.padStart(widths[column]!)
        : cell.padEnd(widths[column]!);
  for (const page of chunks(rows, 500))
    console.log(page.map(row => printable(row.map(padded).join('  ')).trimEnd()).join('\n'));
}

export function printProblems(problems: readonly FileProblem[], json: boolean | undefined): void {
  process.exitCode = problems.length ? 1 : 0;
  if (json || !problems.length) return;
  const lines = problems.map(({ file, sheet, row, message }) =>
    printable(`${[file, sheet, row && `row ${row}`].filter(Boolean).join(', ')}: ${message}`),
  );
  console.error(`\n${show.count(problems.length, 'problem')}:\n${lines.join('\n')}`);
}
