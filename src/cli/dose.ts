import { toIso } from '../domain/day';
import { fromHundredths, toLuxHours } from '../domain/quantities';
import { measure } from '../domain/dose/loggerDays';
import { finish } from '../domain/work';
import { type LoggerFile, openLoggerTables, readLogger } from '../formats/logger/readLogger';
import { checkFileSize } from '../formats/table/openTables';
import { type FileProblem, type Options, printProblems, problemOf, readFile, show, printTable } from './output';

function printedTime(seconds: number | undefined): string | null {
  return seconds === undefined ? null : new Date(seconds * 1000).toISOString().slice(0, 19);
}

function print(
  { readings, heading, unit, skipped }: LoggerFile,
  problems: readonly FileProblem[],
  json: boolean | undefined,
): void {
  const { times, secondPass } = readings;
  const { days, luxHours, gapHours, peakLux } = measure(readings);
  const count = times.length + secondPass.length;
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
        readings: count,
        first,
        last,
        ...figures,
        column: heading,
        unit,
        skipped,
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
    ['Column', `${heading} (read as ${unit})`],
    ['Readings', `${show.number(count)}, with ${show.count(skipped, 'blank row')} skipped`],
    ['From', first?.replace('T', ' ') ?? '–'],
    ['To', last?.replace('T', ' ') ?? '–'],
    ['Gaps', show.count(gapHours, 'hour')],
    ['Peak', `${show.number(peakLux)} lux`],
    ['Dose', show.count(luxHours, 'lux-hour')],
  ]);
}

export async function doseCommand(file: string, options: Options): Promise<void> {
  let problems: FileProblem[];
  try {
    const logger = finish(
      readLogger(await openLoggerTables(readFile(file, checkFileSize), options.today), options, options.today),
    );
    problems = logger.problems.map(problem => ({ file, ...problem }));
    print(logger, problems, options.json);
  } catch (error) {
    problems = [problemOf(error, file)];
    if (options.json)
      console.log(JSON.stringify({ readings: 0, first: null, last: null, luxHours: null, gapHours: null, problems }));
  }
  printProblems(problems, options.json);
}
