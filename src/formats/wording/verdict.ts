import { type DateRange, type Day, isOngoing, LAST_DAY, onwardsFrom, within } from '../../domain/day';
import type { DosePart } from '../../domain/dose/dayDose';
import { largestDose, type Part } from '../../domain/dose/parts';
import { type BudgetState, budgetState } from '../../domain/limits/budget';
import type { Forecast } from '../../domain/limits/forecast';
import type { Fit, Obstacle } from '../../domain/limits/judge';
import { lifetimeOf } from '../../domain/limits/lifetime';
import type { Breach, BrighterSource, LimitName } from '../../domain/limits/limits';
import { type Outlook, stretchesIn } from '../../domain/limits/outlook';
import type { Standing } from '../../domain/limits/standing';
import { displaysOf, type WholeDisplay } from '../../domain/records/display';
import type { Ledger } from '../../domain/records/ledger';
import type { Policy } from '../../domain/records/records';
import type { Show } from './show';

/** The sentences that screens, reports and the command line share, so that they never disagree. */

export interface Verdict {
  readonly state: BudgetState;
  readonly headline: string;
  readonly details: readonly string[];
}

export const PART_LABELS: Readonly<Record<DosePart, string>> = {
  display: 'Display',
  service: 'Service light',
  background: 'Background',
  daylight: 'Daylight when closed',
  extra: 'Extra light',
};

export const LIMIT_LABELS: Readonly<Record<LimitName, string>> = {
  maxLux: 'Highest light level',
  rollingLuxHours: 'Rolling lux-hours',
  rollingDays: 'Rolling display days',
  rest: 'Rest between displays',
  lifetime: 'Lifetime lux-hours',
};

const BRIGHTER_LABELS: Readonly<Record<BrighterSource, string>> = {
  service: 'Service light',
  extra: 'Extra light',
  daylight: 'Daylight',
  logger: 'A logger reading',
  spotCheck: 'A spot check',
};

/** " at f. 12v", or nothing for an object without parts. */
export function atPart({ part }: { part: Part }): string {
  return part === null ? '' : ` at ${part}`;
}

/** An amount in a limit's own unit. */
export function limitAmount(name: LimitName, amount: number, show: Show): string {
  if (name === 'maxLux') return show.level(amount);
  return name === 'rest' || name === 'rollingDays' ? show.count(amount, 'day') : show.luxHours(amount);
}

/** "15,000 lux-hours in any year", or null where the policy does not set this limit. */
export function describeLimit(name: LimitName, policy: Policy, show: Show): string | null {
  const window = policy.rollingYears === 1 ? 'in any year' : `in any ${policy.rollingYears} years`;
  const [amount, words] = (
    {
      maxLux: [policy.maxLux, ''],
      rollingLuxHours: [policy.rollingDose, ` ${window}`],
      rollingDays: [policy.rollingDays, ` on display ${window}`],
      rest: [policy.restDays, ' of rest between displays'],
      lifetime: [policy.lifetimeDose, ' in its lifetime'],
    } as const
  )[name];
  if (amount === null) return null;
  return (name === 'maxLux' ? show.limit(amount) : limitAmount(name, amount, show)) + words;
}

function theLimit(name: LimitName, policy: Policy | null, show: Show): string {
  return `the limit of ${policy && describeLimit(name, policy, show)}`;
}

export function breachSentence({ limit, day }: Breach, policy: Policy | null, today: Day, show: Show): string {
  return `${day < today ? 'Broke' : 'Breaks'} ${theLimit(limit, policy, show)} on ${show.date(day)}.`;
}

export function brighterSentences(sources: readonly BrighterSource[], policy: Policy | null, show: Show): string[] {
  return sources.map(source => `${BRIGHTER_LABELS[source]} is brighter than ${theLimit('maxLux', policy, show)}.`);
}

export function noAllowanceSentence(days: DateRange, show: Show): string {
  return `No allowance for ${isOngoing(days) ? `the days from ${show.date(days.start)}` : show.range(days)}.`;
}

/** How far "fits" holds for what is ongoing: " until 31 Dec 2027". */
export function untilText(until: Fit['until'], show: Show): string {
  if (!until) return '';
  return until.periodsEnd ? ` until ${show.date(until.day)}` : ` until at least ${show.date(until.day)}`;
}

export function periodsEndSentences(until: Fit['until'], show: Show): string[] {
  return until?.periodsEnd
    ? [`It stays up after ${show.date(until.day)}, and has no allowance for those days yet.`]
    : [];
}

