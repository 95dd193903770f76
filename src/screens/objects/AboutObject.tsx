import type { ReactElement } from 'react';
import type { MuseumObject } from '../../domain/records/records';
import { Section } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';

export function AboutObject({ object }: { object: MuseumObject }): ReactElement | null {
  return object.location || object.notes || object.details.length ? (
    <Section title="About this object" gap="xs">
      {object.location ? <Text>{object.location}</Text> : null}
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
