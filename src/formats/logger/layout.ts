import { searchKey } from '../../domain/accession';
import { Refusal } from '../../domain/records/changes';
import type { Day } from '../../domain/day';
import { LUX_PER_FOOT_CANDLE } from '../../domain/quantities';
import { looksLikeDate, splitMoment } from '../table/dates';
import { looksLikeNumber } from '../table/numbers';
import { type Answers, type Cell, Question, quoted, type Table, textOf } from '../table/table';

/** Where a logger's table keeps its times and its light, found by shape and not by brand. */
export interface Layout {
  readonly table: Table;
  /** The row number of the header's last row. */
  readonly headerEnd: number;
  readonly width: number;
  readonly dateColumn: number;
  /** Where the time of day has a column of its own. */
  readonly timeColumn: number | null;
  readonly lightColumn: number;
  readonly sensorColumn: number | null;
  readonly heading: string;
  readonly unit: 'lux' | 'klx' | 'fc';
}

export const LUX_PER_UNIT = { lux: 1, klx: 1000, fc: LUX_PER_FOOT_CANDLE };

const UNITS: [Layout['unit'], RegExp][] = [
  ['fc', /\b(fc|ft ?cd?|foot ?candles?|(lum|lm|lumens?) (per )?(sq )?ft)/],
  ['klx', /\b(klx|klux|kilolux)\b/],
  ['lux', /\b(lux|lx|(lum|lm) m2)\b/],
];
const LIGHT = /\b(light|illumin|intensi|visible|licht|beleuchtung|lumiere|eclairement|luz)/;
const NEVER_LIGHT =
  /\b([km]?(lx|lux) ?(h|hrs?|hours?)\b|fc ?h\b|cumul|accumul|total|dose|exposure|integr|uv|ultraviolet|temp\b|temperat|humid|rh\b|alarm|limit|threshold)|°/;
const SENSOR = /\b(transmitter|sensor|logger|channel|device|probe|location|serial|case|room)\b/;
const MOST_HEADER_ROWS = 3;

/** HOBOware adds serial numbers and the user's own labels in brackets, which say nothing of what was measured. */
function plainHeading(heading: string): string {
  return heading.replace(/\s*\((LGR|SEN) S\/N.*\)/, '');
}

function wordsOf(heading: string): string {
  return searchKey(
    plainHeading(heading)
      .slice(0, 300)
      .replace(/([a-z])([A-Z][a-z])/g, '$1 $2'),
  )
    .replace(/[^a-z0-9°]+/g, ' ')
    .replace(/\b(lux|lx)(?=\d)/, '$1 ');
}

function unitOf(heading: string): Layout['unit'] | undefined {
  return UNITS.find(([, pattern]) => pattern.test(wordsOf(heading)))?.[0];
}

function namesLight(heading: string): boolean {
  return !NEVER_LIGHT.test(wordsOf(heading)) && (unitOf(heading) !== undefined || LIGHT.test(wordsOf(heading)));
}

export function isLoggerCell(text: string, today: Day): boolean {
  const { date, seconds } = splitMoment(text);
  return looksLikeNumber(text) || looksLikeDate(date, today) || (seconds !== null && !date.trim());
}

function timeColumns(cells: readonly Cell[], today: Day): Pick<Layout, 'dateColumn' | 'timeColumn'> | null {
  const moments = cells.slice(0, 300).map(cell => splitMoment(textOf(cell)));
  const dateColumn = moments.findIndex(({ date }) => !looksLikeNumber(date) && looksLikeDate(date, today));
  if (dateColumn < 0) return null;
  const timeColumn = moments.findIndex(({ date, seconds }) => seconds !== null && !date.trim());
  return { dateColumn, timeColumn: timeColumn >= 0 && !moments[dateColumn]!.seconds ? timeColumn : null };
}

interface Header extends Pick<Layout, 'table' | 'headerEnd' | 'dateColumn' | 'timeColumn'> {
  readonly headings: readonly string[];
}

