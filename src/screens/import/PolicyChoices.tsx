import type { ReactElement } from 'react';
import { uniqueKey } from '../../domain/accession';
import type { MergeChoices } from '../../formats/import/mergeTables';
import { quoted } from '../../formats/table/table';
import { Checkbox } from '../../ui/choices';
import { Select } from '../../ui/fields';
import { Section } from '../../ui/layout';
import { useCollection } from '../shared/session';
import type { Preview } from './preview';

const MOST_NAMES = 30;

interface Props {
  readonly preview: Preview;
  readonly choices: MergeChoices;
  readonly onChange: (changed: MergeChoices) => void;
}

/** Which policy each of the file's own names stands for, and whether to take up the periods that policies offer. */
export function PolicyChoices({ preview, choices, onChange }: Props): ReactElement | null {
  const { show } = useCollection();
  const { strangePolicies, policies, lackingPeriods } = preview;
  if (!strangePolicies.length && !lackingPeriods) return null;
  const options = [{ value: null, label: 'No policy' }, ...policies.map(({ name }) => ({ value: name, label: name }))];
  return (
    <Section title="Policies" gap="m">
      {strangePolicies.slice(0, MOST_NAMES).map(name => (
        <Select<string | null | undefined>
          key={name}
          label={`Policy for ${quoted(name)}`}
          options={options}
          value={choices.policyNames?.get(uniqueKey(name))}
          onChange={policy =>
            onChange({ policyNames: new Map(choices.policyNames).set(uniqueKey(name), policy ?? null) })
          }
        />
      ))}
      {lackingPeriods > 0 && (
        <Checkbox
          label="Give objects their policy’s period"
          detail={`${show.count(lackingPeriods, 'object has', 'objects have')} none.`}
          checked={Boolean(choices.addPeriods)}
          onChange={addPeriods => onChange({ addPeriods })}
        />
      )}
    </Section>
  );
}
