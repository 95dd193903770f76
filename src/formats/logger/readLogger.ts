import { Refusal } from '../../domain/records/changes';
import type { Day } from '../../domain/day';
import { type Readings, SECONDS_IN_DAY } from '../../domain/dose/readings';
import { stage, type Work } from '../../domain/work';
import { type DateReading, settleDates, splitMoment } from '../table/dates';
import { readNumber, settleDecimal } from '../table/numbers';
import { openTables } from '../table/openTables';
import { type Answers, overrun, type Problem, Question, quoted, type Table, textOf } from '../table/table';
import { findLayout, isLoggerCell, type Layout, LUX_PER_UNIT } from './layout';
import { hasJumps, toReadings } from './series';

export interface LoggerFile extends Pick<Layout, 'heading' | 'unit'> {
  readonly readings: Readings;
  /** Rows whose light value is blank or NaN. */
  readonly skipped: number;
  readonly problems: readonly Problem[];
}

const LOWEST_LUX = -5;
/** Ten times direct sunlight. Doses stay exact far beyond it. */
const HIGHEST_LUX = 2_000_000;
const NO_VALUE = /^(nan)?$/i;

/** Each spelling is read once, however many rows repeat it. */
class Spellings<T> {
  readonly all: T[] = [];
  private readonly places = new Map<T, number>();
  private last = -1;

  placeOf(spelling: T): number {
    if (this.all[this.last] === spelling) return this.last;
    let place = this.places.get(spelling);
    if (place === undefined) this.places.set(spelling, (place = this.all.push(spelling) - 1));
    return (this.last = place);
  }
}

/** Four whole numbers for each row, so that a year of readings takes little memory. */
class Rows {
  count = 0;
  cells = new Int32Array(4096);

  add(row: number, date: number, seconds: number, value: number): void {
    const at = this.count++ * 4;
    if (at === this.cells.length) {
      const larger = new Int32Array(at * 2);
      larger.set(this.cells);
      this.cells = larger;
    }
    this.cells[at] = row;
    this.cells[at + 1] = date;
    this.cells[at + 2] = seconds;
    this.cells[at + 3] = value;
  }
}

export function openLoggerTables(bytes: Uint8Array, today: Day): Promise<Table[]> {
  return openTables(bytes, text => isLoggerCell(text, today));
}

export function* readLogger(tables: readonly Table[], answers: Answers, today: Day): Work<LoggerFile> {
  const { table, headerEnd, width, dateColumn, timeColumn, lightColumn, sensorColumn, heading, unit } = findLayout(
    tables,
    answers,
    today,
  );
  const problems: Problem[] = [];
  const dates = new Spellings<string>();
  const values = new Spellings<string | number>();
  const sensors = new Spellings<string>();
  const rows = new Rows();
  let skipped = 0;
  let timed = false;

  const collect = table.rows((cells, row, fault) => {
    if (row <= headerEnd) return;
    const when =
      timeColumn === null
        ? textOf(cells[dateColumn])
        : `${splitMoment(textOf(cells[dateColumn])).date} ${textOf(cells[timeColumn])}`;
    const cell = cells[lightColumn];
    const value = (typeof cell === 'object' ? cell.number : null) ?? textOf(cell);
    const { date, seconds } = splitMoment(when);
    const broken = fault ?? (table.separator && overrun(cells, width));
    if (broken) return void problems.push({ row, message: broken });
    // A repeated header or a summary under the table has no date.
    if (seconds === null && !/\d/.test(when) && (/\S/.test(when) || !/\d/.test(String(value)))) return;
    if (typeof value === 'string' && value.length < 4 && NO_VALUE.test(value)) return void (skipped += 1);
    if (Number.isNaN(seconds) || (seconds === null && timeColumn !== null))
      return void problems.push({ row, message: `${quoted(when)} has no time that can be read.` });
    if (sensorColumn !== null) {
      const sensor = sensors.all[sensors.placeOf(textOf(cells[sensorColumn]))];
      if (answers.sensor !== undefined && sensor !== answers.sensor) return;
    }
    timed ||= seconds !== null;
    rows.add(row, dates.placeOf(date), seconds ?? 0, values.placeOf(value));
  });
  yield* stage(collect, 0, 0.9);

  if (sensors.all.length > 1 && !sensors.all.includes(answers.sensor!)) {
    throw new Question(
      'sensor',
      'This file holds the readings of several sensors.',
      sensors.all.slice(0, 100).map(name => ({ value: name, label: name })),
    );
  }
  if (rows.count && !timed)
    throw new Refusal(
      'These readings have dates but no times of day that can be read. Times need a colon, as in 14:30.',
    );
  const { cells, count } = rows;
  const timesBy = (reading: DateReading): Float64Array => {
    const days = dates.all.map(date => reading.get(date) ?? NaN);
    const times = new Float64Array(count);
    for (let index = 0; index < count; index++)
      times[index] = days[cells[index * 4 + 1]!]! * SECONDS_IN_DAY + cells[index * 4 + 2]!;
    return times;
  };
  const times = timesBy(settleDates(dates.all, today, answers.dateOrder, reading => !hasJumps(timesBy(reading))));
  yield 0.93;
  const mark = settleDecimal(
    values.all.filter(value => typeof value === 'string'),
    table.separator,
    answers.decimal,
  );
  yield 0.95;
  const levels = values.all.map(
    value => ((typeof value === 'number' ? value : readNumber(value, mark)) ?? NaN) * LUX_PER_UNIT[unit],
  );

  const lux = new Float64Array(count);
  const rowNumbers = new Int32Array(count);
  let kept = 0;
  for (let index = 0; index < count; index++) {
    const row = cells[index * 4]!;
    const level = levels[cells[index * 4 + 3]!]!;
    if (Number.isNaN(times[index])) {
      problems.push({
        row,
        message: `${quoted(dates.all[cells[index * 4 + 1]!]!.trim())} is not a date that can be read.`,
      });
    } else if (!(level >= LOWEST_LUX && level <= HIGHEST_LUX)) {
      const cause = Number.isNaN(level)
        ? 'is not a light level'
        : `is ${level < 0 ? 'below −5' : 'above 2,000,000'} lux, which marks a logger fault`;
      problems.push({
        row,
        column: heading,
        message: `${quoted(String(values.all[cells[index * 4 + 3]!]))} ${cause}.`,
      });
    } else {
      times[kept] = times[index]!;
      lux[kept] = Math.max(0, level);
      rowNumbers[kept++] = row;
    }
  }
  yield 0.98;
  const readings = toReadings(times.subarray(0, kept), lux.subarray(0, kept), index =>
    problems.push({
      row: rowNumbers[index],
      column: heading,
      message: 'This row repeats an earlier time with another value. Does the file hold two sensors?',
    }),
  );
  if (readings.times.length < 2)
    problems.push({
      message: `At least two readings are needed, and ${readings.times.length ? 'one was' : 'none were'} found.`,
    });
  return {
    heading,
    unit,
    readings,
    skipped,
    problems: problems.sort((a, b) => (a.row ?? Infinity) - (b.row ?? Infinity)),
  };
}