/** Each run of rows without figures that a dated row follows. Notes above the table can look like one too. */
function headersOf(table: Table, today: Day): Header[] {
  const headers: Header[] = [];
  let rows: string[][] = [];
  let headerEnd = 0;
  table.top.forEach((cells, index) => {
    const texts = cells.map(textOf);
    const times = timeColumns(cells, today);
    if (times && rows.length) {
      const width = Math.max(...rows.map(row => row.length));
      const headings = Array.from({ length: width }, (_, column) =>
        [...new Set(rows.map(row => plainHeading(row[column] ?? '')))].filter(Boolean).join(' '),
      );
      headers.push({ table, headerEnd, headings, ...times });
    }
    if (times || texts.some(looksLikeNumber)) rows = [];
    else if (texts.filter(Boolean).length > 1 || (rows.length && texts.some(unitOf))) {
      const continues =
        headerEnd === index &&
        rows.length < MOST_HEADER_ROWS &&
        !rows.some(row => row.some(text => text.endsWith(':')));
      rows = [...(continues ? rows : []), texts];
      headerEnd = index + 1;
    }
  });
  return headers;
}

export function findLayout(tables: readonly Table[], answers: Answers, today: Day): Layout {
  const headers = tables.flatMap(table => headersOf(table, today));
  const usable = ({ headings, dateColumn, timeColumn }: Header): number[] =>
    headings.flatMap((heading, column) =>
      heading && column !== dateColumn && column !== timeColumn && !NEVER_LIGHT.test(wordsOf(heading)) ? column : [],
    );
  const lit = (header: Header): number[] => usable(header).filter(column => namesLight(header.headings[column]!));
  const withLight = headers.filter(
    (each, index) =>
      lit(each).length && !headers.slice(0, index).some(other => other.table === each.table && lit(other).length),
  );
  const fallback = headers[headers.length - 1];
  if (!fallback)
    throw new Refusal(
      'No readings were found. A logger file needs a header, a column of dates and times, and a column of light levels.',
    );

  const candidates = (withLight.length ? withLight : [fallback]).flatMap(header =>
    usable(header).map(column => {
      const heading = header.headings[column]!;
      const twice = header.headings.filter(other => other === heading).length > 1;
      const name = `${withLight.length > 1 ? `${header.table.sheet}: ` : ''}${heading}${twice ? ` (column ${column + 1})` : ''}`;
      return { header, column, name, isLight: namesLight(heading) };
    }),
  );
  const light = candidates.filter(({ isLight }) => isLight);
  const asked = answers.column === undefined ? null : searchKey(answers.column);
  const exact = candidates.filter(({ name }) => searchKey(name) === asked);
  const chosen =
    asked === null ? light : exact.length ? exact : candidates.filter(({ name }) => searchKey(name).includes(asked));
  if (chosen.length !== 1) {
    const options = (light.length ? light : candidates).map(({ name }) => ({ value: name, label: name }));
    if (!options.length)
      throw new Refusal('This file has no light column. Export the readings in lux or foot-candles.');
    const cause = chosen.length
      ? 'This file has several light columns.'
      : asked === null
        ? 'No column is headed as light or lux.'
        : `No light column is called ${quoted(asked)}.`;
    throw new Question('column', cause, options);
  }

  const { header, column: lightColumn, name: heading } = chosen[0]!;
  const unit = answers.unit ?? unitOf(heading);
  if (!unit)
    throw new Question('unit', `The column ${quoted(heading)} does not give its unit.`, [
      { value: 'lux', label: 'Lux' },
      { value: 'fc', label: 'Foot-candles' },
    ]);
  const sensorColumn = usable(header).find(column => {
    const words = wordsOf(header.headings[column]!);
    return (
      column !== lightColumn && !namesLight(words) && SENSOR.test(words) && !/batt|volt|signal|status|event/.test(words)
    );
  });
  return { ...header, width: header.headings.length, lightColumn, sensorColumn: sensorColumn ?? null, heading, unit };
}
