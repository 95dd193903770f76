import type { Day } from '../../domain/day';
import { sameValue } from '../../domain/records/changes';
import { looksLikeNumber } from '../table/numbers';
import { MAX_COLUMNS } from '../table/pointing';
import { type Cell, type Table, textOf } from '../table/table';
import { namesLight, namesTime, plainHeading, unitOf } from './headings';
import { exactText, timeKind } from './timeColumns';

export interface Header {
  readonly table: Table;
  /** The row numbers of its first and last rows. */
  readonly headerRow: number;
  readonly headerEnd: number;
  /** Each column's words from all of those rows. */
  readonly headings: readonly string[];
  /** The first dated rows under it. */
  readonly sample: readonly (readonly Cell[])[];
}

interface Lines {
  readonly first: number;
  last: number;
  readonly rows: string[][];
  readonly sample: (readonly Cell[])[];
}

const MOST_HEADER_ROWS = 3;
const SAMPLE_ROWS = 40;

function headingsOf(rows: readonly (readonly string[])[]): string[] {
  return Array.from({ length: Math.max(0, ...rows.map(row => row.length)) }, (_, place) =>
    [...new Set(rows.map(row => row[place]))].filter(Boolean).join(' '),
  );
}

export function headingTexts(cells: readonly Cell[]): string[] {
  return Array.from(cells.slice(0, MAX_COLUMNS), cell => plainHeading(textOf(cell)));
}

/**
 * Each run of rows with words that dated rows follow. Notes above the table can look like one too. With `chosen`, the
 * one run that starts on that row, whatever follows it.
 */
export function headersOf(table: Table, today: Day, chosen?: number): Header[] {
  const runs: Lines[] = [];
  let headings: string[] = [];
  for (let row = chosen ?? 1; row <= table.top.length; row++) {
    const cells = table.top[row - 1]!;
    const texts = headingTexts(cells);
    const run = runs[runs.length - 1];
    const filled = texts.filter(Boolean);
    const start = (): void => {
      runs.push({ first: row, last: row, rows: [texts], sample: [] });
      headings = texts;
    };
    const isDated = (text: string, place: number): boolean =>
      Boolean(text) &&
      (timeKind(exactText(cells[place]), headings[place] ?? '', today, place === 0) ?? 'clock') !== 'clock';
    if (row === chosen) start();
    else if (texts.some(isDated)) run?.sample.push(cells);
    else if (filled.length) {
      const figures = filled.filter(looksLikeNumber).length;
      const open = run && !run.sample.length ? run : undefined;
      const adjoins = open?.last === row - 1;
      const names = filled.some(text => !looksLikeNumber(text) && (namesLight(text) || namesTime(text)));
      const isNote = (line: string[]): boolean =>
        line.some(text => text.endsWith(':')) ||
        (line.some(looksLikeNumber) && texts.some((text, place) => namesTime(text) && !namesTime(line[place] || text)));
      if (figures && !names) {
        // Under a header, these are channel numbers or a reading whose time cannot be read, which the rows sort out.
        const isUnderHeader = open && headings.some(text => namesLight(text) || namesTime(text));
        if (!chosen && !isUnderHeader && !run?.sample.length && figures < filled.length) start();
      } else if (adjoins && open.rows.length < MOST_HEADER_ROWS && !open.rows.some(isNote)) {
        if (filled.some(unitOf) || (filled.length > 1 && !figures)) {
          open.rows.push(texts);
          open.last = row;
          headings = headingsOf(open.rows);
        } else if (!chosen && filled.length > 1) start();
      } else if (!chosen && filled.length > 1) start();
    }
  }
  return runs
    .filter(({ sample }) => chosen || sample.length)
    .map(({ first, last, rows, sample }) => ({
      table,
      headerRow: first,
      headerEnd: last,
      headings: headingsOf(rows),
      sample: sample.slice(0, SAMPLE_ROWS),
    }));
}

/** The first header that names light, unless a longer table with other headings follows it, as under a summary. */
export function likeliestHeader(table: Table, today: Day): Header | undefined {
  const headers = headersOf(table, today);
  const lit = headers.filter(({ headings }) => headings.some(namesLight));
  const size = ({ headings }: Header): number =>
    headers.reduce((rows, other) => rows + (sameValue(other.headings, headings) ? other.sample.length : 0), 0);
  const among = lit.length ? lit : headers.reverse();
  return among.reduce<Header | undefined>((best, each) => (!best || size(each) > size(best) ? each : best), undefined);
}
