import {
  byStart,
  contains,
  type DateRange,
  type Day,
  earliest,
  isOngoing,
  joined,
  LAST_DAY,
  onwardsFrom,
  overlaps,
  within,
} from '../day';
import { ofPart, type Part, partsIn } from '../dose/parts';
import { firstDayReaching, type RunningTotal, totalOver } from '../dose/runningTotal';
import { isDisplayed, outsideOf, runningDose, type Stretch, timesUp } from '../dose/timeline';
import { type Dose, MAX_ENTRY_DAYS } from '../quantities';
import type { Ledger } from '../records/ledger';
import type { Entry, Period } from '../records/records';
import {
  exposureOf,
  firstDayAbove,
  firstPriorAbove,
  type Tally,
  tallyOf,
  WINDOW_LIMITS,
  type WindowLimit,
} from './exposure';
import { firstTooBright, type LimitName, shortRests } from './limits';

/** Why days do not fit, and the first day on which that shows. */
export type Obstacle = { readonly day: Day } & (
  | { readonly kind: 'overlap'; readonly entry: Entry }
  | { readonly kind: 'noPeriod'; readonly range: DateRange }
  | { readonly kind: 'tooLong' }
  | { readonly kind: 'allowance'; readonly period: Period; readonly overBy: Dose; readonly part: Part }
  | { readonly kind: 'limit'; readonly limit: LimitName }
);

export interface Fit {
  /** Earliest first. With none, it fits. */
  readonly obstacles: readonly Obstacle[];
  /** For what is ongoing: the last day that was judged, and whether that is because its periods end there. */
  readonly until: { readonly day: Day; readonly periodsEnd: boolean } | null;
}

/** Light does this object no harm, or something other than an allowance limits its days, so they need no period. */
export function goesWithoutPeriods({ object, policy }: Ledger): boolean {
  if (object.needsNoAllowance) return true;
  return (
    policy !== null &&
    policy.periodAllowance === null &&
    (policy.rollingDose ?? policy.rollingDays ?? policy.lifetimeDose) !== null
  );
}

/** A plan with an end date reaches at most 3,660 days from its start, or from today once it has begun. */
export function lastPossibleEnd(start: Day, today: Day): Day {
  return Math.min(LAST_DAY, Math.max(start, today) + MAX_ENTRY_DAYS - 1);
}

/** What one part has without the days that are judged. */
interface Recorded {
  readonly dose: RunningTotal;
  readonly tallies: Partial<Record<WindowLimit, Tally | null>>;
}

/**
 * The one verdict. It judges some days of an object, recorded or only proposed, against all its other days, which are
 * added up once however many proposals are tried.
 */
export class Judge {
  readonly timesUp: readonly DateRange[];
  private readonly ledger: Ledger;
  private readonly others: readonly Stretch[];
  private readonly today: Day;
  private readonly recorded = new Map<Part, Recorded>();

  /** `around` are the days that rest is counted from, where those are more than the others. */
  constructor(ledger: Ledger, others: readonly Stretch[], today: Day, around = others) {
    this.ledger = ledger;
    this.others = others;
    this.today = today;
    this.timesUp = ledger.policy?.restDays ? timesUp(around) : [];
  }

  /** `own` are in date order, and share no day with the others. */
  fit(own: readonly Stretch[], clashes: readonly Obstacle[]): Fit {
    const { obstacles: unbudgeted, until } = this.budgets(own);
    const parts = partsIn([...this.others, ...own]);
    const obstacles = [
      ...clashes,
      ...unbudgeted,
      ...this.tooLong(own),
      ...this.tooBright(own),
      ...this.tooSoon(own),
      ...this.overAllowance(own, parts),
      ...this.overWindow(own, parts),
    ];
    return { obstacles: obstacles.sort((a, b) => a.day - b.day), until };
  }

  /** An ongoing display always runs past its periods in the end. Until that day comes, it fits as far as they go. */
  private budgets(own: readonly Stretch[]): Fit {
    const ongoing = own.filter(({ doses }) => isOngoing(doses.entry)).pop();
    const { periods } = this.ledger;
    const needsPeriods = !goesWithoutPeriods(this.ledger);
    const planned = ongoing
      ? { day: ongoing.end, periodsEnd: needsPeriods && ongoing.end === periods[periods.length - 1]?.end }
      : null;
    const outside = needsPeriods ? outsideOf(periods, own) : [];
    const gapsAhead = joined(outside).filter(
      ({ start }) => start > this.today && own.some(days => contains(days, start - 1)),
    );
    const isAhead = (days: Stretch): boolean =>
      isOngoing(days.doses.entry) && gapsAhead.some(gap => overlaps(gap, days));
    const first = outside.find(isAhead);
    const lacking = joined(outside.filter(days => !isAhead(days)));
    return {
      obstacles: lacking.map(range => ({ kind: 'noPeriod', range: shownRange(range, outside), day: range.start })),
      until: first ? { day: first.start - 1, periodsEnd: true } : planned,
    };
  }

