import type { Work } from '../../domain/work';
import { type Cell, isBlank, overrun, type Problem, textOf } from '../table/table';
import { headingTexts } from './headers';
import { namesLight, namesTime, plainHeading } from './headings';
import type { Layout } from './layout';
import { meansNoValue, splitLevel } from './levels';
import type { Label, LabelValues } from './sensors';
import { Spellings } from './spellings';
import { momentIn, placesOf } from './timeColumns';

/** In place of a row's seconds. */
export const BAD_TIME = -1;

const FIXED_FIELDS = 4;
/** Longer than any date, level or name. Maps compare very long keys one by one. */
const LONGEST = 200;
const SUMMARY =
  /^(min|max|mean|av(era)?ge?|median|(sub|grand )?total|sum|st(andar)?d|count|number|no\.|readings|samples|mittel|moyenne|gesamt)/i;

/** A few whole numbers for each row, so that a year of readings takes little memory. */
export class LoggerRows {
  count = 0;
  readonly dates = new Spellings<string>();
  readonly values = new Spellings<string | number>();
  readonly problems: Problem[] = [];
  /** Rows in or above the header, and those that are no readings, such as a summary. */
  passedOver = 0;
  /** Whether any row has a time of day. */
  timed = false;
  private readonly labels: (Label & { spellings: Spellings<string> })[];
  private readonly size: number;
  private cells: Int32Array;

  constructor(labels: readonly Label[]) {
    this.labels = labels.map(label => ({ ...label, spellings: new Spellings() }));
    this.size = FIXED_FIELDS + labels.length;
    this.cells = new Int32Array(this.size * 1024);
  }

  add(cells: readonly Cell[], row: number, date: string, seconds: number, value: string | number): void {
    let at = this.count++ * this.size;
    if (at === this.cells.length) {
      const larger = new Int32Array(at * 2);
      larger.set(this.cells);
      this.cells = larger;
    }
    this.cells[at++] = row;
    this.cells[at++] = this.dates.placeOf(date.slice(0, LONGEST));
    this.cells[at++] = seconds;
    this.cells[at++] = this.values.placeOf(typeof value === 'string' ? value.slice(0, LONGEST) : value);
    for (let index = 0; index < this.labels.length; index++) {
      const { place, spellings } = this.labels[index]!;
      this.cells[at++] = spellings.placeOf(textOf(cells[place]).slice(0, LONGEST));
    }
  }

  rowAt(index: number): number {
    return this.cells[index * this.size]!;
  }

  /** A place in `dates`. */
  dateAt(index: number): number {
    return this.cells[index * this.size + 1]!;
  }

  secondsAt(index: number): number {
    return this.cells[index * this.size + 2]!;
  }

  /** A place in `values`. */
  valueAt(index: number): number {
    return this.cells[index * this.size + 3]!;
  }

  labelValues(): LabelValues[] {
    return this.labels.map(({ place, kind, spellings }, offset) => ({
      place,
      kind,
      names: spellings.all,
      at: index => this.cells[index * this.size + FIXED_FIELDS + offset]!,
    }));
  }

  /** Keeps only these rows. The others are passed over. */
  keep(wanted: (index: number) => boolean): void {
    let kept = 0;
    for (let index = 0; index < this.count; index++)
      if (wanted(index)) this.cells.copyWithin(kept++ * this.size, index * this.size, (index + 1) * this.size);
    this.passedOver += this.count - kept;
    this.count = kept;
  }
}

/** Reads the table once. Each row that is not empty is kept, is a problem or is passed over. */
export function* collectRows(layout: Layout): Work<LoggerRows> {
  const { table, headerRow, headerEnd, headings, time, light, unitColumn } = layout;
  const rows = new LoggerRows(layout.labels);
  const headerRows = table.top.slice(headerRow - 1, headerEnd);
  const width = Math.max(headings.length, ...headerRows.map(cells => cells.length));
  const ownHeadings = headerRows.map(cells => plainHeading(textOf(cells[light])));
  const timePlaces = placesOf(time);
  let inOtherTable = false;

  /** For a row with no figure where its date should be. */
  const sortOut = (cells: readonly Cell[], row: number, date: string, level: string): 'passed' | 'problem' | 'kept' => {
    if (level && ownHeadings.includes(plainHeading(level))) {
      inOtherTable = false;
      return 'passed';
    }
    const isUnderHeader = !rows.count && !date.startsWith('#');
    if (isUnderHeader || inOtherTable || SUMMARY.test(date)) return 'passed';
    if (splitLevel(level).isNumber) return 'kept';
    const texts = headingTexts(cells);
    if (!texts.some(namesTime) || !texts.some(namesLight) || !namesTime(date)) return 'passed';
    inOtherTable = true;
    rows.problems.push({
      row,
      message: 'A table with other headings starts here, and was not read. To read it, choose this as the header row.',
    });
    return 'problem';
  };

  yield* table.rows((cells, row, fault) => {
    const { date, seconds } = momentIn(cells, time);
    if (!date && isBlank(cells)) return;
    if (row <= headerEnd) return void (rows.passedOver += 1);
    const cell = cells[light];
    const broken = fault ?? (table.separator && !inOtherTable && overrun(cells, width));
    if (broken) return void rows.problems.push({ row, message: broken });
    if (!(seconds !== null && seconds >= 0) && !/\d/.test(date)) {
      const outcome = sortOut(cells, row, date, textOf(cell));
      if (outcome === 'passed') rows.passedOver += 1;
      if (outcome !== 'kept') return;
    }
    if (inOtherTable) return void (rows.passedOver += 1);
    let value = (typeof cell === 'object' ? cell.number : null) ?? textOf(cell);
    if (unitColumn !== null && !meansNoValue(String(value))) value = `${value} ${textOf(cells[unitColumn])}`.trim();
    if (Number.isNaN(seconds)) {
      const written = timePlaces.map(place => textOf(cells[place])).join(' ');
      return rows.add(cells, row, written.trim(), BAD_TIME, value);
    }
    rows.timed ||= seconds !== null;
    rows.add(cells, row, date, seconds ?? 0, value);
  });
  return rows;
}
