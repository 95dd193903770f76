import { type Day, overlaps } from '../day';
import { type ActionContext, Refusal } from '../records/changes';
import { checked, periodFields } from '../records/checks';
import type { Ledger } from '../records/ledger';
import type { Period, PeriodFields } from '../records/records';
import type { Id } from '../records/values';
import { found, nameEntry, showRange, withPeriods } from './ledgerEdit';

/** Adds a period, or changes the one with this id. */
export function savePeriod(
  ledger: Ledger,
  id: Id | null,
  input: PeriodFields,
  context: ActionContext,
  priorEnteredOn?: Day,
): Ledger {
  const fields = checked(periodFields, input);
  const old = id === null ? null : found(ledger.periods, id);
  const others = ledger.periods.filter(period => period !== old);

  const clash = others.find(other => overlaps(other, fields));
  if (clash) {
    throw new Refusal(
      `Overlaps the period ${clash.label} (${showRange(clash, context)})`,
      clash.start > fields.start ? 'end' : 'start',
    );
  }
  const outside = ledger.entries.find(
    entry => entry.periodId === id && (entry.start < fields.start || entry.end > fields.end),
  );
  if (outside) {
    throw new Refusal(
      `These dates leave out ${nameEntry(outside, context)}`,
      outside.start < fields.start ? 'start' : 'end',
    );
  }
  const period: Period = {
    ...fields,
    id: old?.id ?? context.newId(),
    objectId: ledger.object.id,
    priorEnteredOn: priorEnteredOn ?? (old?.prior === fields.prior ? old.priorEnteredOn : context.today),
    createdAt: old?.createdAt ?? context.now,
  };
  return withPeriods(ledger, [...others, period]);
}

export function addPeriods(ledger: Ledger, periods: readonly PeriodFields[], context: ActionContext): Ledger {
  return periods.reduce((edited, fields) => savePeriod(edited, null, fields, context), ledger);
}

/** What later periods carried over from it is no longer kept anywhere else, so their marks are cleared. */
export function deletePeriod(ledger: Ledger, id: Id): Ledger {
  const { start } = found(ledger.periods, id);
  return {
    ...ledger,
    periods: ledger.periods
      .filter(period => period.id !== id)
      .map(period =>
        period.start > start && period.priorCarriedOver ? { ...period, priorCarriedOver: false } : period,
      ),
    entries: ledger.entries.filter(entry => entry.periodId !== id),
  };
}
