import Papa from 'papaparse';
import { uniqueKey } from '../../domain/accession';
import { Refusal } from '../../domain/records/changes';
import { type Hundredths, levelToLux } from '../../domain/quantities';
import type { Show } from '../wording/show';
import { typedNumber } from './typed';

export interface ObjectLine {
  readonly accessionNo: string;
  readonly title: string;
  readonly lux: Hundredths | null;
}

/**
 * New objects typed a line each: number, title, and lux if known. Tabs or semicolons divide a line where it has them, and
 * otherwise commas. A title may hold commas, so the level is whatever figure stands last.
 */
export function readObjectLines(text: string, { options }: Show): ObjectLine[] {
  const seen = new Set<string>();
  return text.split(/\r\n?|\n/).flatMap((line, index) => {
    if (!line.trim()) return [];
    const refuse = (cause: string): never => {
      throw new Refusal(`Line ${index + 1}: ${cause}`);
    };
    const delimiter = line.includes('\t') ? '\t' : /^[^,]*;/.test(line) ? ';' : ',';
    const [accessionNo = '', ...rest] = Papa.parse<string[]>(line, { delimiter, newline: '\n' }).data[0]!;
    if (delimiter === ',' && /,\s*\d+,\d+\s*(lux|fc)?\s*$/.test(line) && rest.length > 2)
      refuse('the last figure is unclear. Use a decimal point, or a space after each comma.');
    const last =
      rest.length > 1 ? rest[rest.length - 1]!.replace(new RegExp(`${options.lightUnit}\\s*$`, 'i'), '').trim() : null;
    const level = last !== null && /^[\d\s.,-]*$/.test(last) ? typedNumber(last, options) : null;
    if (last && level?.error) refuse(level.error);
    const title = (level ? rest.slice(0, -1) : rest)
      .join(delimiter)
      .trim()
      .replace(/^"(.*)"$/, '$1');
    if (!accessionNo.trim() || !title) refuse('give a number and a title, such as 1998.10, Sampler, 50');
    if (seen.has(uniqueKey(accessionNo))) refuse(`${accessionNo.trim()} stands twice`);
    seen.add(uniqueKey(accessionNo));
    return {
      accessionNo: accessionNo.trim(),
      title,
      lux: level && level.error === undefined ? levelToLux(level.value, options.lightUnit) : null,
    };
  });
}
