import Papa from 'papaparse';
import { Refusal } from '../../domain/records/changes';
import type { Work } from '../../domain/work';
import { MAX_ROWS, type OnRow, type Table, TOO_MANY_ROWS, TOP_ROWS } from './table';

const SEPARATORS = ['\t', ';', ',', '|'];
const WINDOW = 32_768;
const BROKEN_QUOTES = 'A quotation mark here is not closed, so this row and those it runs into cannot be read.';

type Newline = '\n' | '\r';

/** Papa Parse is always told the line ending: guessing it takes minutes on Hermes. */
function* rowsOf(text: string, delimiter: string, newline: Newline, onRow: OnRow): Work<void> {
  let row = 0;
  for (let offset = 0, size = WINDOW; offset < text.length;) {
    const isLast = offset + size >= text.length;
    const parsed: Papa.ParseResult<string[]> = new Papa.Parser({ delimiter, newline }).parse(
      text.slice(offset, offset + size),
      0,
      !isLast,
    );
    const broken = new Set(parsed.errors.map(error => error.row));
    parsed.data.forEach((cells, index) => {
      const last = cells[cells.length - 1]!;
      if (last.endsWith('\r')) cells[cells.length - 1] = last.slice(0, -1);
      onRow(cells, ++row, broken.has(index) ? BROKEN_QUOTES : undefined);
    });
    if (isLast) return;
    // Where a piece has no quotes, Papa Parse leaves its cursor after the unfinished row.
    const used = text.slice(offset, offset + size).includes('"')
      ? parsed.meta.cursor
      : text.lastIndexOf(newline, offset + size - 1) + 1 - offset;
    offset += Math.max(0, used);
    size = used > 0 ? WINDOW : size * 2;
    yield offset / text.length;
  }
}

function topOf(text: string, separator: string, newline: Newline): string[][] {
  const top: string[][] = [];
  const work = rowsOf(text.slice(0, WINDOW * 8), separator, newline, cells => top.push(cells as string[]));
  while (top.length < TOP_ROWS && !work.next().done);
  return top.slice(0, TOP_ROWS);
}

function countOf(text: string, mark: string): number {
  let count = 0;
  for (let at = text.indexOf(mark); at >= 0; at = text.indexOf(mark, at + 1)) count += 1;
  return count;
}

export function delimitedTable(whole: string, isKnown: (text: string) => boolean): Table {
  const start = whole.slice(0, WINDOW);
  const newline = countOf(start, '\r') - countOf(start, '\r\n') > countOf(start, '\n') ? '\r' : '\n';
  if (countOf(whole, newline) > MAX_ROWS + TOP_ROWS) throw new Refusal(TOO_MANY_ROWS);
  const [declaration = '', declared] = /^"?sep=(.)"?(?=[\r\n])/i.exec(start) ?? [];
  const text = whole.slice(declaration.length);

  // The separator that shows the most known cells in one row wins, and then the one that divides the most rows.
  const [best] = (declared ? [declared] : SEPARATORS)
    .map(separator => {
      const top = topOf(text, separator, newline);
      const divided = top.filter(cells => cells.length > 1);
      const known = Math.max(
        0,
        ...divided.map(cells => cells.slice(0, 300).filter(cell => isKnown(cell.trim())).length),
      );
      return { separator, top, score: known * (TOP_ROWS + 1) + divided.length };
    })
    .sort((a, b) => b.score - a.score);
  const { separator, top } = best!;
  return { sheet: null, separator, top, rows: onRow => rowsOf(text, separator, newline, onRow) };
}