export function obstacleSentence(obstacle: Obstacle, policy: Policy | null, today: Day, show: Show): string {
  switch (obstacle.kind) {
    case 'overlap':
      return `Overlaps the ${obstacle.entry.status} entry ${show.range(obstacle.entry)}.`;
    case 'noPeriod':
      return noAllowanceSentence(obstacle.range, show);
    case 'tooLong':
      return 'It is planned for more than 3,660 days. Check the year of its end.';
    case 'allowance':
      return `Over the allowance for ${obstacle.period.label}${atPart(obstacle)} by ${show.luxHours(obstacle.overBy)}.`;
    case 'limit':
      return breachSentence(obstacle, policy, today, show);
  }
}

/** "24 of 26 days fit" */
function daysThatFitText({ daysThatFit, plannedOpenDays }: Forecast, show: Show): string {
  return plannedOpenDays
    ? `${show.number(daysThatFit)} of ${show.count(plannedOpenDays, 'day fits', 'days fit')}`
    : 'No display days planned';
}

function reachDateText({ reachDate, alreadyReached }: Forecast, show: Show): string {
  if (reachDate !== null) return show.date(reachDate);
  return alreadyReached ? 'Reached by prior exposure' : 'Allowance not reached';
}

function alreadySentence(forecast: Forecast, show: Show): string {
  const { remaining, reachDate } = forecast;
  const when = reachDate === null ? 'through prior exposure alone' : `on ${show.date(reachDate)}`;
  return remaining < 0
    ? `Already over by ${show.luxHours(-remaining)}${atPart(forecast)}. It reached its allowance ${when}.`
    : `The allowance was used up${atPart(forecast)} ${when}.`;
}

function advice({ firstUnsafeDay, takeDownBy, stillUp, over }: Outlook, today: Day, show: Show): string {
  const act = over?.part && over.overDate === firstUnsafeDay ? 'Turn the page or take it down' : 'Take it down';
  if (firstUnsafeDay === null) return '';
  if (firstUnsafeDay <= today) return stillUp ? `${act} now.` : 'Log what really happened.';
  if (takeDownBy === null) return stillUp ? `${act} now.` : 'No planned day is safe.';
  return `${act} by ${show.date(takeDownBy)}.`;
}

const MOST_DETAILS = 4;

function faultsOf(ahead: Outlook, policy: Policy | null, today: Day, show: Show): string[] {
  const { forecast, over, loggedBreach, plannedBreach } = ahead;
  const breach = (broken: Breach | null): string => (broken ? breachSentence(broken, policy, today, show) : '');
  const overDate = over === forecast && forecast?.alreadyReached ? null : (over?.overDate ?? null);
  const whose = `${over?.period === forecast?.period ? '' : ` the allowance for ${over?.period.label}`}${over ? atPart(over) : ''}`;
  const goesOver =
    overDate === null ? '' : `${overDate < today ? 'Went over' : 'Over'}${whose} on ${show.date(overDate)}.`;
  const planned = [goesOver, breach(plannedBreach)];
  return [
    forecast?.alreadyReached ? alreadySentence(forecast, show) : '',
    ...(plannedBreach && plannedBreach.day < (overDate ?? Infinity) ? planned.reverse() : planned),
    breach(loggedBreach),
    ...ahead.others.slice(0, MOST_DETAILS).map(obstacle => obstacleSentence(obstacle, policy, today, show)),
  ].filter(Boolean);
}

function fitsSentence({ forecast, hasPlans, needsNoAllowance, until }: Outlook, show: Show): string {
  if (!forecast && needsNoAllowance) return 'It needs no allowance. Its light is still recorded.';
  if (!forecast)
    return hasPlans ? `The plan fits its policy${untilText(until, show)}.` : 'Within the limits of its policy.';
  const left = forecast.remaining - forecast.planned;
  if (!hasPlans) return `Nothing is planned. ${show.remaining(left)}${atPart(forecast)}.`;
  const spare = left ? `with ${show.luxHours(left)} to spare` : 'with nothing to spare';
  return `The plan fits${untilText(until, show)}, ${spare}${atPart(forecast)}${until && until.day > forecast.period.end ? ' in this period' : ''}.`;
}

