import { contains, type DateRange, type Day, isOngoing, rangeText } from '../day';
import { needsNextPeriod, noticeFor } from '../planning/checklist';
import { periodsNeeded } from '../planning/periodDrafts';
import type { Hundredths } from '../quantities';
import { change, Refusal } from '../records/changes';
import { closureDays, sortedDays } from '../records/datedLight';
import { datesOf, displaysIn } from '../records/display';
import { kindOf, kindTitle } from '../records/exhibitionKind';
import type { Ledger } from '../records/ledger';
import type { Exhibition, ExhibitionFields } from '../records/records';
import { mapped, type Work } from '../work';
import { type BulkEdit, type BulkPlan, bulkPlan, type BulkRow, bulkRow } from './bulk';
import type { PlanContext } from './days';
import { type Hanging, removeObjects, reviseExhibition, type RevisionPlan } from './exhibitions';
import { addPeriods } from './periods';
import { logUpTo } from './running';

/** The steps that an exhibition offers, each with the date that its form starts from. */

export type ExhibitionStepName =
  'log' | 'extend' | 'postpone' | 'closeEarly' | 'closure' | 'event' | 'renew' | 'delete';

export interface ExhibitionStepValues {
  readonly day: Day | null;
  /** The end of a closure of several days. */
  readonly lastDay: Day | null;
  readonly lux: Hundredths | null;
  readonly hours: Hundredths | null;
  readonly keepsPast: boolean;
  readonly endsOwnDates: boolean;
}

function lastDayToLog({ exhibition, ledgers }: Hanging, today: Day): Day {
  const ends = ledgers.flatMap(ledger => displaysIn(ledger, exhibition)).map(({ end }) => end);
  return Math.min(
    today,
    ends.reduce((last, end) => Math.max(last, end), exhibition.start),
  );
}

function isDue(ledger: Ledger, exhibition: Exhibition, today: Day): boolean {
  return displaysIn(ledger, exhibition).some(display => needsNextPeriod(ledger, display, today));
}

/** The objects whose ongoing displays need their next period. */
export function dueForPeriods({ exhibition, ledgers }: Hanging, today: Day): Ledger[] {
  return ledgers.filter(ledger => isDue(ledger, exhibition, today));
}

export function offeredExhibitionSteps(hanging: Hanging, today: Day): ExhibitionStepName[] {
  const { exhibition, ledgers } = hanging;
  const hasDaysToLog = (ledger: Ledger): boolean =>
    displaysIn(ledger, exhibition).some(({ entries }) =>
      entries.some(({ status, start }) => status === 'planned' && start <= today),
    );
  const offered: Record<ExhibitionStepName, boolean> = {
    log: ledgers.some(hasDaysToLog),
    extend: exhibition.end !== null,
    postpone: exhibition.start > today,
    closeEarly: exhibition.end !== exhibition.start,
    closure: true,
    event: true,
    renew: dueForPeriods(hanging, today).length > 0,
    delete: true,
  };
  return (Object.keys(offered) as ExhibitionStepName[]).filter(step => offered[step]);
}

export function exhibitionStepDefaults(step: ExhibitionStepName, hanging: Hanging, today: Day): ExhibitionStepValues {
  return {
    day: step === 'log' ? lastDayToLog(hanging, today) : null,
    lastDay: null,
    lux: null,
    hours: null,
    keepsPast: true,
    endsOwnDates: false,
  };
}

export function* planExhibitionStep(
  step: ExhibitionStepName,
  hanging: Hanging,
  { lux, hours, keepsPast, endsOwnDates, ...values }: ExhibitionStepValues,
  context: PlanContext,
): Work<BulkPlan | RevisionPlan> {
  const { exhibition, ledgers } = hanging;
  const { today } = context;
  const dates = datesOf(exhibition);
  const day = values.day!;
  const isRoom = kindOf(exhibition) === 'room';
  const done = (what: string): string => `${kindTitle(exhibition)} ${what}`;
  const demand = (met: boolean, message: string, field = 'day'): void => {
    if (!met) throw new Refusal(message, field);
  };
  const inDates = isRoom
    ? `Choose a date from ${context.showDate(dates.start)} on, when the room opens`
    : `Choose a date within the exhibition, ${rangeText(dates, context.showDate)}`;
  const revise = (summary: string, changed: Partial<ExhibitionFields>): Work<RevisionPlan> =>
    reviseExhibition(summary, hanging, { changed, endsOwnDates, onlyFromToday: false }, context);
  const each = (some: readonly Ledger[], edit: BulkEdit): Work<BulkRow[]> =>
    mapped(some, ledger => bulkRow(ledger, edit));
  if (step === 'closeEarly' || step === 'closure' || step === 'event') demand(contains(dates, day), inDates);
  switch (step) {
    case 'extend':
      demand(day > dates.end, 'Choose a date after the present end');
      return yield* revise('Exhibition extended', { end: day });
    case 'postpone': {
      demand(day > dates.start, 'Choose a date after the present start');
      const days = day - dates.start;
      const extraLight = exhibition.extraLight.map(extra => ({ ...extra, day: extra.day + days }));
      return yield* revise(done('postponed'), {
        start: day,
        end: exhibition.end === null ? null : exhibition.end + days,
        extraLight,
      });
    }
    case 'closeEarly':
      demand(day < dates.end, 'Choose a date before the present end');
      return yield* revise(isRoom ? 'Room closed' : 'Exhibition closed early', { end: day });
    case 'closure': {
      const closed = closureDays({ start: day, end: values.lastDay ?? day }, 'lastDay');
      demand(contains(dates, values.lastDay ?? day), inDates, 'lastDay');
      const holidays = sortedDays([...exhibition.holidays, ...closed]);
      const isOne = closed.length === 1;
      demand(
        holidays.length > exhibition.holidays.length,
        `${isOne ? 'That day is' : 'Those days are'} already closed`,
      );
      return yield* revise(isOne ? 'Closure day added' : 'Closure added', { holidays });
    }
    case 'event':
      return yield* revise('Event added', {
        extraLight: [...exhibition.extraLight, { day, lux: lux!, hours: hours! }],
      });
    case 'log': {
      demand(day <= today, 'Days after today cannot be logged');
      const log: BulkEdit = held =>
        displaysIn(held, exhibition).reduce((edited, { id }) => logUpTo(edited, id, day, context), held);
      return bulkPlan(done('logged'), yield* each(ledgers, log), context);
    }
    case 'renew': {
      const renew: BulkEdit = held => addPeriodsAhead(held, displaysIn(held, exhibition).filter(isOngoing), context);
      return bulkPlan('Next periods added', yield* each(dueForPeriods(hanging, today), renew), context);
    }
    case 'delete': {
      const { rows } = yield* removeObjects(hanging, keepsPast, context);
      return bulkPlan(done('deleted'), rows, context, [change('exhibitions', exhibition, null)]);
    }
  }
}

/** From the start of each display to the end of the notice, so that the question is settled for a while. */
function addPeriodsAhead(ledger: Ledger, displays: readonly DateRange[], context: PlanContext): Ledger {
  const { today, allowance } = context;
  const drafts = displays
    .slice(0, 1)
    .flatMap(({ start }) => periodsNeeded(ledger, { start, end: noticeFor(start, today).end }));
  return addPeriods(ledger, drafts, { allowance, approvedBy: null }, context);
}
