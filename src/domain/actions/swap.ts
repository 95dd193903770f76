import { uniqueKey } from '../accession';
import { contains, type Day } from '../day';
import { fitOf } from '../limits/fit';
import { type Member, memberFits, memberOf } from '../planning/checklist';
import { type ActionContext, Refusal } from '../records/changes';
import { datesOf, displaysIn, type WholeDisplay } from '../records/display';
import type { Ledger } from '../records/ledger';
import type { Exhibition, MuseumObject } from '../records/records';
import { mapped, type Work } from '../work';
import { type BulkPlan, bulkPlan, type BulkRow, bulkRow } from './bulk';
import type { PlanContext } from './days';
import { newLedger } from './objects';
import { faultOf, NOTHING_TO_CHANGE, type RemedyContext } from './remedies';
import { deleteEntries, endOn } from './running';
import { addStay, type StayRequest } from './stay';

/** An object that does not fit stays for as long as it does, and another takes the rest of its days, spot and case. */

export interface SwapRequest {
  readonly members: readonly Member[];
  /** Each object gets its own facsimile. Otherwise it gets the first of `others` that is free and fits. */
  readonly facsimiles: boolean;
  /** The chosen objects or, for facsimiles, those that already have a `facsimileNumber`. */
  readonly others: readonly Ledger[];
}

export interface Swap {
  readonly down: MuseumObject;
  readonly up: MuseumObject;
  /** The first day of the one that goes up. */
  readonly day: Day;
  readonly stay: StayRequest;
}

export interface SwapPlan extends BulkPlan {
  readonly swaps: readonly Swap[];
}

export function facsimileNumber({ accessionNo }: MuseumObject): string {
  return `${accessionNo} facsimile`;
}

function facsimileOf(object: MuseumObject, namesakes: readonly Ledger[], context: ActionContext): Ledger {
  const accessionNo = facsimileNumber(object);
  const held = namesakes.find(other => uniqueKey(other.object.accessionNo) === uniqueKey(accessionNo));
  if (held && !held.object.needsNoAllowance)
    throw new Refusal(`${held.object.accessionNo} exists, and is not marked “Needs no allowance”`);
  const title = `Facsimile of ${object.title}`;
  return held ?? newLedger({ accessionNo, title, location: null, notes: null, needsNoAllowance: true }, null, context);
}

/** The days that it gives up. With no end that fits, those are all its days or, once it is up, those after today. */
export function daysToSwap(
  member: Member,
  exhibition: Exhibition,
  context: RemedyContext,
): { display: WholeDisplay; day: Day } | null {
  const fault = faultOf(member, exhibition, context);
  if (!fault) return null;
  const { display, end } = fault;
  const day = end === null ? Math.max(display.start, context.today + 1) : end + 1;
  return day <= display.end && contains(datesOf(exhibition), day) ? { display, day } : null;
}

function stayInstead(display: WholeDisplay, day: Day, exhibition: Exhibition): StayRequest {
  return {
    start: day === exhibition.start ? null : day,
    end: display.end >= datesOf(exhibition).end ? null : display.end,
    lux: display.entries.find(entry => contains(entry, day))!.displayLux,
    spot: display.spot,
    caseName: display.caseName,
    endsOngoing: false,
  };
}

/** Refused unless it fits. */
function hung(ledger: Ledger, exhibition: Exhibition, stay: StayRequest, context: PlanContext): Ledger {
  const after = addStay(ledger, exhibition, stay, context);
  const { obstacles } = fitOf(after, displaysIn(after, exhibition), context.today);
  if (context.allowance === null && obstacles.some(({ kind }) => kind === 'noPeriod'))
    throw new Refusal('It needs an allowance for these dates', 'allowance');
  if (obstacles.length) throw new Refusal('It does not fit on those days');
  return after;
}

export function* swapMembers(
  { members, facsimiles, others }: SwapRequest,
  exhibition: Exhibition,
  context: RemedyContext,
): Work<SwapPlan> {
  const leaving = new Set(members.map(({ ledger }) => ledger.object.id));
  const waiting = facsimiles ? [] : others.filter(({ object }) => !leaving.has(object.id));
  const passedOver = new Map<Ledger, Refusal>();
  const swaps: Swap[] = [];

  const replacement = (object: MuseumObject, stay: StayRequest): BulkRow => {
    const hang = (ledger: Ledger): BulkRow =>
      bulkRow(ledger, held => hung(held, exhibition, stay, context), !others.includes(ledger));
    if (facsimiles) {
      const row = hang(facsimileOf(object, others, context));
      if (leaving.has(row.after.object.id)) throw new Refusal('Its facsimile does not fit either');
      if (row.refusal) throw new Refusal(`Its facsimile cannot go up. ${row.refusal.message}`);
      return row;
    }
    for (const [index, ledger] of waiting.entries()) {
      const row = hang(ledger);
      if (!row.refusal) {
        waiting.splice(index, 1);
        return row;
      }
      passedOver.set(ledger, row.refusal);
    }
    throw new Refusal('No chosen object is left that fits in its place');
  };
  const pairs = yield* mapped(members, member => {
    const ups: BulkRow[] = [];
    const down = bulkRow(member.ledger, (held, leaveOut) => {
      const freed = daysToSwap(member, exhibition, context);
      if (!freed) throw new Refusal(NOTHING_TO_CHANGE);
      const { display, day } = freed;
      const after =
        day > display.start ? endOn(held, display.id, day - 1, context) : deleteEntries(held, display.entries, context);
      const stay = stayInstead(display, day, exhibition);
      const up = replacement(held.object, stay);
      ups.push(up);
      swaps.push({ down: held.object, up: up.after.object, day, stay });
      const left = memberOf(after, exhibition, context.today);
      if (left && !memberFits(left)) leaveOut('It is swapped, but the days that it keeps still do not fit');
      return after;
    });
    return [down, ...ups];
  });
  const unused = waiting.map(ledger =>
    bulkRow(ledger, () => {
      throw passedOver.get(ledger) ?? new Refusal('It is not needed');
    }),
  );
  return { ...bulkPlan('Swap planned', [...pairs.flat(), ...unused], context), swaps };
}
