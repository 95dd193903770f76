import { uniqueKey } from '../accession';
import { type Day, overlaps } from '../day';
import { lastPossibleEnd } from '../limits/judge';
import { displayRead } from '../planning/round';
import { checkSpotsFree, newTenancies, tenanciesOf } from '../planning/spots';
import type { Hundredths } from '../quantities';
import { type ActionContext, attempt, change, changedRows, Refusal, sameValue } from '../records/changes';
import { checked, exhibitionFields } from '../records/checks';
import { datesOf, displaysIn } from '../records/display';
import { kindOf, kindTitle } from '../records/exhibitionKind';
import type { Ledger } from '../records/ledger';
import type { Exhibition, ExhibitionFields, MuseumObject } from '../records/records';
import type { Id } from '../records/values';
import { mapped, type Work } from '../work';
import { type BulkPlan, bulkPlan, type BulkRow, bulkRow, noteMeasuredTotal } from './bulk';
import { type PlanContext, TOO_LONG } from './days';
import { checkAccessionFree } from './objects';
import { outlasts, relit, reviseStay, type Revision } from './revise';
import { applyReading, type Reading } from './running';
import { addStay, leave, type StayRequest } from './stay';

/** All that can be done to an exhibition. Each gives the plan that its preview shows and its Save commits. */

/** An exhibition and the ledgers of its objects. */
export interface Hanging {
  readonly exhibition: Exhibition;
  readonly ledgers: readonly Ledger[];
}

export interface RevisionChoices extends Pick<Revision, 'endsOwnDates' | 'onlyFromToday'> {
  readonly changed: Partial<ExhibitionFields>;
}

function checkLength(fields: ExhibitionFields, old: Exhibition | null, today: Day): void {
  if (fields.end === null || (old && old.end !== null && fields.end <= old.end && fields.start >= old.start)) return;
  if (fields.end > lastPossibleEnd(fields.start, old && fields.start >= old.start ? today : fields.start))
    throw new Refusal(TOO_LONG, 'end');
}

export function createExhibition(id: Id, input: ExhibitionFields, context: ActionContext): BulkPlan {
  const fields = checked(exhibitionFields, input);
  checkLength(fields, null, context.today);
  const created = { ...fields, id, caseOrder: [], createdAt: context.now, updatedAt: context.now };
  return bulkPlan(`${kindTitle(fields)} saved`, [], context, [change('exhibitions', null, created)]);
}

/** The rows, with `instead` in place of each that would put a second object into a spot. The earlier row keeps it. */
function withSpotsSingle(
  rows: readonly BulkRow[],
  others: readonly Ledger[],
  instead: (row: BulkRow, refusal: Refusal) => BulkRow,
  context: ActionContext,
): BulkRow[] {
  const kept = [...rows];
  const edited = new Set(rows.map(({ after }) => after.object.id));
  const unmoved = others.filter(({ object }) => !edited.has(object.id)).flatMap(tenanciesOf);
  const held = rows.map(({ after }) => tenanciesOf(after));
  // A row that goes back to its old days can be in the way of one that was let through.
  for (let again = true; again;) {
    again = false;
    for (let index = kept.length - 1; index >= 0; index--) {
      const wanted = newTenancies(kept[index]!);
      const refusal =
        wanted.length && attempt(() => [unmoved, ...held].forEach(taken => checkSpotsFree(wanted, taken, context)));
      if (!(refusal instanceof Refusal)) continue;
      kept[index] = instead(kept[index]!, refusal);
      held[index] = tenanciesOf(kept[index]!.after);
      again = true;
    }
  }
  return kept;
}

/** New dates for a show that has not opened, or wholly other dates, are a postponement: every display moves along. */
export function revisionOf(
  before: Exhibition,
  { changed, ...choices }: RevisionChoices,
  { today, now }: ActionContext,
): Revision {
  const fields = { ...before, ...checked(exhibitionFields, { ...before, ...changed }) };
  checkLength(fields, before, today);
  const after = sameValue(fields, before) ? before : { ...fields, updatedAt: now };
  const keepsEnd = after.end !== null && after.end === before.end;
  const moves = !keepsEnd && (before.start > today || !overlaps(datesOf(before), datesOf(after)));
  return { ...choices, before, after, postponedBy: moves ? after.start - before.start : 0 };
}

