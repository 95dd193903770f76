import { contains, type DateRange, type Day, dayCount } from '../day';
import type { Dose } from '../quantities';
import { inSeason, type Light } from '../records/light';
import type { EntryFields, LoggerImport } from '../records/records';
import { seasonPlace, type SeasonRun, seasonRuns } from '../records/seasons';
import type { DayDose } from '../records/values';
import { type DayEstimate, type DosePart, estimateDay, extraDose, isSuspectlyLow, measuredDay } from './dayDose';
import { type LoggerDay, loggerDays } from './loggerDays';
import { chainedTotal, type RunningTotal, weeklyTotal } from './runningTotal';

export interface EntryTotals extends Readonly<Record<DosePart, Dose>> {
  readonly openDays: number;
  readonly closedDays: number;
  /** The sum of the parts. */
  readonly estimate: Dose;
  /** What counts: the estimate, unless there are measurements. */
  readonly total: Dose;
  readonly basis: 'estimate' | 'logger' | 'measuredTotal';
  /** Days that count a logger's figure. */
  readonly measuredDays: number;
}

export function addedTotals(a: EntryTotals, b: EntryTotals): EntryTotals {
  const sums = Object.entries(a).map(([name, value]) => [name, value + b[name as 'total']]);
  return { ...Object.fromEntries(sums), basis: a.basis === 'estimate' ? b.basis : a.basis };
}

const NONE: readonly never[] = [];

function weekFrom(light: Light, start: Day): DayEstimate[] {
  const week: DayEstimate[] = [];
  for (let offset = 0; offset < 7; offset++) week.push(estimateDay(light, start + offset, false, 0));
  return week;
}

/** What one entry or proposed display adds, over the days that it owns. Cost follows its exceptional days and season edges. */
export class EntryDoses<T extends EntryFields = EntryFields> {
  readonly entry: T;
  /** All its days, less those of an earlier-created entry that it overlaps. In date order. */
  readonly owned: readonly DateRange[];
  /** What its loggers recorded on the days that it owns. */
  readonly loggerDays: readonly LoggerDay[];
  /** The days that count a logger's figure, with that figure. A typed total replaces them. */
  readonly measuredDays: readonly DayDose[];
  readonly doseThrough: RunningTotal;
  private readonly week: DayEstimate[];
  /** Each season's light, and its estimates for the entry's first seven days. */
  private readonly seasons: readonly { light: Light; week: DayEstimate[] }[];
  private readonly seasonRuns: readonly SeasonRun[];
  private exceptions: Map<Day, DayEstimate> | null = null;

  constructor(entry: T, loggerImports: readonly LoggerImport[], owned: readonly DateRange[] = [entry]) {
    this.entry = entry;
    this.owned = owned;
    this.week = weekFrom(entry, entry.start);
    const { seasons } = entry;
    this.seasons = seasons.length
      ? seasons.map(season => inSeason(entry, season)).map(light => ({ light, week: weekFrom(light, entry.start) }))
      : NONE;
    this.seasonRuns = seasons.length ? owned.flatMap(range => seasonRuns(seasons, range)) : NONE;
    if (entry.holidays.length || entry.extraLight.length) this.exceptions = this.exceptionalDays();
    this.loggerDays = entry.loggerImportIds.length ? this.linkedLoggerDays(loggerImports) : NONE;
    const measured = entry.measuredTotal === null && (this.loggerDays.length || entry.importedLoggerDays.length);
    this.measuredDays = measured ? this.countedLoggerDays() : NONE;
    this.doseThrough =
      entry.measuredTotal === null ? this.sum(day => day.total, this.measuredDays) : this.spread(entry.measuredTotal);
  }

  get total(): Dose {
    return this.doseThrough(this.entry.end);
  }

  owns(day: Day): boolean {
    return this.owned.some(range => contains(range, day));
  }

  /** For a day within the entry's dates. */
  estimateOn(day: Day): DayEstimate {
    return this.exceptions?.get(day) ?? (this.seasonOn(day)?.week ?? this.week)[(day - this.entry.start) % 7]!;
  }

  doseOn(day: Day): Dose {
    return this.doseThrough(day) - this.doseThrough(day - 1);
  }

  countOpenDays(): RunningTotal {
    return this.sum(day => (day.open ? 1 : 0));
  }

