import { byStart, type DateRange, type Day, dayCount, earliest, LAST_DAY, overlaps, uncovered } from '../day';
import { EntryDoses } from '../dose/entryDoses';
import { firstDayReaching, type RunningTotal, totalOver } from '../dose/runningTotal';
import { runningDose, type Stretch, timelineOf, timesUp, within } from '../dose/timeline';
import { type Dose, MAX_ENTRY_DAYS } from '../quantities';
import type { Ledger } from '../records/ledger';
import { isOnDisplay } from '../records/light';
import type { Entry, EntryFields, Period } from '../records/records';
import type { Id } from '../records/values';
import {
  exposureOf,
  firstDayAbove,
  firstPriorAbove,
  type Tally,
  tallyOf,
  WINDOW_LIMITS,
  type WindowLimit,
} from './exposure';
import { limitedLux, type LimitName, shortRests } from './limits';

/** Why a display does not fit, and the first day on which that shows. */
export type Obstacle = { readonly day: Day } & (
  | { readonly kind: 'overlap'; readonly entry: Entry }
  | { readonly kind: 'noPeriod'; readonly range: DateRange }
  | { readonly kind: 'tooLong' }
  | { readonly kind: 'allowance'; readonly period: Period; readonly overBy: Dose }
  | { readonly kind: 'limit'; readonly limit: LimitName }
);

/** What stops a display from being recorded at all. Limits and allowances never do. */
export function placementObstacle(ledger: Pick<Ledger, 'periods' | 'entries'>, range: DateRange): Obstacle | null {
  const [entry] = ledger.entries.filter(other => overlaps(other, range)).sort(byStart);
  if (entry) return { kind: 'overlap', entry, day: Math.max(entry.start, range.start) };
  const [gap] = uncovered(range, ledger.periods);
  if (gap) return { kind: 'noPeriod', range: gap, day: gap.start };
  const long =
    dayCount(range) > MAX_ENTRY_DAYS && within(ledger.periods, range).find(part => dayCount(part) > MAX_ENTRY_DAYS);
  return long ? { kind: 'tooLong', day: long.start + MAX_ENTRY_DAYS } : null;
}

/** Tests proposed displays against one object's record, which is added up once however many are tried. */
export class FitCheck {
  /** The record without the entries that the proposal replaces. */
  readonly ledger: Ledger;
  readonly displays: readonly DateRange[];
  private readonly stretches: readonly Stretch[];
  private readonly recorded: RunningTotal;
  private readonly tallies: { readonly name: WindowLimit; readonly without: Tally }[] = [];

  constructor(ledger: Ledger, replacedIds: readonly Id[] = []) {
    this.ledger = { ...ledger, entries: ledger.entries.filter(entry => !replacedIds.includes(entry.id)) };
    this.stretches = timelineOf(this.ledger).stretches;
    this.displays = timesUp(this.stretches);
    this.recorded = runningDose(this.stretches);
    const exposure = exposureOf(ledger.periods, this.stretches);
    for (const name of WINDOW_LIMITS) {
      const without = ledger.policy && tallyOf(exposure, ledger.policy, name);
      if (without) this.tallies.push({ name, without });
    }
  }

  /** All that stops it, earliest first. Several parts, in date order, are tested together as one proposal. */
  obstacles(...parts: EntryFields[]): Obstacle[] {
    const placement = parts.flatMap(part => placementObstacle(this.ledger, part) ?? []);
    if (placement.length) return placement;
    const own = this.stretchesOf(parts);
    return [...this.tooBright(parts), ...this.tooSoon(parts), ...this.overAllowance(own), ...this.overWindow(own)].sort(
      (a, b) => a.day - b.day,
    );
  }

  fits(...parts: EntryFields[]): boolean {
    return this.tooSoon(parts).length === 0 && this.fitsApartFromRest(...parts);
  }

  /** Rest is the one limit that a later end can mend, by closing the gap. */
  fitsApartFromRest(...parts: EntryFields[]): boolean {
    if (this.tooBright(parts).length || parts.some(part => placementObstacle(this.ledger, part))) return false;
    const own = this.stretchesOf(parts);
    return this.overAllowance(own).length === 0 && this.overWindow(own).length === 0;
  }

  private stretchesOf(parts: readonly EntryFields[]): Stretch[] {
    return parts.map(part => ({
      start: part.start,
      end: part.end,
      doses: new EntryDoses(part, this.ledger.loggerImports),
    }));
  }

  private tooBright(parts: readonly EntryFields[]): Obstacle[] {
    const bright = parts.find(part => limitedLux(part) > (this.ledger.policy?.maxLux ?? Infinity));
    return bright ? [{ kind: 'limit', limit: 'maxLux', day: bright.start }] : [];
  }

  /** Every rest that the proposal begins or ends is new or shortened, so each must be long enough. */
  private tooSoon(parts: readonly EntryFields[]): Obstacle[] {
    if (!this.ledger.policy?.restDays) return [];
    const own: DateRange[] = parts.filter(isOnDisplay);
    const rest = shortRests([...this.displays, ...own].sort(byStart), this.ledger.policy).find(({ start, end }) =>
      own.some(part => part.end === start - 1 || part.start === end + 1),
    );
    return rest ? [{ kind: 'limit', limit: 'rest', day: rest.end + 1 }] : [];
  }

  private overAllowance(own: readonly Stretch[]): Obstacle[] {
    const obstacles: Obstacle[] = [];
    for (const period of this.ledger.periods) {
      const days = within(own, period);
      if (!days.length) continue;
      const added = runningDose(days);
      const left = period.allowance - period.prior - totalOver(this.recorded, period);
      const day = firstDayReaching(days, added, left + 1);
      if (day !== null) obstacles.push({ kind: 'allowance', period, overBy: added(period.end) - left, day });
    }
    return obstacles;
  }

  private overWindow(own: readonly Stretch[]): Obstacle[] {
    const { policy, periods } = this.ledger;
    if (!policy || !this.tallies.length || !own[0]) return [];
    const onwards = { start: own[0].start, end: LAST_DAY };
    const exposure = exposureOf(periods, [...this.stretches, ...own].sort(byStart));
    return this.tallies.flatMap(({ name, without }): Obstacle[] => {
      const tally = tallyOf(exposure, policy, name)!;
      const day = earliest(
        firstDayAbove(
          tally,
          own.filter(stretch => tally.checked.includes(stretch)),
        ),
        firstDayAbove(tally, within(without.checked, onwards), later => tally.on(later) > without.on(later)),
        firstPriorAbove(tally, onwards, later => tally.atStartOf(later) > without.atStartOf(later)),
      );
      return day === null ? [] : [{ kind: 'limit', limit: name, day }];
    });
  }
}
