import type { BudgetState } from '../../domain/limits/budget';
import { budgetState } from '../../domain/limits/budget';
import type { Day } from '../../domain/day';
import type { DosePart } from '../../domain/dose/dayDose';
import type { Obstacle } from '../../domain/limits/fit';
import type { Forecast } from '../../domain/limits/forecast';
import type { Breach, BrighterSource, LimitName } from '../../domain/limits/limits';
import type { Outlook } from '../../domain/limits/outlook';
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
};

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
  return amount === null ? null : limitAmount(name, amount, show) + words;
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

export function obstacleSentence(obstacle: Obstacle, policy: Policy | null, today: Day, show: Show): string {
  switch (obstacle.kind) {
    case 'overlap':
      return `Overlaps the ${obstacle.entry.status} entry ${show.range(obstacle.entry)}.`;
    case 'noPeriod':
      return `No budget period covers ${show.range(obstacle.range)}.`;
    case 'tooLong':
      return 'An entry can be at most 3,660 days long.';
    case 'allowance':
      return `Over the allowance for ${obstacle.period.label} by ${show.luxHours(obstacle.overBy)}.`;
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

function alreadySentence({ remaining, reachDate }: Forecast, show: Show): string {
  const when = reachDate === null ? 'through prior exposure alone' : `on ${show.date(reachDate)}`;
  return remaining < 0
    ? `Already over by ${show.luxHours(-remaining)}. It reached its allowance ${when}.`
    : `The allowance was used up ${when}.`;
}

function advice({ firstUnsafeDay, takeDownBy, stillUp }: Outlook, today: Day, show: Show): string {
  if (firstUnsafeDay === null) return '';
  if (firstUnsafeDay <= today) return stillUp ? 'Take it down now.' : 'Log what really happened.';
  if (takeDownBy === null) return stillUp ? 'Take it down now.' : 'No planned day is safe.';
  return `Take it down by ${show.date(takeDownBy)}.`;
}

/** The answer for one period in a sentence or two: "Over on 25 Jun 2027. Take it down by 24 Jun 2027." */
export function verdictOf(outlook: Outlook, policy: Policy | null, today: Day, show: Show): Verdict {
  const { forecast, loggedBreach, plannedBreach } = outlook;
  const { period, remaining, planned, notYetLogged, overDate, alreadyReached } = forecast;
  const breach = (broken: Breach | null): string => (broken ? breachSentence(broken, policy, today, show) : '');

  const over =
    overDate === null || alreadyReached ? '' : `${overDate < today ? 'Went over' : 'Over'} on ${show.date(overDate)}.`;
  const ahead =
    plannedBreach && plannedBreach.day < (overDate ?? Infinity)
      ? [breach(plannedBreach), over]
      : [over, breach(plannedBreach)];
  const [first, ...others] = [
    alreadyReached ? alreadySentence(forecast, show) : '',
    ...ahead,
    breach(loggedBreach),
  ].filter(Boolean);

  const left = remaining - planned;
  const spare = left ? `with ${show.luxHours(left)} to spare` : 'with nothing to spare';
  const fine =
    planned || forecast.plannedOpenDays
      ? `The plan fits, ${spare}.`
      : `Nothing is planned. ${show.remaining(remaining)}.`;
  return {
    state: first ? 'red' : budgetState(Math.min(period.allowance - left, period.allowance - 1), period.allowance),
    headline: first ? `${first} ${advice(outlook, today, show)}`.trim() : fine,
    details: [
      ...others,
      planned && left < 0 ? `The whole plan would leave it ${show.remaining(left)}.` : '',
      notYetLogged
        ? `${show.luxHours(notYetLogged)} received so far ${notYetLogged === 10_000 ? 'is' : 'are'} not yet logged.`
        : '',
      ...brighterSentences(outlook.brighter, policy, show),
    ].filter(Boolean),
  };
}

/** The forecast's figures, in the order in which the screen and the report list them. */
export function forecastFigures(forecast: Forecast, show: Show): { label: string; value: string; over?: boolean }[] {
  const { period, logged, remaining, planned, notYetLogged, lastSafeDate } = forecast;
  return [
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