  /** Logger days that keep their estimate until a user confirms them. */
  unconfirmedLowDays(): LoggerDay[] {
    const confirmed = new Set(this.entry.confirmedLowDays);
    return this.loggerDays.filter(day => !confirmed.has(day.day) && isSuspectlyLow(this.estimateOn(day.day), day));
  }

  totals(): EntryTotals {
    const { end, measuredTotal } = this.entry;
    const part = (name: DosePart | 'total'): Dose => this.sum(day => day[name])(end);
    const openDays = this.countOpenDays()(end);
    return {
      openDays,
      closedDays: this.owned.reduce((days, range) => days + dayCount(range), 0) - openDays,
      display: part('display'),
      service: part('service'),
      background: part('background'),
      daylight: part('daylight'),
      extra: part('extra'),
      estimate: part('total'),
      total: this.total,
      basis: measuredTotal !== null ? 'measuredTotal' : this.measuredDays.length ? 'logger' : 'estimate',
      measuredDays: this.measuredDays.length,
    };
  }

  private seasonOn(day: Day): { light: Light; week: DayEstimate[] } | undefined {
    return this.seasons.length ? this.seasons[seasonPlace(this.entry.seasons, day)] : undefined;
  }

  private exceptionalDays(): Map<Day, DayEstimate> {
    const { entry } = this;
    const holidays = new Set(entry.holidays);
    const extras = new Map<Day, Dose>();
    for (const extra of entry.extraLight) extras.set(extra.day, (extras.get(extra.day) ?? 0) + extraDose(extra));
    const days = [...holidays, ...extras.keys()].filter(day => contains(entry, day));
    return new Map(
      days.map(day => [
        day,
        estimateDay(this.seasonOn(day)?.light ?? entry, day, holidays.has(day), extras.get(day) ?? 0),
      ]),
    );
  }

  private linkedLoggerDays(loggerImports: readonly LoggerImport[]): LoggerDay[] {
    const linked = this.entry.loggerImportIds.map(id => {
      const found = loggerImports.find(candidate => candidate.id === id);
      // Falling back on the estimate could count too little.
      if (!found) throw new Error(`Logger import ${id} is missing from the ledger`);
      return found;
    });
    return loggerDays(linked).filter(({ day }) => this.owns(day));
  }

  private countedLoggerDays(): DayDose[] {
    const confirmed = new Set(this.entry.confirmedLowDays);
    const counted = new Map<Day, Dose>();
    for (const { day, dose } of this.entry.importedLoggerDays) {
      if (this.owns(day)) counted.set(day, Math.max(dose, this.estimateOn(day).extra));
    }
    for (const measured of this.loggerDays) {
      const dose = measuredDay(
        this.estimateOn(measured.day),
        measured,
        confirmed.has(measured.day),
        counted.get(measured.day),
      );
      if (dose === null) counted.delete(measured.day);
      else counted.set(measured.day, dose);
    }
    return [...counted].map(([day, dose]) => ({ day, dose })).sort((a, b) => a.day - b.day);
  }

  private sum(valueOf: (day: DayEstimate) => number, replaced: readonly DayDose[] = NONE): RunningTotal {
    let exceptions: readonly (readonly [Day, number])[] = NONE;
    if (this.exceptions || replaced.length) {
      const values = new Map<Day, number>();
      this.exceptions?.forEach((estimate, day) => values.set(day, valueOf(estimate)));
      for (const { day, dose } of replaced) values.set(day, dose);
      exceptions = [...values];
    }
    const total = weeklyTotal(this.entry, this.week.map(valueOf), exceptions);
    if (this.seasons.length) {
      // Each run takes its days from a total that has its season's week all year round.
      const seasonal = this.seasons.map(({ week }) => weeklyTotal(this.entry, week.map(valueOf), exceptions));
      return chainedTotal(this.seasonRuns, ({ place }, day) => (place < 0 ? total : seasonal[place]!)(day));
    }
    const [first] = this.owned;
    const ownsAll = first?.start === this.entry.start && first.end === this.entry.end;
    return ownsAll ? total : chainedTotal(this.owned, (_, day) => total(day));
  }

  /** In proportion to the estimate, or evenly if that is zero. Rounding the running total down keeps the sum exact. */
  private spread(measuredTotal: Dose): RunningTotal {
    const estimate = this.sum(day => day.total);
    const weight = estimate(this.entry.end) > 0 ? estimate : this.sum(() => 1);
    const whole = BigInt(weight(this.entry.end));
    return day => (whole ? Number((BigInt(measuredTotal) * BigInt(weight(day))) / whole) : 0);
  }
}
