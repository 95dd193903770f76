import type { DateRange, Day } from '../../domain/day';
import { measure, type Measurement } from '../../domain/dose/loggerDays';
import { packReadings } from '../../domain/dose/readings';
import { Refusal } from '../../domain/records/changes';
import { namesOf } from '../../domain/records/field';
import type { Guess, LoggerAnswers } from '../../formats/logger/layout';
import { type LoggerFile, openLoggerTables, readLogger } from '../../formats/logger/readLogger';
import { headingsAt } from '../../formats/table/pointing';
import { ALL_ROWS } from '../../formats/logger/sensors';
import { Question, type Table } from '../../formats/table/table';
import type { Collection } from '../../state/collection';
import { recall, remember } from '../../state/remembered';
import type { Task } from '../../state/task';
import { useReading } from '../import/useReading';
import { useCollection } from '../shared/session';

export interface ReadLogger extends LoggerFile, Measurement {
  readonly dates: DateRange | null;
  readonly packed: string;
}

export interface LoggerInput {
  readonly tables: readonly Table[];
  readonly answers: LoggerAnswers;
  /** What was chosen for the last file with these headings. */
  readonly earlier: LoggerAnswers;
}

export interface LoggerReading {
  readonly guess: Guess | null;
  /** All that was used, earlier choices included. */
  readonly answers: LoggerAnswers;
  readonly usesEarlier: boolean;
  readonly result: ReadLogger | Refusal;
}

function withEarlierChoices(collection: Collection, tables: readonly Table[]): LoggerInput {
  const known = tables.flatMap(table => {
    const found = recall<LoggerAnswers>(collection, 'logger', table);
    const isWanted = found && (!table.hidden || found.choices.sheet === table.sheet);
    return isWanted ? { ...found, sheet: table.sheet ?? undefined } : [];
  });
  const same = known.find(({ sheet, choices }) => sheet === choices.sheet) ?? known[0];
  if (!same || !Object.keys(same.choices).length) return { tables, answers: {}, earlier: {} };
  const { headerRow, choices } = same;
  const { column, timeColumn, sensorColumn, unit } = choices;
  const sheet = known.length === 1 || same.sheet === choices.sheet ? same.sheet : undefined;
  const answers = {
    column,
    timeColumn,
    sensorColumn,
    unit,
    sheet: choices.sheet && sheet,
    headerRow: choices.headerRow && headerRow,
  };
  return { tables, answers, earlier: choices };
}

async function read(input: LoggerInput, task: Task, today: Day): Promise<LoggerReading> {
  const { tables, answers, earlier } = input;
  const usesEarlier = namesOf(earlier).some(name => answers[name] !== undefined && answers[name] === earlier[name]);
  let guess: Guess | null = null;
  try {
    const file = await task.run(readLogger(tables, answers, today, found => (guess = found)));
    const measured = measure(file.readings);
    await task.step(1);
    const { days } = measured;
    const dates = days.length ? { start: days[0]!.day, end: days[days.length - 1]!.day } : null;
    return {
      guess,
      answers,
      usesEarlier,
      result: { ...file, ...measured, packed: packReadings(file.readings), dates },
    };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // An earlier sensor, date order or decimal mark only answers a question. It never overrules what the file shows.
    if (error instanceof Question && answers[error.about] === undefined) {
      const { about, options } = error;
      if (options.some(({ value }) => value === earlier[about]))
        return read({ ...input, answers: { ...answers, [about]: earlier[about] } }, task, today);
    }
    return { guess, answers, usesEarlier, result: error };
  }
}

export function useLoggerReading(): ReturnType<typeof useReading<LoggerInput, LoggerReading>> {
  const collection = useCollection();
  return useReading<LoggerInput, LoggerReading>({
    open: async (bytes, run) => withEarlierChoices(collection, await openLoggerTables(bytes, collection.today, run)),
    read: (input, task) => read(input, task, collection.today),
  });
}

export function rememberChoices(
  collection: Collection,
  { table, headerRow }: Guess,
  answers: LoggerAnswers,
): Promise<void> {
  // That one file's rows were all from one sensor says nothing of the next.
  const sensor = answers.sensor === ALL_ROWS ? undefined : answers.sensor;
  return remember(collection, 'logger', headingsAt(table, headerRow), { ...answers, sensor });
}
