import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { namedParts, samePart } from '../../domain/dose/parts';
import { timelineOf } from '../../domain/dose/timeline';
import type { Ledger } from '../../domain/records/ledger';
import { Chip, ChipGroup } from '../../ui/choices';
import { Stack } from '../../ui/layout';
import { FormText } from '../shared/formFields';
import { useCollection } from '../shared/session';

/** The object's parts, to tap. */
export function KnownParts({
  ledger,
  isChosen,
  onChoose,
}: {
  ledger: Ledger;
  isChosen: (part: string) => boolean;
  onChoose: (part: string) => void;
}): ReactElement | null {
  const parts = namedParts(timelineOf(ledger, useCollection().today).stretches);
  return parts.length ? (
    <ChipGroup label="Parts shown before">
      {parts.map(part => (
        <Chip key={part} label={part} selected={isChosen(part)} onPress={() => onChoose(part)} />
      ))}
    </ChipGroup>
  ) : null;
}

export function PartField({ ledger, hint }: { ledger: Ledger; hint?: string }): ReactElement {
  const { field } = useController({ name: 'part' });
  const isChosen = (part: string): boolean => samePart(part, field.value);
  return (
    <Stack gap="s">
      <FormText
        name="part"
        label="Part"
        placeholder="f. 12v–13r"
        hint={hint}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <KnownParts ledger={ledger} isChosen={isChosen} onChoose={part => field.onChange(isChosen(part) ? '' : part)} />
    </Stack>
  );
}
