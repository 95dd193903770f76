import { toIso } from '../domain/day';
import { measure } from '../domain/dose/loggerDays';
import { fromHundredths, toLuxHours } from '../domain/quantities';
import { finish } from '../domain/work';
import { describeGuess } from '../formats/logger/describeGuess';
import { type Guess, titleOfColumn } from '../formats/logger/layout';
import { type LoggerFile, openLoggerTables, readLogger } from '../formats/logger/readLogger';
import { placesOf } from '../formats/logger/timeColumns';
import { checkFileSize } from '../formats/table/openTables';
import { type FileProblem, type Options, printProblems, printTable, problemOf, readFile, show } from './output';

function printedTime(seconds: number | undefined): string | null {
  return seconds === undefined ? null : new Date(seconds * 1000).toISOString().slice(0, 19);
}

function guessed(guess: Guess | undefined): object {
  if (!guess) return {};
  const { table, headerRow, headings, time, light, unit, sensor, sensorColumns, unusedSheets } = guess;
  const title = (place: number): string => titleOfColumn(headings, place);
  return {
    sheet: table.sheet,
    unusedSheets,
    headerRow,
    timeColumns: placesOf(time).map(title),
    timeForm: time?.form ?? null,
    column: light === null ? null : title(light),
    unit,
    sensorColumns: sensorColumns.map(title),
    sensor,
  };
}

function print(
  { readings, guess, counts, skipped }: LoggerFile,
  problems: readonly FileProblem[],
  json: boolean | undefined,
): void {
  const { times } = readings;
  const { days, luxHours, gapHours, peakLux } = measure(readings);
  const [first, last] = [printedTime(times[0]), printedTime(times[times.length - 1])];
  if (json) {
    const daily = days.map(({ day, dose, coveredHours }) => ({
      date: toIso(day),
      luxHours: toLuxHours(dose),
      coveredHours: fromHundredths(coveredHours),
    }));
    const exact = (value: number): number => Number(value.toFixed(4));
    const figures = { luxHours: exact(luxHours), gapHours: exact(gapHours), peakLux: exact(peakLux) };
    return console.log(
      JSON.stringify({
        readings: counts.imported,
        first,
        last,
        ...figures,
        ...guessed(guess),
        skipped,
        rows: counts,
        days: daily,
        problems,
      }),
    );
  }
  const daily = days.map(({ day, dose, coveredHours, peakLux: peak }) => [
    toIso(day),
    show.dose(dose),
    show.number(fromHundredths(coveredHours)),
    show.number(fromHundredths(peak)),
    '',
  ]);
  printTable([['Date', 'Lux-hours', 'Hours covered', 'Peak lux', ''], ...daily], 1);
  console.log();
  printTable([
    ...describeGuess(guess),
    ['Rows', show.number(counts.imported + counts.problems + counts.passedOver)],
    ['  Readings', show.number(counts.imported)],
    ['  With a problem', show.number(counts.problems)],
    ['  Header, or passed over', `${show.number(counts.passedOver)}, of which ${show.number(skipped)} had no value`],
    ['From', first?.replace('T', ' ') ?? '–'],
    ['To', last?.replace('T', ' ') ?? '–'],
    ['Gaps', show.count(gapHours, 'hour')],
    ['Peak', `${show.number(peakLux)} lux`],
    ['Dose', show.count(luxHours, 'lux-hour')],
  ]);
}

export async function doseCommand(file: string, options: Options): Promise<void> {
  let problems: FileProblem[];
  let guess: Guess | undefined;
  try {
    const logger = finish(
      readLogger(
        await openLoggerTables(readFile(file, checkFileSize), options.today),
        options,
        options.today,
        found => (guess = found),
      ),
    );
    problems = logger.problems.map(problem => ({ file, ...problem }));
    print(logger, problems, options.json);
  } catch (error) {
    problems = [problemOf(error, file)];
    if (options.json)
      console.log(
        JSON.stringify({
          readings: 0,
          first: null,
          last: null,
          luxHours: null,
          gapHours: null,
          ...guessed(guess),
          problems,
        }),
      );
    else if (guess) printTable(describeGuess(guess));
  }
  printProblems(problems, options.json);
}
