import { calendarDate, type DateRange, type Day, rangeText, toIso } from '../../domain/day';
import {
  type Dose,
  fromHundredths,
  type Hundredths,
  levelWithin,
  type LightUnit,
  luxToLevel,
  toLuxHours,
} from '../../domain/quantities';
import { runsOfDays } from '../../domain/records/datedLight';
import { isOnDisplay, opensOn, type Week, WEEKDAY_NAMES, WEEKDAYS } from '../../domain/records/light';
import type { DateFormat } from '../../domain/records/records';
import type { MonthDay } from '../../domain/records/seasons';
import { seasonsText } from './seasons';

export interface NumberMarks {
  readonly decimalMark: string;
  readonly groupMark: string;
}

export interface ShowOptions extends NumberMarks {
  readonly dateFormat: DateFormat;
  readonly lightUnit: LightUnit;
}

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** For the command line, and for messages about files. */
export const PLAIN_OPTIONS: ShowOptions = {
  dateFormat: 'YYYY-MM-DD',
  lightUnit: 'lux',
  decimalMark: '.',
  groupMark: ',',
};

export function shortWeekday(weekday: number): string {
  return WEEKDAY_NAMES[weekday]!.slice(0, 3);
}

/** Figures and dates as people read them, in the user's formats. Nothing is rounded so far that a verdict changes. */
export class Show {
  readonly options: ShowOptions;

  constructor(options: ShowOptions) {
    this.options = options;
  }

  readonly date = (day: Day): string => {
    if (this.options.dateFormat === 'YYYY-MM-DD') return toIso(day);
    const { year, month, dayOfMonth } = calendarDate(day);
    const parts: Record<string, string> = {
      YYYY: String(year),
      MMM: MONTHS[month - 1]!,
      MM: String(month).padStart(2, '0'),
      DD: String(dayOfMonth).padStart(2, '0'),
      D: String(dayOfMonth),
    };
    return this.options.dateFormat.replace(/Y+|M+|D+/g, token => parts[token]!);
  };

  /** With the month's name, whatever the user's format, so that it can be read only one way. */
  readonly spelledDate = (day: Day): string => new Show({ ...this.options, dateFormat: 'D MMM YYYY' }).date(day);

  readonly range = (range: DateRange): string => rangeText(range, this.date);

  /** "1 Nov" or "Nov 1" */
  readonly monthDay = (monthDay: MonthDay): string => {
    const month = MONTHS[Math.floor(monthDay / 100) - 1];
    return this.options.dateFormat.startsWith('M') ? `${month} ${monthDay % 100}` : `${monthDay % 100} ${month}`;
  };

  /** Days that follow each other are one range. */
  readonly days = (days: readonly Day[]): string => runsOfDays(days).map(this.range).join(', ');

  /** "12,450.5" */
  readonly number = (value: number, mostDecimals = 2): string => {
    const scale = 10 ** mostDecimals;
    const scaled = Math.round(Math.abs(value) * scale);
    const whole = String(Math.floor(scaled / scale));
    let text = whole.slice(0, whole.length % 3 || 3);
    for (let at = whole.length % 3 || 3; at < whole.length; at += 3)
      text += this.options.groupMark + whole.slice(at, at + 3);
    const fraction = scaled % scale;
    if (fraction)
      text +=
        this.options.decimalMark +
        String(scale + fraction)
          .slice(1)
          .replace(/0+$/, '');
    return value < 0 ? `−${text}` : text;
  };

  /** A dose without its unit. Under one lux-hour it is exact, so nothing is ever "over by 0". */
  readonly dose = (dose: Dose): string => this.number(toLuxHours(dose), Math.abs(toLuxHours(dose)) < 1 ? 4 : 2);

  readonly luxHours = (dose: Dose): string => `${this.dose(dose)} ${toLuxHours(dose) === 1 ? 'lux-hour' : 'lux-hours'}`;

  /** "29,400 lux-hours left" or "over by 5,000 lux-hours" */
  readonly remaining = (dose: Dose): string =>
    dose < 0 ? `over by ${this.luxHours(-dose)}` : `${this.luxHours(dose)} left`;

  /** A light level with the user's unit: "50 lux" or "4.65 fc". */
  readonly level = (lux: Hundredths): string =>
    `${this.number(luxToLevel(lux, this.options.lightUnit))} ${this.options.lightUnit}`;

  /** A highest level, rounded down so that typing it stays within it. */
  readonly limit = (lux: Hundredths): string =>
    `${this.number(levelWithin(lux, this.options.lightUnit))} ${this.options.lightUnit}`;

  readonly hours = (hours: Hundredths): string => this.count(fromHundredths(hours), 'hour');

  /** Rounded down, so 100% is shown only once it is reached. */
  readonly percent = (part: number, whole: number): string => {
    const percent = whole > 0 ? Number((BigInt(part) * BigInt(100)) / BigInt(whole)) : 100;
    return percent === 0 && part > 0 ? '<1%' : `${this.number(percent)}%`;
  };

  /** "1 day", "1,200 objects" */
  readonly count = (count: number, one: string, many = `${one}s`): string =>
    `${this.number(count)} ${count === 1 ? one : many}`;

  /** "Tue–Sun", "Mon, Wed", "Every day" or "Off display" */
  readonly weekdays = (week: Pick<Week, 'openWeekdays'>): string => {
    const runs: number[][] = [];
    for (const weekday of WEEKDAYS.filter(each => opensOn(week, each))) {
      const run = runs[runs.length - 1];
      if (run?.includes(weekday - 1)) run.push(weekday);
      else runs.push([weekday]);
    }
    if (!runs[0]) return 'Off display';
    if (runs[0].length === 7) return 'Every day';
    return runs
      .map(run => run.map(shortWeekday))
      .map(names => (names.length > 2 ? `${names[0]}–${names[names.length - 1]}` : names.join(', ')))
      .join(', ');
  };

  /** "Tue–Sun, 7 hours (Fri 11); 1 Nov – 31 Mar: dark" */
  readonly week = (week: Week): string => {
    const seasons = seasonsText(week.seasons, this);
    if (!seasons) return this.usualWeek(week);
    return isOnDisplay(week) && !week.openWeekdays
      ? `${seasons}; otherwise closed`
      : `${this.usualWeek(week)}; ${seasons}`;
  };

  private usualWeek(week: Week): string {
    if (!week.openWeekdays) return this.weekdays(week);
    const own = WEEKDAYS.flatMap(weekday => {
      const hours = week.hoursByWeekday[weekday] ?? null;
      return hours !== null && opensOn(week, weekday)
        ? `${shortWeekday(weekday)} ${this.number(fromHundredths(hours))}`
        : [];
    });
    return `${this.weekdays(week)}, ${this.hours(week.displayHours)}${own.length ? ` (${own.join(', ')})` : ''}`;
  }
}
