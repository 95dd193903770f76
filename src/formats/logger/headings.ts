import { searchKey } from '../../domain/accession';
import { LUX_PER_FOOT_CANDLE } from '../../domain/quantities';

// What the words of a logger's heading say about its column.

export const LUX_PER_UNIT = { lux: 1, klx: 1000, fc: LUX_PER_FOOT_CANDLE };
export type LoggerUnit = keyof typeof LUX_PER_UNIT;
export const LIGHT_UNIT_NAMES: Record<LoggerUnit, string> = { lux: 'lux', klx: 'kilolux', fc: 'foot-candles' };

const LUMENS_PER = '(lum|lm|lumens?) ?(per )?(sq ?|square )?';
const UNITS = Object.entries({
  fc: `f ?c|fcd|ft ?cd?|(foot|ft) ?candles?|${LUMENS_PER}(ft|foot|feet)( ?2)?`,
  klx: 'klx|kilo (lux|lx)',
  lux: `lux|lx|лк|люкс|${LUMENS_PER}(m ?2|sqm|met(er|re)s?)`,
}).map(([unit, words]) => ({
  unit: unit as LoggerUnit,
  within: new RegExp(`(^| )(${words})( |$)`),
  whole: new RegExp(`^(${words})$`),
}));
const LIGHT = /\b(light|illumin|intensi|visible|licht|beleuchtung|lumiere|eclairement|luz)/;
const RUNNING_TOTAL =
  /\b(([km]?(lx|lux)|fc|candles?\b) ?(h|hrs?|hours?|s|sec|seconds?|days?|stunden|heures?)\b|cumul|accumul|kumul)/;
const OTHER_QUANTITY = /\b(uv|ultraviolet|temp\b|temperat|humid|rh\b)|°/;
const DOUBTFUL = /\b(total|dose|integr|alarm|limit|threshold)/;
const SCALED =
  /(^|[^a-z])(m|milli|mega)(lux|lx)|(^|[^a-z])[x×*] ?10|\b10+ ?[x×]|10 ?[\^³]|\b1,?000 ?l(u?x)|l(u?x) ?[x/] ?10/i;
const TIME =
  /\b(date|time|stamp|clock|hour|epoch|unix|ts\b|utc\b|datum|dato|zeit|uhrzeit|heure|horodat|fecha|hora|ora\b|tijd|tid\b|klokke|aika|kello)/;
const SENSOR = /\b(transmitter|sensor|logger|channel|device|probe|location|serial|case|room|node|entity|id)\b/;
const STATE = /\b(batt|volt|signal|status|event|alarm|flag|quality|note|comment|remark|weekday|day\b)/;

/** HOBOware adds serial numbers and the user's own labels in brackets, which say nothing of what was measured. */
export function plainHeading(heading: string): string {
  return heading.slice(0, 300).replace(/[ (._]+(LGR|SEN)[ ._]S[/._]N.*/, '');
}

function wordsOf(heading: string): string {
  return searchKey(
    plainHeading(heading)
      .replace(/(^|[^a-z])k(ilo)?(lux|lx)/gi, '$1klx')
      .replace(/(^|[^A-Za-z])k[ ._-](lux|lx|Lux|Lx|LUX)|([([])K[ ._-](lux|lx|Lux|Lx|LUX)/g, '$1$3klx')
      .replace(/([a-z])K(lux|lx|Lux|Lx)/g, '$1 klx')
      .replace(/([a-z])([A-Z][a-z])/g, '$1 $2'),
  )
    .replace(/[^a-zа-я0-9°]+/g, ' ')
    .replace(/\b(lux|k?lx|fc)(?=\d)/, '$1 ')
    .trim();
}

export function unitOf(heading: string): LoggerUnit | undefined {
  const words = wordsOf(heading);
  return UNITS.find(({ within }) => within.test(words))?.unit;
}

/** For text that is a unit and nothing more. */
export function unitNamed(text: string): LoggerUnit | undefined {
  const words = /^[\p{L}²2 ./_-]+$/u.test(text) && !/[^ -ӿ]/.test(text) ? wordsOf(text) : '';
  return UNITS.find(({ whole }) => whole.test(words))?.unit;
}

/** Such as “lux × 10” or “mlx”. */
export function isScaled(heading: string): boolean {
  return SCALED.test(plainHeading(heading));
}

/** Not even when a user points at it. */
export function isNeverLight(heading: string): boolean {
  const words = wordsOf(heading);
  return RUNNING_TOTAL.test(words) || (OTHER_QUANTITY.test(words) && !unitOf(heading));
}

export function namesLight(heading: string): boolean {
  const words = wordsOf(heading);
  if ([RUNNING_TOTAL, OTHER_QUANTITY, DOUBTFUL].some(pattern => pattern.test(words))) return false;
  return unitOf(heading) !== undefined || (LIGHT.test(words) && !words.includes('exposure'));
}

export function namesTime(heading: string): boolean {
  return TIME.test(wordsOf(heading));
}

export function namesUnit(heading: string): boolean {
  return /^(units?|einheit|unite|unidad|eenheid|uom|unit of measure(ment)?)$/.test(wordsOf(heading));
}

/** Something that changes while one sensor runs. */
export function namesState(heading: string): boolean {
  return STATE.test(wordsOf(heading));
}

export function namesSensor(heading: string): boolean {
  return SENSOR.test(wordsOf(heading)) && !namesState(heading) && !unitOf(heading) && !isNeverLight(heading);
}

export function namesIdentifier(heading: string): boolean {
  return /\b(id|serial|no|nr|number)$/.test(wordsOf(heading));
}
