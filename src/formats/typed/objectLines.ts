import Papa from 'papaparse';
import { uniqueKey } from '../../domain/accession';
import { type Hundredths, levelToLux, type LightUnit } from '../../domain/quantities';
import { Refusal } from '../../domain/records/changes';
import type { Show } from '../wording/show';
import { typedNumber } from './typed';

export interface ObjectLine {
  readonly accessionNo: string;
  readonly title: string;
  readonly lux: Hundredths | null;
}

const LEVEL = /^(-?[\d\s.,]*?)\s*(lux|fc)?$/i;
/** From 500 to 2099: brighter than objects are lit, and just as they are dated. */
const YEAR = /^([5-9]|1\d|20)\d\d$/;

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
    const last = rest.length > 1 ? rest[rest.length - 1]!.trim() : null;
    const [, figure, unit] = (last !== null && LEVEL.exec(last)) || [];
    const level = figure === undefined ? null : typedNumber(figure, options);
    if (figure && level?.error) refuse(level.error);
    if (!unit && YEAR.test(figure ?? ''))
      refuse(
        `${figure} could be a year or a light level. Write “${figure} ${options.lightUnit}”, or end the line with a ${delimiter === ',' ? 'comma' : 'separator'} if it belongs to the title.`,
      );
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
      lux:
        level && level.error === undefined
          ? levelToLux(level.value, (unit?.toLowerCase() as LightUnit | undefined) ?? options.lightUnit)
          : null,
    };
  });
}
