import { type Day, toIso } from '../../domain/day';
import { type DateOrder, readDate } from '../typed/dateSpelling';
import { SERIAL_OF_1970, splitMoment } from './moments';
import { Question, quoted } from './table';

export const ORDER_NAMES: Record<DateOrder, string> = {
  dmy: 'Day, month, year',
  mdy: 'Month, day, year',
  ymd: 'Year, month, day',
};
const ORDERS = Object.keys(ORDER_NAMES) as DateOrder[];
const FURTHEST_SERIAL_DAYS = 50 * 365;

/** A date that a spreadsheet shows as its number, such as 46097. Outside 1970 to fifty years from now it is no date. */
export function serialDate(text: string, today: Day): Day | null {
  const day = /^\d{5}([.,]\d+)?$/.test(text) ? Number(text.slice(0, 5)) - SERIAL_OF_1970 : NaN;
  return day >= 0 && day <= today + FURTHEST_SERIAL_DAYS ? day : null;
}

export function looksLikeDate(text: string, today: Day): boolean {
  return ORDERS.some(order => readDate(text, order, today) !== null);
}

/** The day of each spelling in one file. One that is missing cannot be read. */
export type DateReading = ReadonlyMap<string, Day>;

/** One date order holds for a whole file. `isSmooth` may rule out orders that read every date but make no sense. */
export function settleDates(
  spellings: Iterable<string>,
  today: Day,
  answer?: DateOrder,
  isSmooth?: (reading: DateReading) => boolean,
): DateReading {
  const texts = [...spellings];
  const readings = (answer ? [answer] : ORDERS).map(order => {
    const days = new Map<string, Day>();
    for (const text of texts) {
      const { date, seconds } = splitMoment(text);
      const day = Number.isNaN(seconds) ? null : (serialDate(date, today) ?? readDate(date, order, today));
      if (day !== null) days.set(text, day);
    }
    return { order, days };
  });
  const readable = texts.filter(text => readings.some(({ days }) => days.has(text)));
  const disputed = (among: typeof readings): string | undefined =>
    readable.find(text => among.some(({ days }) => days.get(text) !== among[0]!.days.get(text)));
  const complete = readings.filter(({ days }) => days.size === readable.length);
  if (complete.length && disputed(complete) === undefined) return complete[0]!.days;
  const smooth = complete.filter(({ days }) => isSmooth?.(days));
  if (smooth.length && disputed(smooth) === undefined) return smooth[0]!.days;

  const candidates = complete.length ? complete : readings.filter(({ days }) => days.size);
  const example = disputed(candidates)!;
  const options = candidates.map(({ order, days }) => ({
    value: order,
    label: `${ORDER_NAMES[order]}${days.has(example) ? ` (${toIso(days.get(example)!)})` : ''}`,
  }));
  const cause = complete.length
    ? `${quoted(example)} can be read with the day or the month first`
    : `no one order of day and month reads every date, such as ${quoted(example)}`;
  throw new Question('dateOrder', `The date order is unclear: ${cause}.`, options);
}
