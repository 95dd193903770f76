import { strToU8, Zip, ZipDeflate } from 'fflate';
import { toIso } from '../../domain/day';
import { Refusal } from '../../domain/records/changes';
import { columnLetters } from '../table/pointing';
import type { ExportCell, ExportRow } from './ledgerRows';

/** SheetJS builds a workbook in one step, which stops the interface for seconds, so sheets are streamed here instead. */

const SERIAL_OF_1970 = 25_569;
/** Excel counts a 29 February 1900 that never was, and has no dates before that year. */
const FIRST_SOUND_SERIAL = 61;
export const LONGEST_CELL = 32_767;
const MOST_ROWS = 1_048_576;

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATION = `${SCHEMAS}/officeDocument/2006/relationships`;
const TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const PROLOGUE = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
export const WORKBOOK_TYPE = `${TYPE}.sheet`;

/** Style 1 is text, which stays text when it is edited, and style 2 a date. */
const STYLES = `<styleSheet ${MAIN}><numFmts count="1"><numFmt numFmtId="164" formatCode="yyyy\\-mm\\-dd"/></numFmts>
<fonts count="1"><font><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border/></borders><cellStyleXfs count="1"><xf/></cellStyleXfs>
<cellXfs count="3">${[0, 49, 164].map(id => `<xf numFmtId="${id}" xfId="0" applyNumberFormat="1"/>`).join('')}</cellXfs></styleSheet>`;

/** What XML cannot hold is written as `_x000B_`, and so is an underscore that would start such a code. */
function escaped(text: string): string {
  return text
    .replace(
      /_(?=x[\da-f]{4}_)|[^\t\n -\ufffd]/gi,
      mark => `_x${mark.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
    )
    .replace(/[&<>]/g, mark => ({ '&': '&amp;', '<': '&lt;', '>': '&gt;' })[mark]!);
}

function cellXml(cell: ExportCell, place: string): string {
  if (cell === null || cell === '') return '';
  if (typeof cell === 'number') return `<c r="${place}"><v>${cell}</v></c>`;
  if (typeof cell === 'string') {
    if (cell.length > LONGEST_CELL)
      throw new Refusal('One cell would be longer than a workbook allows. Export as CSV instead.');
    return `<c r="${place}" s="1" t="inlineStr"><is><t xml:space="preserve">${escaped(cell)}</t></is></c>`;
  }
  const serial = cell.day + SERIAL_OF_1970;
  return serial < FIRST_SOUND_SERIAL ? cellXml(toIso(cell.day), place) : `<c r="${place}" s="2"><v>${serial}</v></c>`;
}

function relations(targets: readonly (readonly [type: string, path: string])[]): string {
  const links = targets.map(
    ([type, path], index) => `<Relationship Id="rId${index + 1}" Type="${RELATION}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${links.join('')}</Relationships>`;
}

export interface Sheet {
  readonly name: string;
  readonly header: readonly string[];
  readonly rows: readonly ExportRow[];
}

/** Each call gives the bytes that follow those of the one before. */
export class WorkbookWriter {
  private readonly output: Uint8Array[] = [];
  private readonly zip = new Zip((error, bytes) => {
    if (error) throw error;
    this.output.push(bytes);
  });
  private readonly names: string[] = [];
  private sheet: ZipDeflate | null = null;
  private rowCount = 0;

  startSheet(name: string, header: readonly string[]): Uint8Array[] {
    this.endSheet();
    const widths = header.map(
      (heading, index) =>
        `<col min="${index + 1}" max="${index + 1}" width="${heading === 'Title' ? 36 : Math.max(12, heading.length + 2)}" customWidth="1"/>`,
    );
    this.sheet = this.part(
      `xl/worksheets/sheet${this.names.push(name)}.xml`,
      `<worksheet ${MAIN}><cols>${widths.join('')}</cols><sheetData>`,
      false,
    );
    this.rowCount = 0;
    return this.addRows([header]);
  }

  addRows(rows: readonly ExportRow[]): Uint8Array[] {
    const xml = rows.map(cells => {
      const row = ++this.rowCount;
      return `<row r="${row}">${cells.map((cell, index) => cellXml(cell, columnLetters(index) + row)).join('')}</row>`;
    });
    if (this.rowCount > MOST_ROWS)
      throw new Refusal('These are more rows than a workbook allows. Export as CSV instead.');
    this.sheet!.push(strToU8(xml.join('')));
    return this.output.splice(0);
  }

  end(): Uint8Array[] {
    this.endSheet();
    const parts = [
      ...this.names.map((_, index) => ['worksheet', `worksheets/sheet${index + 1}.xml`] as const),
      ['styles', 'styles.xml'] as const,
    ];
    const types = [...parts, ['sheet.main', 'workbook.xml']].map(
      ([type, path]) => `<Override PartName="/xl/${path}" ContentType="${TYPE}.${type}+xml"/>`,
    );
    const sheets = this.names.map(
      (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
    );
    this.part('xl/styles.xml', STYLES);
    this.part(
      'xl/workbook.xml',
      `<workbook ${MAIN} xmlns:r="${RELATION}"><sheets>${sheets.join('')}</sheets></workbook>`,
    );
    this.part('xl/_rels/workbook.xml.rels', relations(parts));
    this.part('_rels/.rels', relations([['officeDocument', 'xl/workbook.xml']]));
    this.part(
      '[Content_Types].xml',
      `<Types xmlns="${SCHEMAS}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>${types.join('')}</Types>`,
    );
    this.zip.end();
    return this.output.splice(0);
  }

  private endSheet(): void {
    this.sheet?.push(strToU8('</sheetData></worksheet>'), true);
  }

  private part(path: string, xml: string, whole = true): ZipDeflate {
    const file = new ZipDeflate(path, { level: 1 });
    this.zip.add(file);
    file.push(strToU8(PROLOGUE + xml), whole);
    return file;
  }
}
