import { uniqueKey } from '../../domain/accession';
import { checkHasEnded, newDisplay } from '../../domain/actions/entries';
import { nextSequence } from '../../domain/actions/ledgerEdit';
import { editObject, newLedger, withDetails } from '../../domain/actions/objects';
import { withPeriod } from '../../domain/actions/periods';
import { settled } from '../../domain/actions/settle';
import { withTouchingJoined } from '../../domain/actions/touching';
import { contains, dayCount, isOngoing, rangeText } from '../../domain/day';
import { periodLabel } from '../../domain/planning/periodDrafts';
import { MAX_ENTRY_DAYS } from '../../domain/quantities';
import { type ActionContext, Refusal } from '../../domain/records/changes';
import { checked, ENTRY_TOO_LONG, entryFields } from '../../domain/records/checks';
import { newEntry } from '../../domain/records/entry';
import { namesOf, pick } from '../../domain/records/field';
import type { Ledger } from '../../domain/records/ledger';
import {
  type Entry,
  type EntryFields,
  makeEntryFields,
  type ObjectFields,
  type Period,
  type PeriodFields,
  type Policy,
} from '../../domain/records/records';
import type { Detail, Id } from '../../domain/records/values';
import { quoted } from '../table/table';
import type { ReadingRow } from './columns';
import { type GivenEntry, matchHeld } from './heldDays';
import { checkAgrees, disagreement, inGroup, RowRefusal } from './mergeFields';
import { withReadingRow } from './mergeReading';
import type { RowValues } from './rows';

const NO_TITLE = '(no title)';
const NO_DETAILS: readonly Detail[] = [];
const PAIRS = [
  ['serviceLux', 'serviceHours'],
  ['daylightLux', 'daylightHours'],
] as const;

export interface MergeContext extends ActionContext {
  readonly policies: ReadonlyMap<string, Policy>;
  readonly replace: boolean;
}

type GivenObject = Partial<ObjectFields> & { accessionNo: string };
type GivenPeriod = Partial<Period> & Pick<Period, 'start' | 'end' | 'allowance'>;

/** A line break or a no-break space does not make another title. */
function titleKey(title: string): string {
  return /[^ -~]| {2}/.test(title) ? title.normalize().replace(/\s+/g, ' ') : title;
}

/** One object as the rows read so far leave it. A row that throws changes nothing. */
export class ObjectDraft {
  readonly held: Ledger | null;
  private edited: Ledger | null;
  private named: { title?: string; policyId?: string } | undefined;
  private readonly givenPeriods: GivenPeriod[] = [];
  /** The entries that the file adds, in its order. Each is a display of its own until `finish`. */
  private readonly added: Entry[] = [];
  private readonly matchedIds: Id[] = [];

  constructor(held: Ledger | null) {
    this.held = this.edited = held;
  }

  /** False if the row said nothing new. */
  add(values: RowValues, context: MergeContext): boolean {
    const [before, entries] = [this.edited, this.added.length];
    const object = values.object as GivenObject;
    const named = {
      title: object.title && object.title !== NO_TITLE ? titleKey(object.title) : undefined,
      policyId: object.policyId ? uniqueKey(object.policyId) : undefined,
    };
    const period = values.period as GivenPeriod | undefined;
    let ledger = this.withObject(object, named, context);
    if (period) ledger = this.withPeriod(ledger, period, context);
    if (values.entry) ledger = this.withEntry(ledger, values.entry as unknown as GivenEntry, period, context);
    this.edited = ledger;
    this.named = { title: this.named?.title ?? named.title, policyId: this.named?.policyId ?? named.policyId };
    if (period) this.givenPeriods.push(period);
    return ledger !== before || this.added.length > entries;
  }

  /** Readings come after all other rows, so they find the displays whole. False if the row said nothing new. */
  read(row: ReadingRow, context: MergeContext): boolean {
    if (this.added.length) this.edited = this.finish(context);
    this.added.length = 0;
    const before = this.edited!;
    this.edited = withReadingRow(before, row, context);
    return this.edited !== before;
  }

