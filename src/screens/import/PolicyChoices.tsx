import type { ReactElement } from 'react';
import { uniqueKey } from '../../domain/accession';
import { missingStarters, starterMeant } from '../../domain/actions/starters';
import { type MergeChoices, NEEDS_NO_ALLOWANCE, type PolicyMeaning } from '../../formats/import/mergeTables';
import { quoted } from '../../formats/table/table';
import { starterText } from '../../formats/wording/approval';
import { Button } from '../../ui/Button';
import { Checkbox, type Option } from '../../ui/choices';
import { Select } from '../../ui/fields';
import { Section } from '../../ui/layout';
import { Hint } from '../../ui/Text';
import { policyOption } from '../policies/policyFields';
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
  const { show, library } = useCollection();
  const { strangePolicies, policies, lackingPeriods } = preview;
  if (!strangePolicies.length && !lackingPeriods && !choices.starters) return null;
  const options: Option<PolicyMeaning>[] = [
    { value: null, label: 'No policy' },
    { value: NEEDS_NO_ALLOWANCE, label: 'Needs no allowance', detail: 'Light does it no harm, as with porcelain' },
    ...policies.map(policy => policyOption(policy, policy.name)),
  ];
  const chosen = [...(choices.policyNames ?? [])];
  const plain = strangePolicies.flatMap(name => {
    const meant = starterMeant(name, policies);
    return meant && !choices.policyNames?.has(uniqueKey(name)) ? [[uniqueKey(name), meant] as const] : [];
  });
  const missing = missingStarters(library.policies);
  const takeStarters = (starters: boolean): void =>
    onChange(
      starters
        ? { starters, addPeriods: choices.addPeriods ?? true, policyNames: new Map([...chosen, ...plain]) }
        : {
            starters,
            policyNames: new Map(chosen.filter(([, meaning]) => !missing.some(({ name }) => name === meaning))),
          },
    );
  return (
    <Section title="Policies" gap="m">
      {missing.length > 0 && (strangePolicies.length > 0 || choices.starters) ? (
        <Checkbox
          label="Add the starter policies"
          detail="CIE 157:2004’s high, medium and low sensitivity. They show as not approved until you name who approves them."
          checked={Boolean(choices.starters)}
          onChange={takeStarters}
        />
      ) : (
        plain.length > 0 && <Button label="Use the starter policies" onPress={() => takeStarters(true)} />
      )}
      {choices.starters && missing.length > 0 && (
        <Hint>{missing.map(starter => starterText(starter, show)).join('\n')}</Hint>
      )}
      {strangePolicies.slice(0, MOST_NAMES).map(name => (
        <Select<PolicyMeaning | undefined>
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
