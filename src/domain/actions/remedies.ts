import { type Day, onwardsFrom } from '../day';
import { fitOf } from '../limits/fit';
import { firstDayToPlan, marginsOf, type Member, memberFits, memberOf } from '../planning/checklist';
import type { Hundredths, LightUnit } from '../quantities';
import { type ActionContext, Refusal } from '../records/changes';
import type { WholeDisplay } from '../records/display';
import type { Ledger } from '../records/ledger';
import type { Entry, Exhibition } from '../records/records';
import type { Id } from '../records/values';
import { mapped, type Work } from '../work';
import { type BulkPlan, bulkPlan, bulkRow } from './bulk';
import { editDays, type PlanContext } from './days';
import { endOn } from './running';
import { settled } from './settle';

/** What to do about an object that does not fit. No remedy changes a day before today, or one that is logged. */

export type Adjustment = 'end' | 'dim';

export interface RemedyContext extends PlanContext {
  readonly lightUnit: LightUnit;
}

export interface RemedyPlan extends BulkPlan {
  readonly how: Adjustment;
  /** By object: its new last day, or its new level. */
  readonly values: ReadonlyMap<Id, number>;
}

/** Its first display that does not fit and has days left to change, with the latest end and the level that fit. */
export function faultOf(
  member: Member,
  exhibition: Exhibition,
  { today, lightUnit }: Pick<RemedyContext, 'today' | 'lightUnit'>,
): { display: WholeDisplay; end: Day | null; lux: Hundredths | null } | null {
  for (const display of member.displays) {
    if (!fitOf(member.ledger, [display], today).obstacles.length) continue;
    const margins = marginsOf({ ...member, displays: [display] }, exhibition, today, lightUnit);
    if (!margins) continue;
    const end = margins.latestEnd.value;
    return { display, end: end !== null && end < display.end ? end : null, lux: margins.highestLux.value };
  }
  return null;
}

export const NOTHING_TO_CHANGE = 'No remedy: the fault is not in its planned days from today on';

/** A dimming is a plan, so the days that it lowers no longer carry a reading. */
function dimmed(ledger: Ledger, display: WholeDisplay, lux: Hundredths, context: ActionContext): Ledger {
  const dim = (part: Entry): Entry =>
    part.displayLux > lux ? { ...part, displayLux: lux, readOn: null, readBy: null, meter: null } : part;
  const days = onwardsFrom(firstDayToPlan(display, context.today));
  return settled(editDays(ledger, display.entries, days, dim, context), context);
}

/** The object once it ends on the date that fits, or is dimmed to the level that fits. Refused unless it then fits. */
export function adjusted(
  how: Adjustment,
  member: Member,
  exhibition: Exhibition,
  context: RemedyContext,
): { ledger: Ledger; value: number } {
  const fault = faultOf(member, exhibition, context);
  if (!fault) throw new Refusal(NOTHING_TO_CHANGE);
  const value = how === 'end' ? fault.end : fault.lux;
  if (value !== null) {
    const ledger =
      how === 'end'
        ? endOn(member.ledger, fault.display.id, value, context)
        : dimmed(member.ledger, fault.display, value, context);
    if (memberFits(memberOf(ledger, exhibition, context.today)!)) return { ledger, value };
  }
  throw new Refusal(how === 'end' ? 'No end date from today on makes it fit' : 'No lower level makes it fit');
}

export function* adjustMembers(
  how: Adjustment,
  members: readonly Member[],
  exhibition: Exhibition,
  context: RemedyContext,
): Work<RemedyPlan> {
  const values = new Map<Id, number>();
  const rows = yield* mapped(members, member =>
    bulkRow(member.ledger, () => {
      const { ledger, value } = adjusted(how, member, exhibition, context);
      values.set(ledger.object.id, value);
      return ledger;
    }),
  );
  return {
    ...bulkPlan(how === 'end' ? 'Ended on the date that fits' : 'Dimmed to the level that fits', rows, context),
    how,
    values,
  };
}