/** The answer for one period in a sentence or two: "Over on 25 Jun 2027. Take it down by 24 Jun 2027." */
export function verdictOf(ahead: Outlook, policy: Policy | null, today: Day, show: Show): Verdict {
  const { forecast, until } = ahead;
  const [first, ...others] = faultsOf(ahead, policy, today, show);
  const left = forecast ? forecast.remaining - forecast.planned : 0;
  const allowance = forecast?.period.allowance;
  const notYetLogged = forecast?.notYetLogged;
  return {
    state: first ? 'red' : allowance ? budgetState(Math.min(allowance - left, allowance - 1), allowance) : 'green',
    headline: first ? `${first} ${advice(ahead, today, show)}`.trim() : fitsSentence(ahead, show),
    details: [
      ...others,
      forecast?.planned && left < 0 ? `The whole plan would leave it ${show.remaining(left)}.` : '',
      ...periodsEndSentences(until, show),
      notYetLogged
        ? `${show.luxHours(notYetLogged)} received so far ${notYetLogged === 10_000 ? 'is' : 'are'} not yet logged.`
        : '',
      ...brighterSentences(ahead.brighter, policy, show),
    ].filter(Boolean),
  };
}

/** The forecast's figures, in the order in which the screen and the report list them. */
export function forecastFigures(forecast: Forecast, show: Show): { label: string; value: string; over?: boolean }[] {
  const { period, logged, remaining, planned, notYetLogged, lastSafeDate } = forecast;
  return [
    ...(forecast.part === null ? [] : [{ label: 'Part with the most light', value: forecast.part }]),
    { label: 'Allowance', value: show.luxHours(period.allowance) },
    {
      label: period.priorCarriedOver ? 'Prior exposure, carried over' : 'Prior exposure',
      value: show.luxHours(period.prior),
    },
    { label: 'Logged exposure', value: show.luxHours(logged) },
    {
      label: 'Remaining allowance',
      value: remaining < 0 ? show.remaining(remaining) : show.luxHours(remaining),
      over: remaining < 0,
    },
    { label: 'Planned exposure', value: show.luxHours(planned) },
    ...(notYetLogged ? [{ label: 'Of that, received and not yet logged', value: show.luxHours(notYetLogged) }] : []),
    { label: 'Planned display days', value: daysThatFitText(forecast, show) },
    { label: 'Allowance reached', value: reachDateText(forecast, show) },
    ...(lastSafeDate === null ? [] : [{ label: 'Last safe date', value: show.date(lastSafeDate) }]),
  ];
}

export function approvalText(approvedBy: string | null): string {
  return approvedBy ? `Approved by ${approvedBy}` : 'No approval is recorded';
}

/** In place of a forecast, for the days that no period covers. */
export function outsideFigures(
  ledger: Ledger,
  today: Day,
  show: Show,
): { label: string; value: string; over?: boolean }[] {
  const days = stretchesIn(ledger, null, today);
  const last = days[days.length - 1];
  const ahead = largestDose(within(days, onwardsFrom(today + 1)), LAST_DAY);
  const label =
    last && isOngoing(last.doses.entry) ? `Planned from tomorrow to ${show.date(last.end)}` : 'Planned from tomorrow';
  return [
    { label: 'Received outside periods', value: show.luxHours(lifetimeOf(ledger, today).outsidePeriods) },
    { label, value: show.luxHours(ahead) },
  ];
}

export function unsureSentence(displays: readonly WholeDisplay[], show: Show): string | null {
  const unsure = displays.find(({ review }) => review === 'endUnknown');
  return unsure ? `Did it come down on ${show.date(unsure.end)}? No light is counted after that.` : null;
}

/** All that the list has to warn of, for one object. */
export function warningsOf(stands: Standing, ledger: Ledger, today: Day, show: Show): string[] {
  const { shown, overPeriod, unbudgeted } = stands;
  const breach = stands.loggedBreach ?? stands.plannedBreach;
  const saidByBar = overPeriod === shown?.forecast && overPeriod?.alreadyReached;
  const over =
    overPeriod &&
    !saidByBar &&
    (overPeriod.overDate === null
      ? `The allowance for ${overPeriod.period.label} is used up.`
      : `${overPeriod.overDate < today ? 'Went over' : 'Due to go over'}${atPart(overPeriod)} on ${show.date(overPeriod.overDate)}.`);
  const untold = stands.obstacles.find(
    ({ kind }) => kind !== 'noPeriod' && !(kind === 'allowance' && overPeriod) && !(kind === 'limit' && breach),
  );
  const early = ledger.entries.find(({ readOn }) => readOn !== null && readOn > today);
  return [
    over,
    unsureSentence(displaysOf(ledger), show),
    breach && breachSentence(breach, ledger.policy, today, show),
    unbudgeted && noAllowanceSentence(unbudgeted, show),
    untold && obstacleSentence(untold, ledger.policy, today, show),
    early && `A reading is dated after today, on ${show.date(early.readOn!)}.`,
  ].filter(text => typeof text === 'string');
}
