import type { ReactElement } from 'react';
import { partUses } from '../../domain/limits/volume';
import type { Ledger } from '../../domain/records/ledger';
import type { Period } from '../../domain/records/records';
import { afterPlanText, timeOpenSentence } from '../../formats/wording/parts';
import { Ruled, Section } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { BudgetLine } from '../periods/BudgetLine';
import { useCollection } from '../shared/session';

export function Parts({ ledger, period }: { ledger: Ledger; period: Period | null }): ReactElement | null {
  const { show, today } = useCollection();
  const uses = partUses(ledger, period, today);
  if (!uses.length) return null;
  return (
    <Section title="Parts">
      <Hint>Each has the allowance to itself. {timeOpenSentence(ledger, today, show)}</Hint>
      {uses.map(({ part, lifetime, forecast }) => (
        <Ruled key={part}>
          <Text kind="title">{part}</Text>
          {forecast && <BudgetLine forecast={forecast} show={show} />}
          <Hint colour={forecast?.planFits === false ? 'red' : 'muted'}>
            {[forecast && afterPlanText(forecast, show), `${show.dose(lifetime.received)} received in all`]
              .filter(Boolean)
              .join(' · ')}
          </Hint>
        </Ruled>
      ))}
    </Section>
  );
}
