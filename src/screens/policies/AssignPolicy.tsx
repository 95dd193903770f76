import { type ReactElement, useState } from 'react';
import { givePolicy } from '../../domain/actions/assign';
import type { Policy } from '../../domain/records/records';
import type { Id } from '../../domain/records/values';
import { Checkbox } from '../../ui/choices';
import { useDialogs } from '../../ui/dialogs';
import type { RouteProps } from '../routes';
import { Loaded } from '../shared/Page';
import { useCollection } from '../shared/session';
import { useQuery } from '../shared/useQuery';
import { ChooseHolders } from './ChooseHolders';
import { offeredPeriodText } from './policyFields';

function Assigning({ policy, holders }: { policy: Policy; holders: readonly Id[] }): ReactElement {
  const { show, today, queries, library } = useCollection();
  const { confirm } = useDialogs();
  const [withPeriod, setWithPeriod] = useState(true);
  const offer = offeredPeriodText(policy, today, show);

  const agree = async (chosen: readonly Id[]): Promise<boolean> => {
    const kept = new Set(chosen);
    const others = await Promise.all(
      library.policies.filter(({ id }) => id !== policy.id).map(({ id }) => queries.idsWithPolicy(id)),
    );
    const moved = others.flat().filter(id => kept.has(id)).length;
    const text = `${show.count(moved, 'object has', 'objects have')} another policy, and an object can have only one.`;
    return !moved || confirm({ title: 'Replace their policy?', text, confirm: 'Replace' });
  };
  return (
    <ChooseHolders
      title="Assign to objects"
      overline={policy.name}
      holders={holders}
      verb="Assign to"
      agree={agree}
      aboveSave={
        offer && (
          <Checkbox
            label="Give its period to those that have none"
            detail={offer}
            checked={withPeriod}
            onChange={setWithPeriod}
          />
        )
      }
      action={async (objects, context, task) => {
        const changes = await task.run(givePolicy(objects, policy, withPeriod, context));
        const periods = changes.filter(({ table }) => table === 'periods').length;
        const added = periods ? `, and ${show.count(periods, 'period')} added` : '';
        return { summary: `Policy assigned to ${show.count(objects.chosen.length, 'object')}${added}`, changes };
      }}
    />
  );
}

export function AssignPolicy({ route: { params } }: RouteProps<'AssignPolicy'>): ReactElement {
  const policy = useCollection().library.policies.find(({ id }) => id === params.policyId);
  const query = useQuery(async queries => (policy ? queries.idsWithPolicy(policy.id) : null));
  return <Loaded query={query}>{holders => policy && <Assigning policy={policy} holders={holders} />}</Loaded>;
}
