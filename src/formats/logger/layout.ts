import { searchKey } from '../../domain/accession';
import type { Day } from '../../domain/day';
import { Refusal } from '../../domain/records/changes';
import type { Work } from '../../domain/work';
import { looksLikeNumber } from '../table/numbers';
import { columnLetters, columnNamed, reaching, sheetNamed } from '../table/pointing';
import { type Answers, isBlank, Question, quoted, type Table } from '../table/table';
import { type Header, headersOf, likeliestHeader } from './headers';
import { isNeverLight, isScaled, type LoggerUnit, namesLight, namesUnit, plainHeading, unitOf } from './headings';
import { holdsWords, type Label, labelsOf } from './sensors';
import { placesOf, type TimeColumns, timeFor, timeKind, timeSources } from './timeColumns';

export interface LoggerAnswers extends Answers {
  /** The column that names each row's sensor. */
  readonly sensorColumn?: string;
}

/** What has been made of a file so far. It is shown also when the file is refused or a question is asked. */
export interface Guess extends Header {
  readonly unusedSheets: readonly string[];
  readonly time: TimeColumns | null;
  readonly light: number | null;
  readonly unit: LoggerUnit | null;
  readonly sensorColumns: readonly number[];
  /** All that the rows name, and the one that is read. */
  readonly sensors: readonly string[];
  readonly sensor: string | null;
}

/** Where a logger's table keeps its times and its light, found by shape and not by brand. */
export interface Layout extends Guess {
  readonly time: TimeColumns;
  readonly light: number;
  readonly unitColumn: number | null;
  /** The columns that might tell sensors apart. */
  readonly labels: readonly Label[];
}

export type OnGuess = (guess: Guess) => void;

const NO_READINGS =
  'No readings were found. A logger file needs a header, a column of dates and times, and a column of light levels.';

/** The name by which `columnNamed` finds it again. */
export function nameOfColumn(headings: readonly string[], place: number): string {
  const key = searchKey(headings[place] ?? '');
  return key && headings.filter(other => searchKey(other) === key).length === 1
    ? headings[place]!
    : columnLetters(place);
}

export function titleOfColumn(headings: readonly string[], place: number): string {
  const name = nameOfColumn(headings, place);
  if (!headings[place]) return `Column ${name}`;
  return name === headings[place] ? name : `${headings[place]} (column ${name})`;
}

export function isLoggerCell(text: string, today: Day): boolean {
  return looksLikeNumber(text) || timeKind(text, '', today, false) !== null;
}

/** A heading may be given in part, or with all that HOBOware adds to it. */
function placesCalled(headings: readonly string[], name: string): number[] {
  const key = searchKey(plainHeading(name));
  const where = (test: (heading: string, place: number) => boolean): number[] =>
    headings.flatMap((heading, place) => (test(searchKey(heading), place) ? place : []));
  const found = [
    where(heading => heading === key),
    where((_, place) => columnLetters(place) === name),
    where(heading => heading.includes(key) && !isNeverLight(heading)),
  ];
  return found.find(places => places.length) ?? [];
}

function* chooseHeader(tables: readonly Table[], answers: Answers, today: Day): Work<[Header, Refusal?]> {
  const { sheet, headerRow, column } = answers;
  const shown = sheet === undefined ? tables.filter(({ hidden }) => !hidden) : [sheetNamed(tables, sheet)];
  const found = shown.flatMap(table => likeliestHeader(table, today) ?? []);
  const lit = found.filter(({ headings }) => headings.some(namesLight));
  const named = column === undefined ? [] : found.filter(({ headings }) => placesCalled(headings, column).length);
  const likely = [named, lit, found].find(headers => headers.length) ?? [];
  const table = likely[0]?.table ?? shown.find(({ top }) => !top.every(isBlank)) ?? shown[0] ?? tables[0]!;
  const firstFilled =
    Math.max(
      0,
      table.top.findIndex(cells => !isBlank(cells)),
    ) + 1;
  const header =
    headerRow === undefined
      ? (likely[0] ?? headersOf(table, today, firstFilled)[0])
      : headersOf(yield* reaching(table, headerRow), today, headerRow)[0];
  if (!header) return [{ table, headerRow: 1, headerEnd: 1, headings: [], sample: [] }, new Refusal(NO_READINGS)];
  const sheets = likely.length > 1 ? likely.map(each => each.table) : shown.length ? [] : tables;
  if (sheets.length) {
    const cause = shown.length ? 'Several sheets hold readings.' : 'Every sheet is hidden.';
    return [
      header,
      new Question(
        'sheet',
        cause,
        sheets.map(each => ({ value: each.sheet!, label: each.sheet! })),
      ),
    ];
  }
  const isPointed = headerRow !== undefined || answers.timeColumn !== undefined;
  return likely.length || isPointed ? [header] : [header, new Refusal(NO_READINGS)];
}