  private tooLong(own: readonly Stretch[]): Obstacle[] {
    const far = own[own.length - 1];
    if (!far || far.end < this.today + MAX_ENTRY_DAYS) return [];
    const dated = joined(own.filter(({ doses }) => !isOngoing(doses.entry)));
    const long = dated.find(({ start, end }) => end > lastPossibleEnd(start, this.today));
    return long ? [{ kind: 'tooLong', day: lastPossibleEnd(long.start, this.today) + 1 }] : [];
  }

  private tooBright(own: readonly Stretch[]): Obstacle[] {
    const day = firstTooBright(own, this.ledger.policy);
    return day === null ? [] : [{ kind: 'limit', limit: 'maxLux', day }];
  }

  /** Every rest that these days begin or end must be long enough. */
  private tooSoon(own: readonly Stretch[]): Obstacle[] {
    if (!this.ledger.policy?.restDays) return [];
    const up = timesUp(own);
    const starts = new Set(up.map(({ start }) => start));
    const ends = new Set(up.map(({ end }) => end));
    const rest = shortRests([...this.timesUp, ...up].sort(byStart), this.ledger.policy).find(
      ({ start, end }) => ends.has(start - 1) || starts.has(end + 1),
    );
    return rest ? [{ kind: 'limit', limit: 'rest', day: rest.end + 1 }] : [];
  }

  private recordedFor(part: Part): Recorded {
    if (!this.recorded.has(part))
      this.recorded.set(part, { dose: runningDose(ofPart(this.others, part)), tallies: {} });
    return this.recorded.get(part)!;
  }

  /** Only the parts on which these days cast light are judged, so another opening's overrun does not stop them. */
  private overAllowance(own: readonly Stretch[], parts: readonly Part[]): Obstacle[] {
    const obstacles: Obstacle[] = [];
    for (const period of this.ledger.periods) {
      const inPeriod = within(own, period);
      let first: Obstacle | undefined;
      for (const part of inPeriod.length ? parts : []) {
        const days = ofPart(inPeriod, part);
        const added = runningDose(days);
        const left = period.allowance - period.prior - totalOver(this.recordedFor(part).dose, period);
        const day = firstDayReaching(days, added, left + 1);
        if (day !== null && day < (first?.day ?? Infinity))
          first = { kind: 'allowance', period, part, overBy: added(period.end) - left, day };
      }
      if (first) obstacles.push(first);
    }
    return obstacles;
  }

  private overWindow(own: readonly Stretch[], parts: readonly Part[]): Obstacle[] {
    const { policy, periods } = this.ledger;
    if (!policy || (policy.rollingDose ?? policy.rollingDays ?? policy.lifetimeDose) === null || !own[0]) return [];
    const onwards = onwardsFrom(own[0].start);
    const exposure = exposureOf(periods, [...this.others, ...own].sort(byStart));
    const firstBroken = (name: WindowLimit, part: Part): Day | null => {
      const tally = tallyOf(exposure, policy, name, part);
      if (!tally) return null;
      const without = (this.recordedFor(part).tallies[name] ??= tallyOf(
        exposureOf(periods, this.others),
        policy,
        name,
        part,
      ))!;
      return earliest(
        firstDayAbove(tally, name === 'rollingDays' ? own.filter(isDisplayed) : ofPart(own, part)),
        firstDayAbove(tally, within(without.checked, onwards), later => tally.on(later) > without.on(later)),
        firstPriorAbove(tally, onwards, later => tally.atStartOf(later) > without.atStartOf(later)),
      );
    };
    return WINDOW_LIMITS.flatMap((name): Obstacle[] => {
      const day = earliest(...(name === 'rollingDays' ? [null] : parts).map(part => firstBroken(name, part)));
      return day === null ? [] : [{ kind: 'limit', limit: name, day }];
    });
  }
}

/** Days that run on to the end of what is planned for an ongoing display have no end to name. */
function shownRange(range: DateRange, stretches: readonly Stretch[]): DateRange {
  const runsOn = stretches.some(
    ({ doses }) => isOngoing(doses.entry) && doses.owned[doses.owned.length - 1]?.end === range.end,
  );
  return runsOn ? onwardsFrom(range.start) : range;
}
