import { type Day, toIso } from '../../domain/day';
import { intervalOf, LONGEST_INTERVAL, type Readings, SECONDS_IN_DAY } from '../../domain/dose/readings';
import { Refusal } from '../../domain/records/changes';
import { stage, type Work } from '../../domain/work';
import { type DateReading, looksLikeDate, settleDates } from '../table/dates';
import { looksLikeNumber } from '../table/numbers';
import { openTables } from '../table/openTables';
import { type Problem, Question, quoted, type RowCounts, type Run, type Table } from '../table/table';
import type { DateOrder } from '../typed/dateSpelling';
import { BAD_TIME, collectRows, type LoggerRows } from './collectRows';
import { findLayout, type Guess, isLoggerCell, type LoggerAnswers, type OnGuess, titleOfColumn } from './layout';
import { faultOfLevel, levelsOf, meansNoValue } from './levels';
import { chooseSensor } from './sensors';
import { hasJumps, toReadings } from './series';

export interface LoggerFile {
  readonly guess: Guess;
  readonly heading: string;
  readonly readings: Readings;
  /** Rows whose light value is blank or a word for “no value”. They are among those passed over. */
  readonly skipped: number;
  readonly counts: RowCounts;
  readonly problems: readonly Problem[];
}

export function openLoggerTables(bytes: Uint8Array, today: Day, run?: Run): Promise<Table[]> {
  return openTables(bytes, text => isLoggerCell(text, today), run);
}

/** Each row's time, or NaN. */
function timesOf(rows: LoggerRows, today: Day, order?: DateOrder): Float64Array {
  const timesBy = (reading: DateReading): Float64Array => {
    const days = rows.dates.all.map(date => reading.get(date) ?? NaN);
    const times = new Float64Array(rows.count);
    for (let index = 0; index < rows.count; index++) {
      const seconds = rows.secondsAt(index);
      times[index] = seconds === BAD_TIME ? NaN : days[rows.dateAt(index)]! * SECONDS_IN_DAY + seconds;
    }
    return times;
  };
  return timesBy(settleDates(rows.dates.all, today, order, reading => !hasJumps(timesBy(reading))));
}

/** For telling sensors apart, which comes before any question about dates. */
function roughTimesOf(rows: LoggerRows, today: Day, order?: DateOrder): Float64Array {
  try {
    return timesOf(rows, today, order);
  } catch (error) {
    if (!(error instanceof Question)) throw error;
    return timesOf(rows, today, error.options[0]!.value as DateOrder);
  }
}

function faultOfTime(date: string, seconds: number, today: Day): string {
  if (seconds === BAD_TIME) return `${quoted(date)} has no time that can be read.`;
  if (!date) return 'This reading has no date.';
  const [, start = '', words] = /^(\d+[./-]\w+[./-]\d+)[\s,]+(.+)$/.exec(date) ?? [];
  return words && looksLikeDate(start, today)
    ? `${quoted(words)} beside the date is not a time, AM or PM, or a zone that can be read.`
    : `${quoted(date)} is not a date that can be read.`;
}

/** `onGuess` hears what has been made of the file so far, which is all there is to show if it is refused. */
export function* readLogger(
  tables: readonly Table[],
  answers: LoggerAnswers,
  today: Day,
  onGuess: OnGuess = () => {},
): Work<LoggerFile> {
  const layout = yield* stage(findLayout(tables, answers, today, onGuess), 0, 0.02);
  const rows = yield* stage(collectRows(layout), 0.02, 0.9);
  let rough: Float64Array | undefined;
  const { has, refusal, ...sensors } = chooseSensor(
    rows.labelValues(),
    rows.count,
    () => (rough ??= roughTimesOf(rows, today, answers.dateOrder)),
    answers.sensor,
  );
  const guess = { ...layout, ...sensors };
  onGuess(guess);
  if (refusal) throw refusal;
  if (sensors.sensorColumns.length) rows.keep(has);
  yield 0.92;

  const { count, problems } = rows;
  const used = new Uint8Array(rows.values.all.length);
  for (let index = 0; index < count; index++) used[rows.valueAt(index)] = 1;
  // Another sensor's values have no say in the unit or the decimal mark.
  const values = rows.values.all.map((value, place) => (used[place] ? value : ''));
  const blank = values.map(value => typeof value === 'string' && meansNoValue(value));
  const heading = titleOfColumn(layout.headings, layout.light);
  const levels = levelsOf(values, { heading, unit: layout.unit, separator: layout.table.separator }, answers.decimal);
  if (count && !rows.timed) throw new Refusal('These readings have no times of day that can be read, such as 14:30.');
  yield 0.94;
  const times = timesOf(rows, today, answers.dateOrder);
  yield 0.96;

  const faults = levels.map(faultOfLevel);
  const tomorrow = (today + 1) * SECONDS_IN_DAY;
  const lux = new Float64Array(count);
  const rowNumbers = new Int32Array(count);
  let [kept, skipped, repeats] = [0, 0, 0];
  for (let index = 0; index < count; index++) {
    const row = rows.rowAt(index);
    const value = rows.valueAt(index);
    const time = times[index]!;
    const date = rows.dates.all[rows.dateAt(index)]!;
    const fault = faults[value];
    // A figure where the time should be is a reading in the wrong column, not a blank one.
    if (blank[value] && !(Number.isNaN(time) && looksLikeNumber(date))) skipped += 1;
    else if (Number.isNaN(time)) problems.push({ row, message: faultOfTime(date, rows.secondsAt(index), today) });
    else if (time >= tomorrow) {
      const day = toIso(Math.floor(time / SECONDS_IN_DAY));
      problems.push({ row, message: `This reading is dated ${day}, which is after today. Check the logger’s clock.` });
    } else if (fault) problems.push({ row, column: heading, message: `${quoted(String(values[value]))} ${fault}.` });
    else {
      times[kept] = time;
      lux[kept] = Math.max(0, levels[value]!);
      rowNumbers[kept++] = row;
    }
  }
  yield 0.98;
  const readings = toReadings(times.subarray(0, kept), lux.subarray(0, kept), (index, differs) => {
    if (!differs) return void (repeats += 1);
    problems.push({
      row: rowNumbers[index],
      column: heading,
      message: 'This row repeats an earlier time with another value. Does the file hold two sensors?',
    });
  });
  if (intervalOf(readings.times) > LONGEST_INTERVAL)
    throw new Refusal(
      'These readings are more than a week apart, which is too far to add up. Check their dates and the logger’s clock.',
    );
  const counts = {
    imported: readings.times.length + readings.secondPass.length,
    unchanged: 0,
    problems: problems.length,
    passedOver: rows.passedOver + skipped + repeats,
  };
  problems.sort((a, b) => a.row! - b.row!);
  if (readings.times.length < 2)
    problems.push({
      message: `At least two readings are needed, and ${readings.times.length ? 'one was' : 'none were'} found.`,
    });
  return { guess, heading, readings, skipped, counts, problems };
}