  private withObject(given: GivenObject, named: NonNullable<ObjectDraft['named']>, context: MergeContext): Ledger {
    const { held, edited: ledger } = this;
    const policy = named.policyId ? context.policies.get(named.policyId) : (ledger?.policy ?? null);
    if (policy === undefined)
      throw new RowRefusal(
        `There is no policy called ${quoted(given.policyId!)}. Choose one for it, or add it first.`,
        'object',
        'policyId',
      );
    const before =
      held && !context.replace
        ? {
            title: held.object.title === NO_TITLE ? null : titleKey(held.object.title),
            policyId: held.policy && uniqueKey(held.policy.name),
          }
        : undefined;
    checkAgrees('object', given.accessionNo, named, this.named, before);
    if (held && !context.replace)
      checkAgrees('object', given.accessionNo, pick(given, ['needsNoAllowance', 'blueWool']), undefined, held.object);

    const old = ledger?.object;
    const title = !named.title || named.title === titleKey(old?.title ?? '') ? (old?.title ?? NO_TITLE) : given.title!;
    const fields = {
      accessionNo: old?.accessionNo ?? given.accessionNo,
      title,
      location: given.location ?? old?.location ?? null,
      notes: given.notes ?? old?.notes ?? null,
      needsNoAllowance: given.needsNoAllowance ?? old?.needsNoAllowance ?? false,
      blueWool: given.blueWool ?? old?.blueWool ?? null,
      details: withDetails(old?.details ?? NO_DETAILS, given.details ?? NO_DETAILS),
    };
    if (ledger && policy === ledger.policy && namesOf(fields).every(name => fields[name] === old![name])) return ledger;
    return inGroup('object', () =>
      ledger ? editObject(ledger, fields, policy, context) : newLedger(fields, policy, context),
    );
  }

  private withPeriod(ledger: Ledger, given: GivenPeriod, context: MergeContext): Ledger {
    const sameDates = (period: GivenPeriod): boolean => period.start === given.start && period.end === given.end;
    const old = ledger.periods.find(sameDates);
    if (old) {
      const earlier = this.givenPeriods.find(period => sameDates(period) && disagreement(given, period));
      checkAgrees(
        'period',
        `the period ${old.label}`,
        given,
        earlier,
        context.replace ? undefined : this.held?.periods.find(sameDates),
      );
      if (!disagreement(given, old) && (old.approvedBy !== null || !given.approvedBy)) return ledger;
    }
    const fields: PeriodFields = {
      label: given.label ?? old?.label ?? periodLabel(given),
      start: given.start,
      end: given.end,
      allowance: given.allowance,
      prior: given.prior ?? old?.prior ?? 0,
      priorCarriedOver: given.priorCarriedOver ?? old?.priorCarriedOver ?? false,
      approvedBy: given.approvedBy ?? old?.approvedBy ?? null,
    };
    return inGroup('period', () => withPeriod(ledger, old?.id ?? null, fields, context, given.priorEnteredOn));
  }

  private withEntry(ledger: Ledger, row: GivenEntry, period: GivenPeriod | undefined, context: MergeContext): Ledger {
    for (const [lux, hours] of PAIRS) {
      const lacking =
        row[lux] && row[hours] === undefined
          ? hours
          : row[lux] === undefined && row[hours] && [row[hours]].flat().some(Boolean)
            ? lux
            : null;
      if (lacking) throw new RowRefusal('This light needs both its lux and its hours.', 'entry', lacking);
    }
    if (row.importedLoggerDays?.some(({ day }) => day > context.today))
      throw new RowRefusal('A day after today cannot have been measured.', 'entry', 'importedLoggerDays');
    const whole = inGroup('entry', () => {
      // The checked copy is not kept: rows share their lists, which saves a third of the memory.
      const fields = makeEntryFields(row, {} as EntryFields);
      checked(entryFields, fields);
      if (!isOngoing(fields) && dayCount(fields) > MAX_ENTRY_DAYS) throw new Refusal(ENTRY_TOO_LONG, 'end');
      checkHasEnded(fields, context.today);
      return fields;
    });
    if (period && !(contains(period, row.start) && (contains(period, row.end) || isOngoing(row)))) {
      const message = `The dates ${rangeText(row, context.showDate)} do not lie within their budget period.`;
      throw new RowRefusal(message, 'entry', contains(period, row.start) ? 'end' : 'start');
    }
    const match = matchHeld(ledger, row, whole, context);
    for (const fields of match.rest) {
      const periodId = ledger.periods.find(each => contains(each, fields.start))?.id ?? null;
      const sequence = nextSequence(ledger) + this.added.length;
      this.added.push(
        newEntry(fields, { objectId: ledger.object.id, displayId: context.newId(), periodId, sequence }, context),
      );
    }
    this.matchedIds.push(...match.displayIds);
    return match.ledger;
  }

  /** The object once all rows are in. Rows that touch are one display, and every entry is laid into its periods. */
  finish(context: ActionContext): Ledger {
    const ledger = this.edited!;
    if (ledger === this.held && !this.added.length) return ledger;
    const displays = this.added.map(entry => newDisplay(ledger, entry, { newId: () => entry.displayId }));
    const whole = {
      ...ledger,
      displays: [...ledger.displays, ...displays],
      entries: [...ledger.entries, ...this.added],
    };
    const held = new Set(ledger.displays.map(({ id }) => id));
    const mayJoin = (...ids: Id[]): boolean =>
      ids.some(id => !held.has(id)) && ids.every(id => !held.has(id) || this.matchedIds.includes(id));
    return settled(withTouchingJoined(whole, mayJoin), context);
  }
}
