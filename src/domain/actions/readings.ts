import { contains, type DateRange, type Day, FIRST_DAY, NO_END, onwardsFrom, overlaps, rangeText, upTo } from '../day';
import { canJoin, wholeOf } from '../dose/split';
import type { Hundredths } from '../quantities';
import { type ActionContext, Refusal, sameValue } from '../records/changes';
import { checked } from '../records/checks';
import { displayOf, overlapping, type WholeDisplay } from '../records/display';
import type { Ledger } from '../records/ledger';
import {
  countingOn,
  inReadingOrder,
  isSameFigure,
  isSameReading,
  type LightReading,
  lightReading,
} from '../records/reading';
import { readingsOf } from '../records/readingsOf';
import type { Entry } from '../records/records';
import type { Id } from '../records/values';
import { type BulkPlan, bulkPlan, bulkRow, noteMeasuredTotal } from './bulk';
import { editDays } from './days';
import { patchDisplay, replaceEntries } from './ledgerEdit';
import { settled } from './settle';

/** A display keeps its readings as facts. Each entry has the level that holds on its days, and names the reading's date. */

/** A level is often read while a show is hung. Much earlier than that, the date is a slip. */
const HANGING_DAYS = 60;

type Level = Pick<Entry, 'displayLux' | 'readOn' | 'readBy' | 'meter'>;

function levelOf({ day, lux, readBy, meter }: LightReading): Level {
  return { displayLux: lux, readOn: day, readBy, meter };
}

function withLevel(
  ledger: Ledger,
  id: Id,
  days: DateRange,
  level: Level,
  context: ActionContext,
  applies: (entry: Entry) => boolean = () => true,
): Ledger {
  return editDays(
    ledger,
    displayOf(ledger, id).entries.filter(applies),
    days,
    part => ({ ...part, ...level }),
    context,
  );
}

function withReadings(ledger: Ledger, id: Id, readings: readonly LightReading[]): Ledger {
  return patchDisplay(ledger, id, { readings: inReadingOrder(readings) });
}

function checkPast(day: Day, { today }: ActionContext): void {
  if (day > today) throw new Refusal('A reading cannot be dated after today', 'day');
}

export function checkReadingDate(display: WholeDisplay, day: Day, context: ActionContext): void {
  checkPast(day, context);
  if (day > display.end || day < Math.min(display.start, context.today) - HANGING_DAYS)
    throw new Refusal(`It was not on display then: its dates are ${rangeText(display, context.showDate)}`, 'day');
}

/** The stored readings, with this date's if only the entries hold that one. */
function storedWith(display: WholeDisplay, day: Day): LightReading[] {
  return [
    ...display.readings.filter(each => each.day !== day),
    ...readingsOf(display).filter(each => each.day === day),
  ];
}

/** Adds it to the list, and changes no level. One that is there already only has its blanks filled. */
export function keepReading(ledger: Ledger, id: Id, given: LightReading, context: ActionContext): Ledger {
  const reading = checked(lightReading, given);
  const stored = storedWith(displayOf(ledger, id), reading.day);
  const twin = stored.find(each => isSameReading(each, reading));
  if (!twin) checkPast(reading.day, context);
  const whole = twin
    ? { ...reading, ...twin, readBy: twin.readBy ?? reading.readBy, meter: twin.meter ?? reading.meter }
    : reading;
  return sameValue(whole, twin) ? ledger : withReadings(ledger, id, [...stored.filter(each => each !== twin), whole]);
}

/** What was planned for this day, before any reading. */
function plannedOn(display: WholeDisplay, day: Day): Pick<LightReading, 'plannedLux'> {
  const { readOn, displayLux } = display.entries.find(({ end }) => end >= day) ?? display.last;
  const plannedLux = readOn === null ? displayLux : countingOn(display.readings, readOn)?.plannedLux;
  return plannedLux === undefined ? {} : { plannedLux };
}

/** Stores those of `held` that only entries named, and whose days have now gone to another reading. */
function keepingCovered(ledger: Ledger, id: Id, held: readonly LightReading[]): Ledger {
  const display = displayOf(ledger, id);
  const dates = new Set(readingsOf(display).flatMap(({ day, spotCheck }) => (spotCheck ? [] : day)));
  const covered = held.filter(({ day, spotCheck }) => !spotCheck && !dates.has(day));
  return covered.length ? withReadings(ledger, id, [...display.readings, ...covered]) : ledger;
}

/** Keeps it, and gives it the days until the next reading unless its date has one that is as high. */
export function addReading(ledger: Ledger, id: Id, reading: LightReading, context: ActionContext): Ledger {
  const { day } = reading;
  const display = displayOf(ledger, id);
  const held = readingsOf(display);
  if (held.some(each => isSameReading(each, reading))) return keepReading(ledger, id, reading, context);
  if (!held.some(each => isSameFigure(each, reading))) checkReadingDate(display, day, context);
  if (reading.spotCheck) return keepReading(ledger, id, reading, context);
  const kept = keepReading(ledger, id, { ...plannedOn(display, day), ...reading }, context);
  if (reading.lux <= (countingOn(held, day)?.lux ?? -1)) return kept;
  const next = held.find(each => each.day > day && !each.spotCheck)?.day ?? NO_END + 1;
  const level = levelOf(reading);
  const onwards = withLevel(kept, id, { start: day, end: next - 1 }, level, context);
  const lit = withLevel(onwards, id, upTo(day - 1), level, context, ({ readOn }) => readOn === day);
  return settled(keepingCovered(lit, id, held), context);
}

