import { searchKey } from '../../domain/accession';
import { Refusal } from '../../domain/records/changes';
import type { Work } from '../../domain/work';
import { type Cell, Question, quoted, type Table, textOf, TOP_ROWS } from './table';

// Finds the sheet, row and column that a user has named.

export const MAX_COLUMNS = 2000;
export const MAX_HEADER_ROW = 10_000;

export function columnLetters(place: number): string {
  return (place < 26 ? '' : columnLetters(Math.floor(place / 26) - 1)) + String.fromCharCode(65 + (place % 26));
}

export function headingsAt({ top }: Table, row: number): string[] {
  return Array.from((top[row - 1] ?? []).slice(0, MAX_COLUMNS), textOf);
}

/** The same table, with a `top` that reaches past this row. */
export function* reaching(table: Table, row: number): Work<Table> {
  if (row > MAX_HEADER_ROW) throw new Refusal('The header must be within the first 10,000 rows.');
  const wanted = row + TOP_ROWS / 2;
  const top: (readonly Cell[])[] = wanted <= table.top.length ? [...table.top] : [];
  const work = table.rows((cells, at) => {
    while (top.length < Math.min(at, wanted)) top.push(top.length === at - 1 ? cells : []);
  });
  while (top.length < wanted && !work.next().done) yield top.length / wanted;
  if (row > top.length) throw new Refusal(`There is no row ${row} to take as the header.`);
  return { ...table, top };
}

const options = (names: readonly string[]): Question['options'] => names.map(name => ({ value: name, label: name }));

export function sheetNamed(tables: readonly Table[], name: string): Table {
  const found = tables.find(({ sheet }) => sheet === null || searchKey(sheet) === searchKey(name));
  if (found) return found;
  throw new Question('sheet', `There is no sheet called ${quoted(name)}.`, options(tables.map(({ sheet }) => sheet!)));
}

/** By its heading, or failing that by its letter, which also tells two of one heading apart. */
export function columnNamed(headings: readonly string[], name: string, about: Question['about']): number {
  const places = headings.flatMap((heading, place) => (searchKey(heading) === searchKey(name) ? place : []));
  if (places.length > 1)
    throw new Question(about, `More than one column is called ${quoted(name)}.`, options(places.map(columnLetters)));
  const place = places[0] ?? headings.findIndex((_, each) => columnLetters(each) === name);
  if (place >= 0) return place;
  throw new Question(
    about,
    `There is no column called ${quoted(name)}.`,
    options(headings.filter(Boolean).slice(0, 20)),
  );
}
