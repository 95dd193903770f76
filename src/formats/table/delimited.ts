import Papa from 'papaparse';
import { Refusal } from '../../domain/records/changes';
import { finish, type Work } from '../../domain/work';
import { MAX_HEADER_ROW } from './pointing';
import { isBlank, MAX_ROWS, type OnRow, type Table, TOO_MANY_ROWS, TOP_ROWS } from './table';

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

/**
 * Most programs write tab-separated text without any quoting, so there a cell that merely opens with a quotation mark
 * is text, and is quoted here for the parser. So is one whose mark would close only in another row and column.
 */
function* requoted(text: string, separator: string): Work<string> {
  if (separator !== '\t') return text;
  const wellQuoted = /"[^"]*(?:""[^"]*)*"(?= *(?:[\t\r\n]|$))/y;
  const bare = /[^\t\r\n]*/y;
  const pieces: string[] = [];
  let [copied, count] = [0, 0];
  for (let at = text.indexOf('"'); at >= 0; at = text.indexOf('"', at)) {
    wellQuoted.lastIndex = bare.lastIndex = at;
    const opens = at === 0 || '\t\r\n'.includes(text[at - 1]!);
    const whole = opens ? wellQuoted.exec(text)?.[0] : undefined;
    const isQuoted = whole !== undefined && !(whole.includes('\t') && /[\r\n]/.test(whole));
    const cell = isQuoted ? whole : bare.exec(text)![0];
    if (opens && !isQuoted) {
      pieces.push(text.slice(copied, at), `"${cell.replaceAll('"', '""')}"`);
      copied = at + cell.length;
    }
    at += cell.length;
    if (++count % 2000 === 0) yield at / text.length;
  }
  return pieces.join('') + text.slice(copied);
}

function topOf(text: string, separator: string, newline: Newline, rows: number): string[][] {
  const top: string[][] = [];
  const start = finish(requoted(text.slice(0, WINDOW * 8), separator));
  const work = rowsOf(start, separator, newline, cells => top.push(cells as string[]));
  while (top.length < rows && !work.next().done);
  return top.slice(0, rows);
}

function countOf(text: string, mark: string): number {
  let count = 0;
  for (let at = text.indexOf(mark); at >= 0; at = text.indexOf(mark, at + 1)) count += 1;
  return count;
}

/**
 * How well a separator makes a table: a row with known cells, and under it rows that are divided too. Notes above or
 * below a table fail the second test. A row counts for little if its cells still hold a separator that is rarer in text.
 */
function scoreOf(top: readonly string[][], separator: string, isKnown: (text: string) => boolean): number {
  const rarer = SEPARATORS.slice(0, Math.max(0, SEPARATORS.indexOf(separator))).filter(mark => mark !== ',');
  let [best, divided, rows] = [0, 0, 0];
  for (const cells of top.filter(each => !isBlank(each)).reverse()) {
    rows += 1;
    if (cells.length < 2) continue;
    const first = cells.slice(0, 300);
    divided += first.some(cell => rarer.some(mark => cell.includes(mark))) ? 0.25 : 1;
    const known = Math.min(2, first.filter(cell => isKnown(cell.trim())).length);
    best = Math.max(best, ((known + 0.1) * divided) / (rows + 1));
  }
  return best;
}

export function* delimitedTable(whole: string, isKnown: (text: string) => boolean): Work<Table> {
  const start = whole.slice(0, WINDOW);
  const newline = countOf(start, '\r') - countOf(start, '\r\n') > countOf(start, '\n') ? '\r' : '\n';
  if (countOf(whole, newline) > MAX_ROWS + TOP_ROWS) throw new Refusal(TOO_MANY_ROWS);
  const [declaration = '', declared] = /^"?sep=(.)"?(?=[\r\n])/i.exec(start) ?? [];
  const text = whole.slice(declaration.length);

  const bestWithin = (rows: number): { separator: string; top: string[][]; score: number } =>
    (declared ? [declared] : SEPARATORS)
      .map(separator => {
        const top = topOf(text, separator, newline, rows);
        return { separator, top: top.slice(0, TOP_ROWS), score: scoreOf(top, separator, isKnown) };
      })
      .sort((a, b) => b.score - a.score)[0]!;
  const near = bestWithin(TOP_ROWS);
  // Notes may fill all the first rows.
  const { separator, top } = near.score ? near : bestWithin(MAX_HEADER_ROW);
  const ready = yield* requoted(text, separator);
  return { sheet: null, separator, top, rows: onRow => rowsOf(ready, separator, newline, onRow) };
}
