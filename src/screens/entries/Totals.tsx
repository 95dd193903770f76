import type { ReactElement } from 'react';
import { contains } from '../../domain/day';
import { EntryDoses } from '../../domain/dose/entryDoses';
import { loggerDays } from '../../domain/dose/loggerDays';
import type { Ledger } from '../../domain/records/ledger';
import type { EntryFields } from '../../domain/records/records';
import { basisText, partFigures } from '../../formats/wording/entryText';
import { Figure, Section } from '../../ui/layout';
import { Hint } from '../../ui/Text';
import { useCollection } from '../shared/session';

export function Totals({ ledger, display }: { ledger: Ledger; display: EntryFields | null }): ReactElement {
  const { show } = useCollection();
  if (!display) {
    return (
      <Section title="Lux-hours">
        <Hint>Totals and what fits appear once the dates, display lux, hours and background lux are filled in.</Hint>
      </Section>
    );
  }
  const totals = new EntryDoses(display, ledger.loggerImports).totals();
  const measured = [
    ...loggerDays(ledger.loggerImports.filter(({ id }) => display.loggerImportIds.includes(id))),
    ...display.importedLoggerDays,
  ];
  const outside = measured.filter(({ day }) => !contains(display, day)).length;
  return (
    <Section title="Lux-hours">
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
