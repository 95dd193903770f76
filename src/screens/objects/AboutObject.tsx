import type { ReactElement } from 'react';
import type { Ledger } from '../../domain/records/ledger';
import { whereaboutsLines } from '../../formats/wording/whereabouts';
import { Section } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { useCollection } from '../shared/session';

export function AboutObject({ ledger }: { ledger: Ledger }): ReactElement | null {
  const { library, today } = useCollection();
  const { object } = ledger;
  const whereabouts = whereaboutsLines(ledger, library.exhibitions, today);
  return whereabouts.length || object.notes || object.details.length ? (
    <Section title="About this object" gap="xs">
      {whereabouts.map(line => (
        <Text key={line}>{line}</Text>
      ))}
      {object.details.map(({ name, value }) => (
        <Text key={name}>
          <Text colour="muted">{name}: </Text>
          {value}
        </Text>
      ))}
      {object.notes ? <Hint>{object.notes}</Hint> : null}
    </Section>
  ) : null;
}
