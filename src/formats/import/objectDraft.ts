import { uniqueKey } from '../../domain/accession';
import { checkHasEnded } from '../../domain/actions/entries';
import { nextSequence, showRange } from '../../domain/actions/ledgerEdit';
import { editObject, newLedger } from '../../domain/actions/objects';
import { savePeriod } from '../../domain/actions/periods';
import type { DateRange } from '../../domain/day';
import { dosesOf } from '../../domain/dose/timeline';
import { periodLabel } from '../../domain/planning/periodDrafts';
import { type ActionContext, sameValue } from '../../domain/records/changes';
import { checked, RECORD_CHECKS } from '../../domain/records/checks';
import { byCreation, type Ledger } from '../../domain/records/ledger';
import type { Light } from '../../domain/records/light';
import {
  BLANK_ENTRY,
  type Entry,
  type EntryFields,
  type ObjectFields,
  type Period,
  type PeriodFields,
  type Policy,
} from '../../domain/records/records';
import type { Id } from '../../domain/records/values';
import { quoted } from '../table/table';
import { checkAgrees, disagreement, inGroup, RowRefusal } from './mergeFields';
import type { RowValues } from './rows';

const NO_TITLE = '(no title)';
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
type GivenEntry = Partial<EntryFields> & Pick<EntryFields, 'start' | 'end'>;

/** A line break or a no-break space does not make another title. */
function titleKey(title: string): string {
  return /[^ -~]| {2}/.test(title) ? title.normalize().replace(/\s+/g, ' ') : title;
}

function blankEntry(
  ledger: Ledger,
  periodId: Id,
  { newId, now }: ActionContext,
): Omit<Entry, keyof Light | keyof DateRange> {
  return {
    ...BLANK_ENTRY,
    id: newId(),
    objectId: ledger.object.id,
    periodId,
    sequence: nextSequence(ledger),
    updatedAt: now,
  };
}

/** One object as the rows read so far leave it. A row that throws changes nothing. */
export class ObjectDraft {
  readonly held: Ledger | null;
  ledger: Ledger | null;
  private named: { title?: string; policyId?: string } | undefined;
  private readonly givenPeriods: GivenPeriod[] = [];
  private readonly matchedIds: Id[] = [];

  constructor(held: Ledger | null) {
    this.held = this.ledger = held;
  }

  add(values: RowValues, context: MergeContext): void {
    const object = values.object as GivenObject;
    const named = {
      title: object.title && object.title !== NO_TITLE ? titleKey(object.title) : undefined,
      policyId: object.policyId ? uniqueKey(object.policyId) : undefined,
    };
    const period = values.period as GivenPeriod | undefined;
    let ledger = this.withObject(object, named, context);
    if (period) ledger = this.withPeriod(ledger, period, context);
    if (values.entry) ledger = this.withEntry(ledger, values.entry as GivenEntry, period, context);
    this.ledger = ledger;
    this.named = { title: this.named?.title ?? named.title, policyId: this.named?.policyId ?? named.policyId };
    if (period) this.givenPeriods.push(period);
  }

  private withObject(given: GivenObject, named: NonNullable<ObjectDraft['named']>, context: MergeContext): Ledger {
    const { held, ledger } = this;
    const policy = named.policyId ? context.policies.get(named.policyId) : (ledger?.policy ?? null);
    if (policy === undefined)
      throw new RowRefusal(
        `There is no policy called ${quoted(given.policyId!)}. Add or import it first.`,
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

    const old = ledger?.object;
    const title = !named.title || named.title === titleKey(old?.title ?? '') ? (old?.title ?? NO_TITLE) : given.title!;
    const fields = {
      accessionNo: old?.accessionNo ?? given.accessionNo,
      title,
      location: given.location ?? old?.location ?? null,
      notes: given.notes ?? old?.notes ?? null,
    };
    if (
      ledger &&
      policy === ledger.policy &&
      title === old!.title &&
      fields.location === old!.location &&
      fields.notes === old!.notes
    )
      return ledger;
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
    return inGroup('period', () => savePeriod(ledger, old?.id ?? null, fields, context, given.priorEnteredOn));
  }

  private withEntry(
    ledger: Ledger,
    row: GivenEntry,
    givenPeriod: GivenPeriod | undefined,
    context: MergeContext,
  ): Ledger {
    for (const [lux, hours] of PAIRS) {
      const lacking =
        row[lux] && row[hours] === undefined
          ? hours
          : row[lux] === undefined && row[hours] && [row[hours]].flat().some(Boolean)
            ? lux
            : null;
      if (lacking) throw new RowRefusal('This light needs both its lux and its hours.', 'entry', lacking);
    }
    const candidates =
      this.held?.entries.filter(
        ({ id, start, end }) => start === row.start && end === row.end && !this.matchedIds.includes(id),
      ) ?? [];
    const old = candidates.find(entry => !disagreement(this.withoutOwnLoggerDays(row, entry), entry)) ?? candidates[0];
    const given = old ? this.withoutOwnLoggerDays(row, old) : row;
    const period = ledger.periods.find(({ start, end }) => start <= row.start && row.start <= end);

    const entry = Object.assign(old ? { ...old } : blankEntry(ledger, period?.id ?? '-', context), given) as Entry;
    inGroup('entry', () => {
      checked(RECORD_CHECKS.entries, entry);
      checkHasEnded(entry, context.today);
    });
    if (!period || entry.end > period.end || (givenPeriod && givenPeriod.start !== period.start)) {
      throw new RowRefusal(
        `The dates ${showRange(entry, context)} do not lie within ${givenPeriod ? 'their' : 'one'} budget period.`,
        'entry',
        period ? 'end' : 'start',
      );
    }
    if (old) {
      const unchanged = sameValue(entry, old);
      // A measured total that was not there before changes the figures, so it is no mere filling of a blank.
      const before = { ...old, measuredTotal: old.measuredTotal ?? -1 };
      if (!context.replace) checkAgrees('entry', `the entry ${showRange(old, context)}`, given, undefined, before);
      this.matchedIds.push(old.id);
      if (unchanged) return ledger;
    }
    const loggedAt = entry.status === 'logged' ? (entry.loggedAt ?? context.now) : null;
    const saved = Object.assign(entry, { loggedAt, updatedAt: context.now });
    return {
      ...ledger,
      entries: old
        ? ledger.entries.map(each => (each.id === old.id ? saved : each)).sort(byCreation)
        : [...ledger.entries, saved],
    };
  }

  /** An export lists what an entry's own loggers measured. Coming back, that is not news. */
  private withoutOwnLoggerDays(row: GivenEntry, entry: Entry): GivenEntry {
    const { importedLoggerDays, ...others } = row;
    return importedLoggerDays && sameValue(importedLoggerDays, dosesOf(this.held!, entry).measuredDays) ? others : row;
  }
}