function chooseLight(
  { headings }: Header,
  lights: readonly number[],
  times: readonly number[],
  asked?: string,
): number {
  const chosen = asked === undefined ? lights : placesCalled(headings, asked);
  if (chosen.length === 1) {
    const heading = headings[chosen[0]!]!;
    if (isNeverLight(heading)) throw new Refusal(`The column ${quoted(heading)} does not hold light levels.`);
    if (isScaled(heading))
      throw new Refusal(
        `The column ${quoted(heading)} is scaled. Export the readings in lux, kilolux or foot-candles.`,
      );
    return chosen[0]!;
  }
  const others = headings.flatMap((heading, place) =>
    heading && !times.includes(place) && !isNeverLight(heading) ? place : [],
  );
  const offered = [chosen, lights, others].find(places => places.length);
  if (!offered) throw new Refusal('This file has no light column. Export the readings in lux or foot-candles.');
  const cause = chosen.length
    ? 'This file has several light columns.'
    : asked === undefined
      ? 'No column is headed as light or lux.'
      : `No light column is called ${quoted(asked)}.`;
  throw new Question(
    'column',
    cause,
    offered
      .slice(0, 100)
      .map(place => ({ value: nameOfColumn(headings, place), label: titleOfColumn(headings, place) })),
  );
}

export function* findLayout(
  tables: readonly Table[],
  answers: LoggerAnswers,
  today: Day,
  onGuess: OnGuess,
): Work<Layout> {
  const [header, refusal] = yield* chooseHeader(tables, answers, today);
  const { headings, table } = header;
  const unusedSheets = tables.flatMap(({ sheet }) => (sheet === null || sheet === table.sheet ? [] : sheet));
  const blank = {
    ...header,
    unusedSheets,
    time: null,
    light: null,
    unit: null,
    sensorColumns: [],
    sensors: [],
    sensor: null,
  };
  onGuess(blank);
  if (refusal) throw refusal;

  const pointed =
    answers.timeColumn === undefined ? undefined : columnNamed(headings, answers.timeColumn, 'timeColumn');
  const named = headings.flatMap((heading, place) => (namesLight(heading) ? place : []));
  const sources = timeSources(header, named, today, pointed);
  const times = sources.flatMap(placesOf);
  // “Light sensor” may head the sensors' names, beside the levels.
  const figured = named.filter(place => !times.includes(place) && !holdsWords(header, place));
  const lights = figured.length ? figured : named.filter(place => !times.includes(place));
  const timeOf = (light: number): TimeColumns | null =>
    pointed === undefined
      ? timeFor(light, sources, lights)
      : (sources.find(source => placesOf(source).includes(pointed)) ?? null);
  onGuess({ ...blank, time: timeOf(lights[0] ?? headings.length) });

  const light = chooseLight(header, lights, times, answers.column);
  const time = timeOf(light);
  const headed = unitOf(headings[light]!) ?? null;
  const unit = headed === 'klx' && answers.unit === 'lux' ? headed : (answers.unit ?? headed);
  const guess = { ...blank, time, light, unit };
  onGuess(guess);
  if (!time || placesOf(time).includes(light))
    throw new Refusal(
      'No column of dates and times was found for these readings. Choose the header row or the time column.',
    );

  const unitColumn = [light + 1, light - 1].find(place => namesUnit(headings[place] ?? '')) ?? null;
  const labels = labelsOf(header, [light, ...times], answers.sensorColumn);
  return { ...guess, time, unitColumn, labels };
}
