import type { ReactElement } from 'react';
import { partsOfRequest } from '../../domain/actions/entries';
import { addMonths, contains, type DateRange, type Day, isOngoing, within } from '../../domain/day';
import { addedTotals, EntryDoses, type EntryTotals } from '../../domain/dose/entryDoses';
import { loggerDays } from '../../domain/dose/loggerDays';
import { pick } from '../../domain/records/field';
import type { Ledger } from '../../domain/records/ledger';
import { basisText, partFigures } from '../../formats/wording/entryText';
import { Figure, Section } from '../../ui/layout';
import { Hint } from '../../ui/Text';
import { useCollection } from '../shared/session';
import { type EntryValues, requestOf } from './entryForm';

/** The typed days added up. An ongoing display has no total, so it counts up to today or for its first year. */
export function totalsOf(values: EntryValues, ledger: Ledger, today: Day): EntryTotals {
  const counted = isOngoing(values)
    ? { start: values.start, end: values.start <= today ? today : addMonths(values.start, 12) - 1 }
    : values;
  return partsOfRequest(requestOf(values, null), today)
    .map(part => new EntryDoses(part, ledger.loggerImports, within([pick(part, ['start', 'end'])], counted)).totals())
    .reduce(addedTotals);
}

export function countedText(dates: DateRange, today: Day): string {
  return isOngoing(dates) ? (dates.start <= today ? ' so far' : ' in its first year') : '';
}

export function Totals({
  ledger,
  display,
  problem,
}: {
  ledger: Ledger;
  display: EntryValues | null;
  problem: string | null;
}): ReactElement {
  const { show, today } = useCollection();
  if (!display) {
    return (
      <Section title="Lux-hours">
        <Hint>
          {problem
            ? `No total until this is mended. ${problem}`
            : 'Totals and what fits appear once the dates, display lux, hours and background lux are filled in.'}
        </Hint>
      </Section>
    );
  }
  const totals = totalsOf(display, ledger, today);
  const measured = [
    ...loggerDays(ledger.loggerImports.filter(({ id }) => display.loggerImportIds.includes(id))),
    ...display.importedLoggerDays,
  ];
  const outside = measured.filter(({ day }) => !contains(display, day)).length;
  return (
    <Section title={`Lux-hours${countedText(display, today)}`}>
      <Hint>
        {show.count(totals.openDays, 'open day')}, {show.count(totals.closedDays, 'closed day')}
      </Hint>
      {partFigures(totals, show).map(([label, value]) => (
        <Figure key={label} label={label} value={value} />
      ))}
      {totals.basis !== 'estimate' && <Figure label="Estimate" value={show.dose(totals.estimate)} />}
      <Figure strong label={basisText(totals, show) || 'Total'} value={show.dose(totals.total)} />
      {outside > 0 && (
        <Hint>
          {show.count(outside, 'logger day lies', 'logger days lie')} outside these dates and will not count here.
        </Hint>
      )}
    </Section>
  );
}
