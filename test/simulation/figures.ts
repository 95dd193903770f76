import { addMonths, isOngoing } from '../../src/domain/day';
import { daysOfObject, FAR, firstDay, runsOn } from './model';
import { isShownIn } from './modelDay';

// The model's figures for one object, by counting its days. Periods and policies are budgets, so it takes those as given.

const sum = (days, valueOf = each => each.dose) => days.reduce((total, each) => total + valueOf(each), 0);

export function modelDays(object, { periods, entries }, rooms, today) {
  // Other light that is planned beyond a year from now is counted too, up to the first day that then runs on.
  const lastChange = Math.max(0, ...entries.filter(isOngoing).map(({ start }) => start));
  const horizon = display =>
    Math.max(lastChange, periods.at(-1)?.end ?? 0, addMonths(Math.max(today, firstDay(display)), 12));
  return daysOfObject(object, rooms, display => (runsOn(display) ? horizon(display) : FAR));
}

export const ownPriorOf = ({ periods }) =>
  sum(periods, ({ prior, priorCarriedOver }) => (priorCarriedOver ? 0 : prior));
const keyOf = ({ each }) => each.part?.toLowerCase().replaceAll(' ', '');
export const partsOf = days => {
  const parts = [...new Set(days.map(keyOf))].filter(Boolean);
  return parts.length ? parts : [undefined];
};
export const litFor = (days, part) => (part ? days.filter(at => !at.each.part || keyOf(at) === part) : days);
export const doseUpTo = (days, last) => sum(days.filter(({ day }) => day <= last));
const mostUpTo = (days, last) => Math.max(...partsOf(days).map(part => doseUpTo(litFor(days, part), last)));

/** Each day on which a limit is broken. Prior exposure has a day of its own, with no display. */
function brokenDays(days, { policy, periods }, part) {
  if (!policy) return [];
  const priors = periods
    .filter(({ prior, priorCarriedOver }) => prior && !priorCarriedOver)
    .map(({ start, end, prior, priorEnteredOn }) => ({
      day: Math.max(start, Math.min(priorEnteredOn, end, days.find(({ day }) => day >= start)?.day ?? end)),
      dose: prior,
      each: { logged: true },
    }));
  const lit = new Set(litFor(days, part));
  const all = [...priors, ...days.map(at => (lit.has(at) ? at : { ...at, dose: 0, dark: true }))].sort(
    (a, b) => a.day - b.day,
  );
  const isShown = ({ each }) => Number(isShownIn(each.week));
  const broken = [];
  let [lifetime, dose, shown, oldest, lastShown] = [0, 0, 0, 0, null];
  for (const at of all) {
    const check = (limit, amount, most) => most !== null && amount > most && broken.push({ ...at, limit });
    lifetime += at.dose;
    dose += at.dose;
    shown += isShown(at);
    for (const lost = addMonths(at.day, -12 * (policy.rollingYears ?? 1)); all[oldest].day <= lost; oldest++) {
      dose -= all[oldest].dose;
      shown -= isShown(all[oldest]);
    }
    if (!at.dark) check('lifetime', lifetime, policy.lifetimeDose);
    if (!at.dark) check('rollingLuxHours', dose, policy.rollingDose);
    if (at.display) check('maxLux', Math.max(at.each.week.backgroundLux, isShown(at) * at.each.lux), policy.maxLux);
    if (!isShown(at)) continue;
    check('rollingDays', shown, policy.rollingDays);
    if (lastShown !== null && at.day - lastShown > 1 && policy.restDays)
      check('rest', policy.restDays, at.day - lastShown - 1);
    lastShown = at.day;
  }
  return broken;
}

export function modelFigures(days, ledger, today) {
  const { policy } = ledger;
  const periodOf = day => ledger.periods.find(({ start, end }) => day >= start && day <= end);
  const periods = ledger.periods.map(period => {
    const all = days.filter(({ day }) => day >= period.start && day <= period.end);
    const parts = partsOf(all)
      .map(part => litFor(all, part))
      .sort((a, b) => sum(b) - sum(a));
    const [own] = parts;
    const planned = own.filter(({ each }) => !each.logged);
    return {
      period,
      displays: new Set(all.map(({ display }) => display)),
      over: parts.flatMap(lit => (period.prior + sum(lit) > period.allowance ? lit.map(({ display }) => display) : [])),
      figures: {
        logged: sum(own) - sum(planned),
        planned: sum(planned),
        notYetLogged: doseUpTo(planned, today),
        plannedOpenDays: sum(planned, ({ open }) => Number(open)),
        planFits: period.prior + sum(own) <= period.allowance,
      },
    };
  });
  const broken = partsOf(days)
    .flatMap(part => brokenDays(days, ledger, part))
    .sort((a, b) => a.day - b.day);
  const first = (limit, logged) => broken.find(at => at.limit === limit && at.each.logged === logged)?.day ?? null;
  const outside = days.filter(({ day }) => !periodOf(day));
  const needsPeriods =
    !ledger.object.needsNoAllowance &&
    (!policy ||
      policy.periodAllowance !== null ||
      (policy.rollingDose ?? policy.rollingDays ?? policy.lifetimeDose) === null);
  return {
    periods,
    lifetime:
      ownPriorOf(ledger) +
      mostUpTo(
        days.filter(({ each }) => each.logged),
        FAR,
      ),
    received: ownPriorOf(ledger) + mostUpTo(days, today),
    outsidePeriods: mostUpTo(outside, today),
    breaches: Object.fromEntries(
      ['maxLux', 'rollingLuxHours', 'rollingDays', 'rest', 'lifetime'].map(limit => [
        limit,
        { logged: first(limit, true), planned: first(limit, false) },
      ]),
    ),
    /** Displays that are over an allowance or break a limit. */
    over: new Set([...periods.flatMap(({ over }) => over), ...broken.map(({ display }) => display)]),
    /** Displays with days that need an allowance and have none, leaving out the future of those that run on. */
    unbudgeted: new Set(
      needsPeriods
        ? outside.filter(({ day, display }) => day <= today || !runsOn(display)).map(({ display }) => display)
        : [],
    ),
    hasOutside: needsPeriods && outside.length > 0,
  };
}
