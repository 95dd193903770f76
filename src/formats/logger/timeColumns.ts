import type { Day } from '../../domain/day';
import { SECONDS_IN_DAY } from '../../domain/dose/readings';
import { looksLikeDate, serialDate } from '../table/dates';
import { isUnixTime, type Moment, namesHalfOfDay, numberedMoment, readClock, splitMoment } from '../table/moments';
import { looksLikeNumber } from '../table/numbers';
import { type Cell, textOf } from '../table/table';
import type { Header } from './headers';
import { namesTime, unitOf } from './headings';

/** Where a row's time stands. */
export interface TimeColumns {
  readonly date: number;
  /** Where the time of day has a column of its own, and where AM or PM has. */
  readonly clock: number | null;
  readonly half: number | null;
  readonly form: 'printed' | 'serial' | 'unix';
}

type Kind = 'moment' | 'date' | 'clock' | 'serial' | 'unix';
const DAY_FRACTION = /^0([.,]\d+)?$/;

/** A workbook's number as it is, however the sheet rounds it. */
export function exactText(cell: Cell | undefined): string {
  return typeof cell === 'object' && cell.number !== null ? String(cell.number) : textOf(cell);
}

/** A number is a time only under a heading that says so or, with `anyNumber`, where nothing else could be. */
export function timeKind(text: string, heading: string, today: Day, anyNumber: boolean): Kind | null {
  if (!text || text.length > 80) return null;
  if (looksLikeNumber(text)) {
    const numbered = numberedMoment(text);
    if (!numbered && !/^(\d{8,14}|\d\d?\.\d\d|0([.,]\d+)?)$/.test(text)) return null;
    const named = namesTime(heading);
    if (!(named || anyNumber) || unitOf(heading)) return null;
    if (numbered) return serialDate(numbered.date, today) === null ? null : isUnixTime(text) ? 'unix' : 'serial';
    if (!/^\d{8}/.test(text)) return named ? 'clock' : null;
  }
  const { date, seconds } = splitMoment(text);
  if (seconds === null) return looksLikeDate(date, today) ? 'date' : readClock(text) === null ? null : 'clock';
  if (!date) return 'clock';
  // A date with a stray word is still a time column, so that its rows can say what is wrong.
  if (!looksLikeDate(date, today) && !/^\d+[./-]\w+[./-]\d/.test(date)) return null;
  return seconds ? 'moment' : 'date';
}

export function momentIn(cells: readonly Cell[], { date, clock, half }: TimeColumns): Moment {
  const suffix = half === null ? '' : ` ${textOf(cells[half])}`;
  const text = exactText(cells[date]);
  const numbered = text.includes(':') ? null : numberedMoment(text);
  if (clock === null) return numbered ?? splitMoment(text + suffix);
  const time = textOf(cells[clock]);
  const fraction = numbered && DAY_FRACTION.test(time) ? Number(exactText(cells[clock]).replace(',', '.')) : null;
  return {
    date: (numbered ?? splitMoment(text)).date,
    seconds: fraction === null ? (readClock(time + suffix) ?? NaN) : Math.round(fraction * SECONDS_IN_DAY),
  };
}

export function placesOf(time: TimeColumns | null): number[] {
  return time ? [time.date, time.clock, time.half].filter(place => place !== null) : [];
}

interface Source extends TimeColumns {
  readonly at: number;
  /** A printed time is better than a number, and that than a date alone. */
  readonly rank: number;
  readonly varies: boolean;
}

/** Every column, or pair of a date and a time of day, that could date the header's rows. From left to right. */
export function timeSources(header: Header, lights: readonly number[], today: Day, pointed?: number): Source[] {
  const samples = header.headings.map((_, place) => header.sample.map(row => exactText(row[place])).filter(Boolean));
  const kinds: (Kind | null)[] = [];
  samples.forEach((texts, place) => {
    const heading = header.headings[place]!;
    const found = texts.map(text => timeKind(text, heading, today, place === 0 || place === pointed));
    // 10.10.10 could be a date, but not if every cell beside a date reads as a time.
    const dotted =
      kinds[place - 1] === 'date' &&
      texts.length > 0 &&
      texts.every(text => /^\d\d?\.\d\d\.\d\d$/.test(text) && readClock(text)! >= 0);
    const known = found.filter(kind => kind !== null);
    kinds.push(dotted ? 'clock' : known.includes('moment') ? 'moment' : (known[0] ?? null));
  });
  const places = (wanted: (kind: Kind | null, place: number) => boolean): number[] =>
    kinds.flatMap((kind, place) => (wanted(kind, place) ? place : []));
  const source = (date: number, clock: number | null): Source => {
    const at = clock ?? date;
    const kind = kinds[date];
    const half = [at + 1, at - 1].find(place => samples[place]?.length && samples[place].every(namesHalfOfDay));
    const form = kind === 'serial' || kind === 'unix' ? kind : 'printed';
    return {
      date,
      clock,
      half: half ?? null,
      form,
      at,
      rank: form !== 'printed' ? 1 : kind === 'date' && clock === null ? 2 : 0,
      varies: samples[at]!.length < 2 || new Set([...samples[at]!, ...samples[date]!]).size > (clock === null ? 1 : 2),
    };
  };

  const dates = places(
    (kind, place) => kind === 'date' || (kind === 'serial' && !samples[place]!.some(text => /\D/.test(text))),
  );
  const pairs: Source[] = [];
  for (const clock of dates.length ? places(kind => kind === 'clock') : []) {
    const date = dates.reduce((a, b) => (Math.abs(b - clock) < Math.abs(a - clock) ? b : a));
    // A second time of day for the same readings, such as the time elapsed, is not theirs.
    const isSecond = pairs.some(pair => pair.date === date && !lights.some(light => light > pair.at && light < clock));
    if (!isSecond || clock === pointed) pairs.push(source(date, clock));
  }
  const single = places(
    (kind, place) => (kind ? kind !== 'clock' : place === pointed) && !pairs.some(({ date }) => date === place),
  );
  return [...pairs, ...single.map(place => source(place, null))].sort((a, b) => a.at - b.at);
}

/** The nearest time on the light column's left, or on its right in a table that puts every time after its light. */
export function timeFor(light: number, sources: readonly Source[], lights: readonly number[]): TimeColumns | null {
  const varying = sources.filter(({ varies }) => varies);
  const usable = (varying.length ? varying : sources).filter(source => !placesOf(source).includes(light));
  if (!usable.length) return null;
  const follows =
    Math.min(light, ...lights) < usable[0]!.at && Math.max(light, ...lights) < usable[usable.length - 1]!.at;
  const left = usable.filter(({ at }) => at < light).reverse();
  const side = follows || !left.length ? usable.filter(({ at }) => at > light) : left;
  const nearest = side[0]!.at;
  // Beyond another light column, a time is another logger's.
  return side
    .filter(({ at }) => !lights.some(other => (other - at) * (other - nearest) < 0))
    .reduce((best, source) => (source.rank < best.rank ? source : best));
}
