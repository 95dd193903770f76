import { stage, type Work } from '../../domain/work';
import { checkUnpackedSize, damaged, type Part } from './archive';
import { builtInPattern, type NumberFormat, numberFormat } from './numberFormats';
import { keeping, sheetTable } from './sheet';
import { sharedStrings, sheetRows } from './sheetXml';
import type { Table } from './table';
import { attribute, readXml } from './xml';

/** Enough to keep a ledger of 100,000 rows between passes. */
const ROOM_BYTES = 160 * 1024 * 1024;
/** Excel allows about 65,000 styles, and far fewer of the others. */
const MAX_LISTED = 200_000;

const [idOf, typeOf, targetOf] = [attribute('Id'), attribute('Type'), attribute('Target')];
const [nameOf, linkOf, stateOf] = [attribute('name'), attribute('[\\w.-]+:id'), attribute('state')];
const [formatIdOf, patternOf, date1904Of] = [attribute('numFmtId'), attribute('formatCode'), attribute('date1904')];

/** By name in lower case, as a package's names ignore case. */
type Parts = ReadonlyMap<string, Part>;
/** By id. The kind is the last word of the type, which strict and ordinary workbooks share. */
type Links = Map<string, { readonly kind: string; readonly path: string }>;

function pathOf(folder: string, target: string): string {
  const steps: string[] = [];
  for (const step of (/^[/\\]/.test(target) ? target : folder + target).toLowerCase().split(/[/\\]/))
    if (step === '..') steps.pop();
    else if (step && step !== '.') steps.push(step);
  return steps.join('/');
}

/** The attributes of every tag that has one of these `parent/name` paths. */
function* listed(part: Part | undefined, ...paths: string[]): Work<string[][]> {
  const lists = paths.map((): string[] => []);
  const parents: string[] = [];
  if (part)
    yield* readXml(part, {
      open(name, attributes) {
        const count = lists[paths.indexOf(`${parents[parents.length - 1]}/${name}`)]?.push(attributes) ?? 0;
        if (Math.max(count, parents.push(name)) > MAX_LISTED) throw damaged();
      },
      close: () => parents.pop(),
    });
  return lists;
}

function* linksOf(parts: Parts, path: string): Work<Links> {
  const folder = path.slice(0, path.lastIndexOf('/') + 1);
  const part = parts.get(`${folder}_rels/${path.slice(folder.length)}.rels`);
  const [links] = yield* listed(part, 'Relationships/Relationship');
  return new Map(
    links!.map(link => [
      idOf(link) ?? '',
      { kind: typeOf(link)?.split('/').pop() ?? '', path: pathOf(folder, targetOf(link) ?? '') },
    ]),
  );
}

function pathTo(links: Links, wanted: string): string | undefined {
  return [...links.values()].find(({ kind }) => kind === wanted)?.path;
}

/** One for each of the workbook's cell styles. */
function* formatsOf(styles: Part | undefined, date1904: boolean): Work<NumberFormat[]> {
  const [custom, cellStyles] = yield* listed(styles, 'numFmts/numFmt', 'cellXfs/xf');
  const patterns = new Map(custom!.map(format => [Number(formatIdOf(format)), patternOf(format)]));
  const formats = new Map<number, NumberFormat>();
  return cellStyles!.map(style => {
    const id = Number(formatIdOf(style) ?? 0);
    return value => {
      if (!formats.has(id)) formats.set(id, numberFormat(patterns.get(id) ?? builtInPattern(id), date1904));
      return formats.get(id)!(value);
    };
  });
}

/** The sheets of an .xlsx workbook, read only as far as their first rows. Null where the archive is something else. */
export function* workbookTables(contents: readonly Part[]): Work<Table[] | null> {
  const parts: Parts = new Map(contents.map(part => [pathOf('', part.name), part]));
  const path = pathTo(yield* stage(linksOf(parts, ''), 0, 0), 'officeDocument') ?? 'xl/workbook.xml';
  if (!path.endsWith('.xml') || !parts.has(path)) return null;
  const links = yield* stage(linksOf(parts, path), 0, 0);
  const linked = (kind: string, usual: string): Part | undefined => parts.get(pathTo(links, kind) ?? usual);

  const [entries, settings] = yield* stage(listed(parts.get(path), 'sheets/sheet', 'workbook/workbookPr'), 0, 0);
  const sheets = entries!.map(entry => {
    const part = parts.get(links.get(linkOf(entry) ?? '')?.path ?? '');
    if (!part) throw damaged();
    return { part, name: nameOf(entry) ?? '', hidden: /hidden/i.test(stateOf(entry) ?? '') };
  });
  // Many sheets could name one part.
  checkUnpackedSize(sheets.map(({ part }) => part));

  const date1904 = /^(1|true)$/.test(date1904Of(settings![0] ?? '') ?? '');
  const formats = yield* stage(formatsOf(linked('styles', 'xl/styles.xml'), date1904), 0, 0.1);
  const shared = linked('sharedStrings', 'xl/sharedstrings.xml');
  const strings = shared ? yield* stage(sharedStrings(shared), 0.1, 0.8) : [];
  const room = { left: ROOM_BYTES };
  const tables: Table[] = [];
  for (const [index, { part, name, hidden }] of sheets.entries()) {
    const rows = keeping(onRow => sheetRows(part, { strings, formats }, onRow), part.size, room);
    const after = (count: number): number => 0.8 + (0.2 * count) / sheets.length;
    tables.push(yield* stage(sheetTable(name, hidden, rows), after(index), after(index + 1)));
  }
  return tables;
}
