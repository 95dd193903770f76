import type { ReactElement } from 'react';
import { addStarters, missingStarters } from '../../domain/actions/starters';
import type { Policy } from '../../domain/records/records';
import { starterText } from '../../formats/wording/approval';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { useCollection } from '../shared/session';
import { useAction } from '../shared/useAction';

/** Offers the starter policies that the collection lacks, with their figures. */
export function Starters({ policies }: { policies: readonly Policy[] }): ReactElement | null {
  const { show } = useCollection();
  const run = useAction();
  const missing = missingStarters(policies);
  if (!missing.length) return null;
  return (
    <Section title="No conservator to ask?" gap="s">
      <Hint>Start from the classes of CIE 157:2004. They show as not approved until you name who approves them.</Hint>
      {missing.map(starter => (
        <Text key={starter.name} kind="small">
          {starterText(starter, show)}
        </Text>
      ))}
      <Button
        label="Add the starter policies"
        onPress={() => void run((_, context) => addStarters(policies, context))}
      />
    </Section>
  );
}
