import { contains, type DateRange, type Day, earliest, isOngoing, NO_END } from '../day';
import { lastPossibleEnd } from '../limits/judge';
import { checkSpotsFree, newTenancies, tenanciesOf } from '../planning/spots';
import type { Hundredths } from '../quantities';
import { attempt, Refusal } from '../records/changes';
import { displayOf, isAllLogged, isEndedNotLogged, type WholeDisplay } from '../records/display';
import type { Ledger } from '../records/ledger';
import { isOnDisplay } from '../records/light';
import type { Id } from '../records/values';
import { type BulkPlan, bulkPlan, bulkRow, noteMeasuredTotal } from './bulk';
import { entryInTheWay, type PlanContext } from './days';
import { patchDisplay } from './ledgerEdit';
import { applyReading, endOn, logUpTo, type Reading, takeDown } from './running';

/** The steps that a display offers, each with the values that its form starts from. */

export type DisplayStepName = 'log' | 'reading' | 'takeDownToday' | 'takeDown' | 'end' | 'extend' | 'stillUp';

export interface StepValues extends Omit<Reading, 'day' | 'lux'> {
  /** `NO_END` for until further notice. Null where the user must choose. */
  readonly day: Day | null;
  readonly lux: Hundredths | null;
  /** It gives up its spot if another object holds that on the new days. */
  readonly leavesSpot: boolean;
}

const SUMMARIES: Record<DisplayStepName, string> = {
  log: 'Logged up to today',
  reading: 'Reading saved',
  takeDownToday: 'Taken down and logged',
  takeDown: 'Taken down and logged',
  end: 'End date saved',
  extend: 'Display extended',
  stillUp: 'Display extended',
};

export function offeredSteps(ledger: Ledger, display: WholeDisplay, today: Day): DisplayStepName[] {
  const begun = display.start <= today;
  const next = { start: display.end + 1, end: display.end + 1 };
  const canGrow = !isOngoing(display) && !entryInTheWay(ledger, next, () => false);
  const offered: Record<DisplayStepName, boolean> = {
    log: display.entries.some(({ status, start }) => status === 'planned' && start <= today),
    reading: display.entries.some(isOnDisplay),
    takeDownToday: contains(display, today) && !display.takenDown,
    takeDown: begun && !isAllLogged(display),
    end: display.end > today,
    extend: canGrow,
    stillUp: canGrow && (isEndedNotLogged(display, today) || display.review === 'endUnknown'),
  };
  return (Object.keys(offered) as DisplayStepName[]).filter(step => offered[step]);
}

/** Until further notice, unless the object has somewhere else to be. */
function stillUpUntil({ entries }: Ledger, { end }: DateRange, today: Day): Day {
  const next = earliest(...entries.map(({ start }) => (start > end ? start : null)));
  const isUpElsewhere = entries.some(entry => isOngoing(entry) && entry.start <= end);
  const last = isUpElsewhere ? Math.max(today, end + 1) : lastPossibleEnd(today, today);
  return next === null && !isUpElsewhere ? NO_END : Math.min(last, (next ?? NO_END) - 1);
}

export function stepDefaults(step: DisplayStepName, ledger: Ledger, display: WholeDisplay, today: Day): StepValues {
  const day =
    step === 'stillUp'
      ? stillUpUntil(ledger, display, today)
      : step === 'end' || step === 'extend'
        ? null
        : Math.min(today, display.end);
  return { day, lux: null, readBy: null, meter: null, applyBack: false, leavesSpot: step === 'stillUp' };
}

function stepped(step: DisplayStepName, ledger: Ledger, id: Id, values: StepValues, context: PlanContext): Ledger {
  const day = values.day!;
  const { end } = displayOf(ledger, id);
  switch (step) {
    case 'log':
      return logUpTo(ledger, id, day, context);
    case 'reading':
      return applyReading(ledger, id, { ...values, day, lux: values.lux! }, context);
    case 'takeDownToday':
    case 'takeDown':
      return takeDown(ledger, id, day, context);
    case 'end':
      return endOn(ledger, id, day, context);
    case 'extend':
    case 'stillUp':
      if (day <= end) throw new Refusal(`Choose a date after ${context.showDate(end)}`, 'day');
      return endOn(ledger, id, day, context);
  }
}

/** `neighbours` are the other objects of its exhibition, if it has a spot there. */
export function planDisplayStep(
  step: DisplayStepName,
  { ledger, displayId, neighbours }: { ledger: Ledger; displayId: Id; neighbours: readonly Ledger[] },
  values: StepValues,
  context: PlanContext,
): BulkPlan {
  const row = bulkRow(ledger, (held, leaveOut) => {
    const after = stepped(step, held, displayId, values, context);
    if (step === 'reading') noteMeasuredTotal(held, after, leaveOut);
    const taken = attempt(() =>
      checkSpotsFree(newTenancies({ before: held, after }), neighbours.flatMap(tenanciesOf), context),
    );
    if (!(taken instanceof Refusal)) return after;
    if (!values.leavesSpot) throw taken;
    leaveOut(`${taken.message}, so this display gives up that spot`);
    return patchDisplay(after, displayId, { spot: null });
  });
  if (row.refusal) throw row.refusal;
  return { ...bulkPlan(SUMMARIES[step], [row], context), summary: SUMMARIES[step] };
}