/** Gives the unlogged days before this date the level that was read on it. Earlier readings stay in the list. */
export function applyBackFrom(ledger: Ledger, id: Id, day: Day, context: ActionContext): Ledger {
  const held = readingsOf(displayOf(ledger, id));
  const lit = withLevel(
    ledger,
    id,
    upTo(day - 1),
    levelOf(countingOn(held, day)!),
    context,
    ({ status }) => status === 'planned',
  );
  return settled(keepingCovered(lit, id, held), context);
}

/** Makes one entry again of the two that meet on this day, where nothing tells them apart. */
function rejoined(ledger: Ledger, id: Id, day: Day, context: ActionContext): Ledger {
  const pair = displayOf(ledger, id).entries.filter(({ start, end }) => end === day - 1 || start === day);
  const [first, second] = pair;
  if (!first || !second || first.sequence !== second.sequence || !canJoin(first, second, ledger.loggerImports))
    return ledger;
  if (pair.some(entry => overlapping(ledger, entry).length)) return ledger;
  return replaceEntries(ledger, pair, entry => (entry === first ? wholeOf(pair) : []), context);
}

/** The days that had their level from a date with no reading left go back to the level before it. */
function withLevelBefore(
  ledger: Ledger,
  id: Id,
  { day, lux, plannedLux }: LightReading,
  context: ActionContext,
): Ledger {
  const display = displayOf(ledger, id);
  const own = display.entries.filter(({ readOn }) => readOn === day);
  const earlier = readingsOf(display).filter(each => each.day < day && !each.spotCheck);
  const eve = display.entries.find(entry => contains(entry, day - 1) && entry.readOn === null);
  const unread = (displayLux: Hundredths): Level => ({ displayLux, readOn: null, readBy: null, meter: null });
  // A level that was set by hand since the last reading is the one that held before.
  const steps: [from: Day, level: Level][] = [
    [FIRST_DAY, unread(plannedLux ?? eve?.displayLux ?? lux)],
    ...[...new Set(earlier.map(each => each.day))].map((from): [Day, Level] => [
      from,
      levelOf(countingOn(earlier, from)!),
    ]),
    ...(eve && earlier.length ? [[day, unread(eve.displayLux)] as [Day, Level]] : []),
  ];
  const lit = steps.reduce((edited, [start, level], index) => {
    const days = { start, end: (steps[index + 1]?.[0] ?? NO_END + 1) - 1 };
    return own.some(entry => overlaps(entry, days))
      ? withLevel(edited, id, days, level, context, ({ readOn }) => readOn === day)
      : edited;
  }, ledger);
  return rejoined(lit, id, day, context);
}

/** Takes `old` out of the list and puts these in. The days that had their level from its date follow. */
function exchanged(
  ledger: Ledger,
  id: Id,
  old: LightReading,
  others: readonly LightReading[],
  context: ActionContext,
): Ledger {
  const stored = storedWith(displayOf(ledger, id), old.day);
  if (!stored.some(each => sameValue(each, old)))
    throw new Refusal('This reading has been changed. Go back to see what is there now.');
  const left = stored.filter(each => !sameValue(each, old) && !others.some(other => isSameReading(each, other)));
  const readings = inReadingOrder([...left, ...others]);
  const listed = withReadings(ledger, id, readings);
  if (old.spotCheck) return listed;
  const counting = countingOn(readings, old.day);
  return settled(
    counting
      ? withLevel(listed, id, onwardsFrom(FIRST_DAY), levelOf(counting), context, ({ readOn }) => readOn === old.day)
      : withLevelBefore(listed, id, old, context),
    context,
  );
}

/** Puts another reading in place of a mistaken one or, with null, removes it. */
export function planReadingChange(
  ledger: Ledger,
  id: Id,
  old: LightReading,
  given: LightReading | null,
  context: ActionContext,
): BulkPlan {
  const row = bulkRow(ledger, (held, leaveOut) => {
    const reading = given && checked(lightReading, given);
    const staysInPlace = reading?.day === old.day && reading.spotCheck === old.spotCheck;
    const left = exchanged(held, id, old, staysInPlace ? [{ ...old, ...reading }] : [], context);
    const after = reading && !staysInPlace ? addReading(left, id, reading, context) : left;
    noteMeasuredTotal(held, after, leaveOut);
    return after;
  });
  if (row.refusal) throw row.refusal;
  const summary = given ? 'Reading corrected' : 'Reading removed';
  return { ...bulkPlan(summary, [row], context), summary };
}
