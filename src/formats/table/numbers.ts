import { type DecimalMark, Question, quoted } from './table';

const UNITS = {
  luxHours: '(?:lux|lx)[ ·*._-]?h(?:(?:ou)?rs?)?',
  lux: 'lux|lx',
  hours: 'hours?|hrs?|h',
  days: 'days?',
  months: 'months?',
  years: 'years?',
};
export type NumberUnit = keyof typeof UNITS;

const ending = (units: string): RegExp => new RegExp(`\\s*(?:${units})\\.?$`, 'i');
const ANY_UNIT = ending(Object.values(UNITS).join('|'));
const ONE_UNIT = new Map(Object.entries(UNITS).map(([unit, spellings]) => [unit, ending(spellings)]));
const FORMS: Record<DecimalMark, RegExp> = {
  point: /^[-+]?(?:(?:\d+|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.\d*)?|\.\d+)(?:e[-+]?\d+)?$/i,
  comma: /^[-+]?(?:(?:\d+|[1-9]\d{0,2}(?:\.\d{3})+)(?:,\d*)?|,\d+)(?:e[-+]?\d+)?$/i,
};

/** Null for anything but a number with this decimal mark. It may have thousands marks and a unit, which must be `unit` where that is given. */
export function readNumber(text: string, mark: DecimalMark, unit?: NumberUnit): number | null {
  if (text.length > 40) return null;
  const digits = text
    .replace(unit ? ONE_UNIT.get(unit)! : ANY_UNIT, '')
    .replace(/^'/, '')
    .replace(/^−/, '-')
    .replace(/(\d)[\s'’](?=\d{3}(?!\d))/g, '$1');
  if (!FORMS[mark].test(digits)) return null;
  const value = Number(mark === 'point' ? digits.replace(/,/g, '') : digits.replace(/\./g, '').replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

export function looksLikeNumber(text: string): boolean {
  return (readNumber(text, 'point') ?? readNumber(text, 'comma')) !== null;
}

/**
 * One decimal mark holds for a whole file. With nothing else to go by, a comma-separated file has decimal points;
 * but with `doubtPoints`, `15.000` alone is not taken for fifteen.
 */
export function settleDecimal(
  spellings: Iterable<string>,
  separator: string | null,
  answer?: DecimalMark,
  doubtPoints = false,
): DecimalMark {
  if (answer) return answer;
  let pointOnly: string | undefined;
  let commaOnly: string | undefined;
  let doubtful: string | undefined;
  for (const text of spellings) {
    const point = readNumber(text, 'point');
    const comma = readNumber(text, 'comma');
    if (point === comma) continue;
    if (comma === null) pointOnly ??= text;
    else if (point === null) commaOnly ??= text;
    else if (separator !== ',' || (doubtPoints && text.includes('.'))) doubtful ??= text;
  }
  const options = [
    { value: 'point', label: 'Decimal point (1,234.5)' },
    { value: 'comma', label: 'Decimal comma (1.234,5)' },
  ];
  if (pointOnly && commaOnly)
    throw new Question(
      'decimal',
      `The decimal mark is unclear: the file has both ${quoted(pointOnly)} and ${quoted(commaOnly)}.`,
      options,
    );
  if (!pointOnly && !commaOnly && doubtful) {
    const readings = `${readNumber(doubtful, 'point')} or ${readNumber(doubtful, 'comma')}`;
    throw new Question('decimal', `The decimal mark is unclear: ${quoted(doubtful)} could be ${readings}.`, options);
  }
  return commaOnly ? 'comma' : 'point';
}
