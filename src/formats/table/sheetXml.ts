import { Refusal } from '../../domain/records/changes';
import type { Work } from '../../domain/work';
import { damaged, type Part } from './archive';
import { isoCell, type NumberFormat, plain } from './numberFormats';
import { ERROR_CELL, RowBuilder } from './sheet';
import type { Cell, OnRow } from './table';
import { attribute, readXml, unescaped } from './xml';

const LONGEST_TEXT = 1_000_000;
const MAX_STRINGS = 10_000_000;
const [referenceOf, typeOf, styleOf] = [attribute('r'), attribute('t'), attribute('s')];

/** What a sheet's cells refer to by number. */
export interface Lookups {
  readonly strings: readonly string[];
  readonly formats: readonly NumberFormat[];
}

function joined(text: string, more: string): string {
  if (text.length + more.length > LONGEST_TEXT)
    throw new Refusal('One cell holds more than a million characters, which is the limit. Shorten it.');
  return text + more;
}

/** What XML cannot hold is written as `_x000D_`. */
function cellText(escaped: string): string {
  const text = unescaped(escaped.includes('\r') ? escaped.replace(/\r\n?/g, '\n') : escaped);
  return text.includes('_x')
    ? text.replace(/_x([\da-fA-F]{4})_/g, (_, code: string) => String.fromCharCode(parseInt(code, 16)))
    : text;
}

/** Joins the runs of a string, without the guides to pronunciation that Japanese text carries. */
class RichText {
  private escaped = '';
  private inText = false;
  private inGuide = false;

  mark(name: string, isOpen: boolean): void {
    if (name === 't') this.inText = isOpen;
    else if (name === 'rPh') this.inGuide = isOpen;
  }

  add(text: string): void {
    if (this.inText && !this.inGuide) this.escaped = joined(this.escaped, text);
  }

  take(): string {
    const { escaped } = this;
    this.escaped = '';
    return escaped && cellText(escaped);
  }
}

export function* sharedStrings(part: Part): Work<string[]> {
  const strings: string[] = [];
  const rich = new RichText();
  yield* readXml(part, {
    open: name => rich.mark(name, true),
    text: text => rich.add(text),
    close(name) {
      if (name !== 'si') rich.mark(name, false);
      else if (strings.push(rich.take()) > MAX_STRINGS)
        throw new Refusal('This workbook holds more than ten million texts. Split it into smaller files.');
    },
  });
  return strings;
}

/** `C7` gives 2, and a reference without letters −1. */
function placeOf(reference: string): number {
  let place = 0;
  for (let at = 0; reference.charCodeAt(at) > 64; at++) place = place * 26 + (reference.charCodeAt(at) & 31);
  return place - 1;
}

export function* sheetRows(part: Part, { strings, formats }: Lookups, onRow: OnRow): Work<void> {
  const builder = new RowBuilder(onRow);
  const rich = new RichText();
  let [row, place, inData] = [0, -1, false];
  let [tag, cellAttributes] = ['', ''];
  let value: string | null = null;
  let formula: string | null = null;

  function cell(): Cell {
    const inline = rich.take();
    if (inline || (!value && formula === null)) return inline;
    const type = typeOf(cellAttributes);
    // A formula that was never worked out must not pass for a blank.
    if (!value) return type === 'str' && value === '' ? '' : `=${cellText(formula!)}`;
    if (type === 's') {
      const text = strings[Number(value)];
      if (text === undefined) throw damaged();
      return text;
    }
    if (type === 'e') return ERROR_CELL;
    if (type === 'b') return /1|true/i.test(value) ? 'TRUE' : 'FALSE';
    if (type === 'd') return isoCell(value.trim());
    const number = type === 'str' || type === 'inlineStr' || !value.trim() ? NaN : Number(value);
    if (!Number.isFinite(number)) return cellText(value);
    return (formats[Number(styleOf(cellAttributes) ?? 0)] ?? plain)(number);
  }

  yield* readXml(part, {
    open(name, attributes) {
      tag = name;
      if (!inData) inData = name === 'sheetData';
      else if (name === 'c') {
        const stated = placeOf(referenceOf(attributes) ?? '');
        place = stated < 0 ? place + 1 : stated;
        cellAttributes = attributes;
        value = formula = null;
      } else if (name === 'v') value = '';
      else if (name === 'f') formula = '';
      else if (name === 'row') {
        const next = Number(referenceOf(attributes) ?? row + 1);
        if (!Number.isSafeInteger(next) || next <= row) throw damaged();
        row = next;
        place = -1;
      } else rich.mark(name, true);
    },
    text(text) {
      if (!inData) return;
      if (tag === 'v') value = joined(value!, text);
      else if (tag === 'f') formula = joined(formula!, text);
      else rich.add(text);
    },
    close(name) {
      tag = '';
      if (!inData) return;
      if (name === 'c') builder.add(place, cell());
      else if (name === 'row') builder.end(row);
      else if (name === 'sheetData') inData = false;
      else rich.mark(name, false);
    },
  });
}