export interface RevisionPlan extends BulkPlan {
  readonly revision: Revision;
  /** How many objects have a later end of their own, and so are asked about. */
  readonly outlasting: number;
}

export function* reviseExhibition(
  done: string,
  { exhibition, ledgers }: Hanging,
  choices: RevisionChoices,
  given: PlanContext,
): Work<RevisionPlan> {
  const revision = revisionOf(exhibition, choices, given);
  const { after, postponedBy } = revision;
  const context = { ...given, exhibitions: [after, ...given.exhibitions] };
  const revised = yield* mapped(ledgers, ledger =>
    bulkRow(ledger, (held, leaveOut) => reviseStay(held, revision, leaveOut, context)),
  );
  const keepDates = ({ before }: BulkRow, { message }: Refusal): BulkRow =>
    bulkRow(before!, (held, leaveOut) => (leaveOut(`It keeps its dates. ${message}`), relit(held, revision, context)));
  const rows = withSpotsSingle(revised, [], keepDates, context);
  const outlasting = ledgers.filter(ledger =>
    displaysIn(ledger, exhibition).some(display => outlasts({ ...display, end: display.end + postponedBy }, revision)),
  ).length;
  return { ...bulkPlan(done, rows, context, changedRows('exhibitions', [exhibition], [after])), revision, outlasting };
}

export interface Addition extends Omit<StayRequest, 'lux'> {
  readonly objects: readonly { readonly ledger: Ledger; readonly lux: Hundredths | null; readonly isNew: boolean }[];
  /** Objects that already have the numbers given to new ones. */
  readonly namesakes: readonly MuseumObject[];
}

export function* addObjects(
  { exhibition, ledgers }: Hanging,
  { objects, namesakes, ...request }: Addition,
  context: PlanContext,
): Work<BulkPlan> {
  const taken = new Map(namesakes.map(object => [uniqueKey(object.accessionNo), object]));
  const rows = yield* mapped(objects, ({ ledger, lux, isNew }) => {
    const add = (held: Ledger): Ledger => {
      if (isNew) checkAccessionFree(taken.get(uniqueKey(held.object.accessionNo)), null);
      if (lux === null) throw new Refusal('Enter the light level', 'lux');
      return addStay(held, exhibition, { ...request, lux }, context);
    };
    return bulkRow(ledger, add, isNew);
  });
  const refuse = (row: BulkRow, refusal: Refusal): BulkRow => ({ ...objectsRow(objects[rows.indexOf(row)]!), refusal });
  const objectsRow = ({ ledger, isNew }: Addition['objects'][number]): BulkRow => ({
    ...bulkRow(ledger, held => held, isNew),
    changes: [],
  });
  return bulkPlan('Objects added', withSpotsSingle(rows, ledgers, refuse, context), context);
}

export function* removeObjects(
  { exhibition, ledgers }: Hanging,
  keepsPast: boolean,
  context: ActionContext,
): Work<BulkPlan> {
  const rows = yield* mapped(ledgers, ledger => bulkRow(ledger, held => leave(held, exhibition, keepsPast, context)));
  return bulkPlan(`Removed from the ${kindOf(exhibition)}`, rows, context);
}

export function readingRound(
  exhibition: Exhibition,
  levels: readonly { readonly ledger: Ledger; readonly lux: Hundredths }[],
  reading: Omit<Reading, 'lux'>,
  context: ActionContext,
): BulkPlan {
  if (!levels.length) throw new Refusal('Enter at least one reading');
  const rows = levels.map(({ ledger, lux }) =>
    bulkRow(ledger, (held, leaveOut) => {
      const after = applyReading(held, displayRead(held, exhibition, reading.day).id, { ...reading, lux }, context);
      noteMeasuredTotal(held, after, leaveOut);
      return after;
    }),
  );
  const refused = rows.find(row => row.refusal);
  if (refused)
    throw new Refusal(`${refused.after.object.accessionNo}: ${refused.refusal!.message}`, refused.refusal!.field);
  const what = `${reading.spotCheck ? 'spot check' : 'reading'}${levels.length === 1 ? '' : 's'}`;
  return bulkPlan(`${levels.length} ${what} saved`, rows, context);
}
