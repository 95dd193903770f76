import { addMonths } from '../src/domain/day';
import { estimate, isShown } from './oracleDay';

// The rules, one day at a time and as plainly as they can be written. The product's calculation must agree with this.

export const daysOf = ({ start, end }) =>
  Array.from({ length: Math.max(0, end - start + 1) }, (_, offset) => start + offset);
const sum = (items, valueOf = item => item.dose) => items.reduce((total, item) => total + valueOf(item), 0);

/** Every day of every entry, once, in date order. */
export function expand(entries) {
  const taken = new Set();
  const days = entries.flatMap(entry => {
    const own = daysOf(entry)
      .filter(day => !taken.has(day) && taken.add(day))
      .map(day => estimate(entry, day));
    if (entry.measuredTotal === null) return own;
    const weight = sum(own) ? day => day.dose : () => 1;
    const through = count =>
      Number((BigInt(entry.measuredTotal) * BigInt(sum(own.slice(0, count), weight))) / BigInt(sum(own, weight)));
    return own.map((day, index) => ({ ...day, dose: through(index + 1) - through(index) }));
  });
  return days.sort((a, b) => a.day - b.day);
}

const keyOf = ({ part }) => part?.toLowerCase().replaceAll(' ', '');
const fallsOn = part => day => !day.entry.part || keyOf(day.entry) === part;
const slowParts = days => {
  const parts = [...new Set(days.flatMap(({ entry }) => keyOf(entry) ?? []))];
  return parts.length ? parts : [undefined];
};

/** That of the part with the most light. */
export function slowForecast(ledger, period, today) {
  const days = expand(ledger.entries).filter(({ day }) => day >= period.start && day <= period.end);
  const [fullest] = slowParts(days)
    .map(part => days.filter(fallsOn(part)))
    .sort((a, b) => sum(b) - sum(a));
  return forecastOf(fullest, period, today);
}

function forecastOf(days, period, today) {
  let total = period.prior;
  const running = status =>
    days.filter(({ entry }) => entry.status === status).map(day => ({ ...day, total: (total += day.dose) }));
  const logged = running('logged');
  const planned = running('planned');
  const alreadyReached = period.prior + sum(logged) >= period.allowance;
  const within = planned.filter(day => day.total <= period.allowance);
  const reached = (alreadyReached ? logged : planned).find(day => day.total >= period.allowance);
  return {
    logged: sum(logged),
    remaining: period.allowance - period.prior - sum(logged),
    planned: sum(planned),
    notYetLogged: sum(planned.filter(({ day }) => day <= today)),
    plannedOpenDays: planned.filter(({ open }) => open).length,
    daysThatFit: within.filter(({ open }) => open).length,
    alreadyReached,
    reachDate: period.prior >= period.allowance ? null : (reached?.day ?? null),
    planFits: total <= period.allowance,
    lastSafeDate: total <= period.allowance ? null : (within.at(-1)?.day ?? null),
  };
}

/** Each check of each limit that fails, with how far over it is. */
function failures({ policy, periods, entries }, parts = slowParts(expand(entries))) {
  if (!policy) return [];
  const days = expand(entries);
  const shown = days.filter(({ entry }) => isShown(entry));
  const priors = periods
    .filter(period => period.prior && !period.priorCarriedOver)
    .map(period => {
      const starts = entries
        .filter(entry => entry.end >= period.start && entry.start <= period.end)
        .map(entry => entry.start);
      return {
        day: Math.max(period.start, Math.min(period.priorEnteredOn, period.end, ...starts)),
        dose: period.prior,
      };
    });
  const found = [];
  const check = (limit, at, amount, most) =>
    most !== null && amount > most && found.push({ limit, ...at, excess: amount - most });
  const between = (items, after, last, valueOf) =>
    sum(items, item => (item.day > after && item.day <= last ? (valueOf ?? item.dose) : 0));
  const checkDoses = (at, lastCounted) => {
    for (const part of parts.filter(each => !at.entry || fallsOn(each)(at)))
      checkPart({ ...at, part }, days.filter(fallsOn(part)), lastCounted);
  };
  const checkPart = (at, lit, lastCounted) => {
    const after = addMonths(at.day, -12 * policy.rollingYears);
    check('rollingLuxHours', at, between(lit, after, lastCounted) + between(priors, after, at.day), policy.rollingDose);
    check(
      'lifetime',
      at,
      between(lit, -Infinity, lastCounted) + between(priors, -Infinity, at.day),
      policy.lifetimeDose,
    );
  };
  for (const { day } of priors) checkDoses({ day, status: 'logged', entry: null }, day - 1);
  for (const { day, entry } of days) {
    const at = { day, status: entry.status, entry };
    checkDoses(at, day);
    check('maxLux', at, Math.max(entry.backgroundLux, isShown(entry) ? entry.displayLux : 0), policy.maxLux);
    if (!isShown(entry)) continue;
    check('rollingDays', at, between(shown, addMonths(day, -12 * policy.rollingYears), day, 1), policy.rollingDays);
    const rest = day - shown.findLast(other => other.day < day)?.day - 1;
    if (rest > 0 && policy.restDays !== null) check('rest', at, -rest, -policy.restDays);
  }
  return found;
}

export function slowBreaches(ledger) {
  const all = failures(ledger);
  const first = (limit, status) =>
    all.filter(each => each.limit === limit && each.status === status).sort((a, b) => a.day - b.day)[0]?.day ?? null;
  return Object.fromEntries(
    ['maxLux', 'rollingLuxHours', 'rollingDays', 'rest', 'lifetime'].map(limit => [
      limit,
      { logged: first(limit, 'logged'), planned: first(limit, 'planned') },
    ]),
  );
}

export function slowFitCheck(ledger) {
  const known = new Map();
  return display => {
    const covers = (ranges, day) => ranges.some(({ start, end }) => day >= start && day <= end);
    if (daysOf(display).some(day => covers(ledger.entries, day) || !covers(ledger.periods, day))) return false;
    const after = { ...ledger, entries: [...ledger.entries, display] };
    const touched = ledger.periods.filter(period => period.start <= display.end && period.end >= display.start);
    const days = expand(after.entries);
    const parts = slowParts(days);
    const isOver = (period, part) =>
      !forecastOf(
        days.filter(fallsOn(part)).filter(({ day }) => covers([period], day)),
        period,
        0,
      ).planFits;
    const lit = display.part ? [keyOf(display)] : parts;
    if (touched.some(period => lit.some(part => isOver(period, part)))) return false;
    if (!known.has(keyOf(display))) known.set(keyOf(display), failures(ledger, parts));
    const before = known.get(keyOf(display));
    const excessBefore = ({ limit, day, entry, part }) =>
      before.find(old => old.limit === limit && old.part === part && old.day === day && old.entry === entry)?.excess ??
      0;
    return failures(after).every(
      failure =>
        failure.day < display.start ||
        ((failure.day > display.end || (failure.part && !lit.includes(failure.part))) &&
          failure.excess <= excessBefore(failure)),
    );
  };
}
