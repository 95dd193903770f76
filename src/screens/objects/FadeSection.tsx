import type { ReactElement } from 'react';
import { fadeOf } from '../../domain/planning/fade';
import type { Ledger } from '../../domain/records/ledger';
import type { Period } from '../../domain/records/records';
import { fadeText } from '../../formats/wording/fade';
import { Section } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { useCollection } from '../shared/session';

export function FadeSection({ ledger, period }: { ledger: Ledger; period: Period | null }): ReactElement | null {
  const { show, today } = useCollection();
  const fade = fadeOf(ledger, period, today);
  if (!fade) return null;
  const { title, sentences, source } = fadeText(fade, show);
  return (
    <Section title={title} gap="s">
      {sentences.map(sentence => (
        <Text key={sentence}>{sentence}</Text>
      ))}
      <Hint>{source}</Hint>
    </Section>
  );
}
