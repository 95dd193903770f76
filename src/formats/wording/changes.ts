import { type BulkPlan, type BulkRow, isIncomplete } from '../../domain/actions/bulk';
import { type Day, isOngoing, LAST_DAY } from '../../domain/day';
import type { Loss } from '../../domain/dose/received';
import { isLogged, runningDose, type Stretch, timelineOf } from '../../domain/dose/timeline';
import type { Dose } from '../../domain/quantities';
import { displaysOf } from '../../domain/records/display';
import type { Ledger } from '../../domain/records/ledger';
import type { Show } from './show';
import { atPart } from './verdict';

/** What a change will do, in the words that come before it is saved. */

const MOST_NAMED = 5;

function fewOf<T>(items: readonly T[], say: (item: T) => string, rest: (others: readonly T[]) => string): string[] {
  const named = items.length > MOST_NAMED ? MOST_NAMED - 1 : MOST_NAMED;
  return [...items.slice(0, named).map(say), ...(items.length > named ? [rest(items.slice(named))] : [])];
}

function totalOf(losses: readonly Loss[]): Dose {
  return losses.reduce((sum, { dose }) => sum + dose, 0);
}

/** "P.2 loses 13,200 lux-hours that it has already received, 1 Feb 2027 – 7 Mar 2027." */
export function lossSentence({ accessionNo, part, dose, days }: Loss, show: Show): string {
  return `${accessionNo}${atPart({ part })} loses ${show.luxHours(dose)} that it has already received, ${days ? show.range(days) : 'as prior exposure'}.`;
}

export function lossSentences(losses: readonly Loss[], show: Show): string[] {
  return fewOf(
    losses,
    loss => lossSentence(loss, show),
    others =>
      `${show.count(others.length, 'more object')} lose ${show.luxHours(totalOf(others))} that they have already received.`,
  );
}

/** In one line, for beside the button that saves. */
export function lossSummary(losses: readonly Loss[], show: Show): string {
  if (losses.length === 1) return lossSentence(losses[0]!, show);
  return `${show.count(losses.length, 'object')} lose ${show.luxHours(totalOf(losses))} that they have already received.`;
}

export function correctionSentences({ corrections }: BulkPlan, show: Show): string[] {
  return fewOf(
    corrections,
    ({ accessionNo, days }) => `This corrects logged days of ${accessionNo}: ${show.range(days)}.`,
    others => `It also corrects logged days of ${show.count(others.length, 'more object')}.`,
  );
}

export function leftOutText({ refusal, leftOut }: BulkRow): string {
  return refusal ? `Not saved. ${refusal.message}` : `${leftOut.join('. ')}.`;
}

/** All that a user must have seen before the plan is saved, apart from its losses. */
export function cautionsOf(plan: BulkPlan, show: Show): string[] {
  return [
    ...correctionSentences(plan, show),
    ...fewOf(
      plan.rows.filter(isIncomplete),
      row => `${row.after.object.accessionNo}: ${leftOutText(row)}`,
      others => `${show.count(others.length, 'more object')} are left out, in whole or in part.`,
    ),
  ];
}

/** The periods that an edit adds, or nothing. */
export function newPeriodsText(before: Ledger | null, after: Ledger, show: Show): string {
  const added = after.periods.filter(({ id }) => !before?.periods.some(old => old.id === id));
  if (!added.length) return '';
  const labels =
    added.length > 3
      ? `${added[0]!.label} to ${added[added.length - 1]!.label}`
      : added.map(({ label }) => label).join(', ');
  const allowances = [...new Set(added.map(({ allowance }) => show.luxHours(allowance)))].join(' or ');
  return added.length > 1
    ? `${added.length} new periods, ${labels}: ${allowances} each`
    : `New period ${labels}: ${allowances}`;
}

/** What a bulk change does to one object, a phrase at a time. */
export function effectsOf({ before, after }: BulkRow, today: Day, show: Show): string[] {
  const ends = (ledger: Ledger | null): Day =>
    (ledger && timelineOf(ledger, today).stretches.slice(-1)[0]?.end) ?? today;
  // An ongoing display has no total, so only the days that both versions plan are compared.
  const [wasOngoing, isNow] = [before, after].map(ledger => ledger?.entries.some(isOngoing));
  const until = wasOngoing && isNow ? Math.min(ends(before), ends(after)) : LAST_DAY;
  const doseOf = (ledger: Ledger | null, counts: (stretch: Stretch) => boolean): Dose =>
    ledger ? runningDose(timelineOf(ledger, today).stretches.filter(counts))(until) : 0;
  const added = Boolean(wasOngoing) === isNow ? doseOf(after, () => true) - doseOf(before, () => true) : 0;
  const logged = doseOf(after, isLogged) - doseOf(before, isLogged);
  const old = before ? displaysOf(before) : [];
  const now = displaysOf(after);
  return [
    before ? '' : 'New object',
    ...old.map(was => {
      const is = now.find(({ id }) => id === was.id);
      if (!is) return `${show.range(was)} is dropped`;
      return isOngoing(was) === isOngoing(is)
        ? ''
        : isOngoing(is)
          ? 'Runs on until it is taken down'
          : `Its ongoing display ends on ${show.date(is.end)}`;
    }),
    newPeriodsText(before, after, show),
    added
      ? `${show.luxHours(Math.abs(added))} ${added > 0 ? 'more' : 'fewer'}${until === LAST_DAY ? '' : ` by ${show.date(until)}`}`
      : '',
    logged > 0 && logged !== added ? `${show.luxHours(logged)} logged` : '',
  ].filter(Boolean);
}
