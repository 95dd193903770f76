import { searchKey } from '../../domain/accession';
import { attempt, Refusal } from '../../domain/records/changes';
import type { Work } from '../../domain/work';
import { columnNamed, reaching, sheetNamed } from '../table/pointing';
import { type Answers, type Cell, isBlank, type Table, textOf } from '../table/table';
import { ID_COLUMN, isKnownHeading, rankOf } from './columns';
import { columnsFor, type Mapping, mappingAt, reassign, withMeaning } from './mapping';
import { dataRows } from './rows';

// Which sheets, header and identifier a file seems to have. The user sees each guess and can change it.

const WIDEST = 300;

const filledIn = (cells: readonly Cell[]): number => cells.slice(0, WIDEST).filter(cell => textOf(cell)).length;
const isRecognised = (mapping: Mapping): boolean => mapping.sources.has(columnsFor(mapping)[0]!);
const placeOfMost = (counts: readonly number[]): number => Math.max(0, counts.indexOf(Math.max(...counts)));

/** The row with the most known headings, if it names the records. Any other may be a row of values, such as "Gallery". */
function guessHeader(table: Table): Mapping {
  const known = table.top.map(cells => cells.slice(0, WIDEST).filter(cell => isKnownHeading(textOf(cell))).length);
  const best = placeOfMost(known);
  const filled = table.top.map(filledIn);
  const width = filled[best] ?? 0;
  const mapping = mappingAt(table, best + 1);
  const standsAlone = filled.slice(0, best).filter(count => count >= width).length < 2;
  if (known[best]! > 2 || (isRecognised(mapping) && (known[best]! > 1 || standsAlone))) return mapping;
  const usual = [...filled].sort((a, b) => b - a)[Math.min(2, filled.length - 1)] ?? 0;
  const first = Math.max(
    0,
    filled.findIndex(count => count >= Math.max(1, usual * 0.75)),
  );
  return isRecognised(mapping) && filled.slice(first, best).includes(0) ? mapping : mappingAt(table, first + 1);
}

/** The best-named column that has a value in most rows, and tells most of them apart. A gift's number does not. */
function* guessIdentifier(mapping: Mapping): Work<Mapping> {
  const ranks = mapping.headings.map(heading => rankOf(ID_COLUMN, heading));
  const places = [...ranks.keys()].filter(place => ranks[place]! < Infinity).sort((a, b) => ranks[a]! - ranks[b]!);
  if (mapping.holds === 'policies' || places.length < 2) return mapping;
  // A table repeats an object for each period, entry or reading.
  const starts = [...mapping.sources].flatMap(([{ field }, source]) =>
    field === 'start' || field === 'day' ? (source as number) : [],
  );
  const candidates = places.map(place => ({ place, filled: 0, seen: new Map<string, number>() }));
  let rows = 0;
  yield* dataRows(mapping, cells => {
    rows += 1;
    const dates = starts.map(place => textOf(cells[place])).join('\t');
    for (const candidate of candidates) {
      const text = textOf(cells[candidate.place]);
      if (!text) continue;
      const key = `${text}\t${dates}`;
      candidate.filled += 1;
      candidate.seen.set(key, (candidate.seen.get(key) ?? 0) + 1);
    }
  });
  const filled = candidates.filter(each => each.filled >= rows / 2);
  const apart = filled.find(each => [...each.seen.values()].filter(count => count === 1).length >= each.filled / 2);
  return reassign(mapping, ID_COLUMN, (apart ?? filled[0] ?? candidates[0]!).place);
}

export function* guessAt(table: Table, headerRow: number): Work<Mapping> {
  return yield* guessIdentifier(mappingAt(table, headerRow));
}

function* guessTable(table: Table, { headerRow, idColumn }: Answers): Work<Mapping> {
  const isNamed = (cell: Cell): boolean => searchKey(textOf(cell)) === searchKey(idColumn!);
  const row = headerRow ?? (idColumn ? table.top.findIndex(cells => cells.slice(0, WIDEST).some(isNamed)) + 1 : 0);
  const mapping = row ? mappingAt(yield* reaching(table, row), row) : guessHeader(table);
  if (!idColumn || mapping.holds === 'policies') return table.hidden ? mapping : yield* guessIdentifier(mapping);
  const place = attempt(() => columnNamed(mapping.headings, idColumn, 'idColumn'));
  return place instanceof Refusal ? reassign(mapping, ID_COLUMN, null) : withMeaning(mapping, place, ID_COLUMN);
}

/** Every sheet that has anything on it. Those that name objects or policies are used; failing that, the fullest. */
export function* guessTables(tables: readonly Table[], answers: Answers): Work<Mapping[]> {
  const named = answers.sheet === undefined ? null : sheetNamed(tables, answers.sheet);
  const size = ({ top }: Table): number =>
    top.reduce((sum, cells) => sum + (filledIn(cells) > 1 ? filledIn(cells) : 0), 0);
  const isOffered = (table: Table): boolean => (named ? table === named : !table.hidden);
  const all: Mapping[] = [];
  for (const table of tables.filter(each => each === named || !each.top.every(isBlank))) {
    const fits = tables.length === 1 || table === named || (answers.headerRow ?? 0) <= table.top.length;
    all.push(isOffered(table) && fits ? yield* guessTable(table, answers) : guessHeader(table));
  }
  const offered = all.filter(({ table }) => (named ? table.sheet === named.sheet : !table.hidden));
  if (!all.length) throw new Refusal('This file is empty.');
  const used = offered.filter(isRecognised);
  if (!used.length) {
    const fullest = offered[placeOfMost(offered.map(({ table }) => size(table)))] ?? all[0]!;
    if (answers.idColumn) columnNamed(fullest.headings, answers.idColumn, 'idColumn');
    used.push(fullest);
  }
  return all.map(mapping => ({ ...mapping, used: used.includes(mapping) }));
}

/** How many rows above the header are as full as it is, and so may be records. */
export function fullRowsAbove({ table, headerRow, headings }: Mapping): number {
  const width = Math.max(2, filledIn(headings) * 0.75);
  return table.top.slice(0, headerRow - 1).filter(cells => filledIn(cells) >= width).length;
}
