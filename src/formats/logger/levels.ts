import { looksLikeNumber, readNumber, settleDecimal } from '../table/numbers';
import { type DecimalMark, Question, quoted } from '../table/table';
import { type LoggerUnit, LUX_PER_UNIT, unitNamed } from './headings';

// A cell in the light column.

const NO_VALUE = /^(nan|#?n\/?a|null|none|nil|unknown|unavailable|no (data|value)|[-–—−]*)$/i;
const WITH_WORDS = /^([^\p{L}]*\d[.,]?(?:e[-+]?\d+)?)\s*((?!e[-+]?\d)\p{L}.*)$/iu;
const LOWEST_LUX = -5;
/** Ten times direct sunlight. Doses stay exact far beyond it. */
const HIGHEST_LUX = 2_000_000;

export function meansNoValue(text: string): boolean {
  return text.length < 12 && NO_VALUE.test(text);
}

/** Its figures, and its own unit if it has one. Any other word makes it no number. */
export function splitLevel(text: string): { figures: string; unit?: LoggerUnit; isNumber: boolean } {
  const [, figures = text, words] = (text.length < 60 && WITH_WORDS.exec(text)) || [];
  const unit = words === undefined ? undefined : unitNamed(words);
  return { figures, unit, isNumber: (words === undefined || unit !== undefined) && looksLikeNumber(figures) };
}

/** Each value in lux, or NaN. A cell's own unit comes before the column's, which is asked for only if it is needed. */
export function levelsOf(
  values: readonly (string | number)[],
  { heading, unit, separator }: { heading: string; unit: LoggerUnit | null; separator: string | null },
  decimal?: DecimalMark,
): number[] {
  const cells = values.map(value => (typeof value === 'number' ? null : splitLevel(value)));
  if (!unit && cells.some(cell => !cell || (cell.isNumber && !cell.unit)))
    throw new Question('unit', `The column ${quoted(heading)} does not give its unit.`, [
      { value: 'lux', label: 'Lux' },
      { value: 'fc', label: 'Foot-candles' },
    ]);
  const mark = settleDecimal(
    cells.flatMap(cell => (cell?.isNumber ? cell.figures : [])),
    separator,
    decimal,
  );
  return cells.map((cell, place) => {
    const level = cell ? cell.isNumber && readNumber(cell.figures, mark, 'lux') : values[place];
    return typeof level === 'number' ? level * LUX_PER_UNIT[cell?.unit ?? unit!] : NaN;
  });
}

export function faultOfLevel(lux: number): string | null {
  if (lux >= LOWEST_LUX && lux <= HIGHEST_LUX) return null;
  return Number.isNaN(lux)
    ? 'is not a light level'
    : `is ${lux < 0 ? 'below −5' : 'above 2,000,000'} lux, which marks a logger fault`;
}
