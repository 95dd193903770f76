import { type Day, toIso } from '../../domain/day';
import { type DateOrder, readDate } from '../typed/dateSpelling';
import { Question, quoted } from './table';

const ORDER_NAMES: Record<DateOrder, string> = {
  dmy: 'Day, month, year',
  mdy: 'Month, day, year',
  ymd: 'Year, month, day',
};
const ORDERS = Object.keys(ORDER_NAMES) as DateOrder[];
const TIME =
  /(\d{1,2})[:h](\d\d)(?::(\d\d)(?:[.,]\d+)?)?(?: ?([ap])\.? ?m\b\.?)?(?:Z| ?(?:UTC|GMT|[A-Z]{1,3}[SDE]T)\b)?(?: ?[+-]\d\d:?\d\d$)?/i;

export interface Moment {
  readonly date: string;
  /** From midnight, as printed: a zone is passed over. Null without a time, NaN for one that no clock shows. */
  readonly seconds: number | null;
}

export function splitMoment(text: string): Moment {
  const time = TIME.exec(text);
  if (!time) return { date: text, seconds: null };
  const [hour, minute, second] = [+time[1]!, +time[2]!, +(time[3] ?? 0)];
  const half = time[4];
  const seconds = (half ? (hour % 12) + (half === 'p' || half === 'P' ? 12 : 0) : hour) * 3600 + minute * 60 + second;
  const exists = minute < 60 && second < 60 && seconds <= 86_400 && !(half && hour > 12);
  return { date: text.slice(0, time.index) + text.slice(time.index + time[0].length), seconds: exists ? seconds : NaN };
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
      const day = readDate(splitMoment(text).date, order, today);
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
