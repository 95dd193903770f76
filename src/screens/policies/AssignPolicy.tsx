import { type ReactElement, useState } from 'react';
import { assignPolicy } from '../../domain/actions/library';
import type { MuseumObject, Policy } from '../../domain/records/records';
import type { Id } from '../../domain/records/values';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs';
import type { RouteProps } from '../routes';
import { useLeaveGuard } from '../shared/Form';
import { ObjectPicker, usePicking } from '../shared/ObjectPicker';
import { Loaded, Page } from '../shared/Page';
import { useCollection } from '../shared/session';
import { useAction } from '../shared/useAction';
import { useQuery } from '../shared/useQuery';

function Assignment({ policy, holders }: { policy: Policy; holders: readonly Id[] }): ReactElement {
  const { show, queries, library } = useCollection();
  const { confirm } = useDialogs();
  const run = useAction();
  const [first] = useState({ ticked: holders, pasted: '' });
  const picking = usePicking(first);
  const chosen = picking.ids;
  const leave = useLeaveGuard(picking.picks !== first);

  const save = async (): Promise<void> => {
    const kept = new Set(chosen);
    const others = await Promise.all(
      library.policies.filter(({ id }) => id !== policy.id).map(({ id }) => queries.idsWithPolicy(id)),
    );
    const moved = others.flat().filter(id => kept.has(id)).length;
    const text = `${show.count(moved, 'object has', 'objects have')} another policy, and an object can have only one.`;
    if (moved && !(await confirm({ title: 'Replace their policy?', text, confirm: 'Replace' }))) return;
    const objects = async (ids: readonly Id[]): Promise<MuseumObject[]> =>
      (await queries.ledgers(ids)).map(({ object }) => object);
    const saved = await run(async (_, context) => ({
      summary: `Policy assigned to ${show.count(chosen.length, 'object')}`,
      changes: [
        ...assignPolicy(await objects(chosen), policy.id, context),
        ...assignPolicy(await objects(holders.filter(id => !kept.has(id))), null, context),
      ],
    }));
    if (saved) leave();
  };
  return (
    <Page
      title="Assign to objects"
      overline={policy.name}
      scrollsItself
      footer={
        <Button
          grow
          kind="primary"
          disabled={!picking.ready}
          label={`Assign to ${show.count(chosen.length, 'object')}`}
          onPress={save}
        />
      }
    >
      <ObjectPicker picking={picking} />
    </Page>
  );
}

export function AssignPolicy({ route: { params } }: RouteProps<'AssignPolicy'>): ReactElement {
  const policy = useCollection().library.policies.find(({ id }) => id === params.policyId);
  const query = useQuery(async queries => (policy ? queries.idsWithPolicy(policy.id) : null));
  return <Loaded query={query}>{holders => policy && <Assignment policy={policy} holders={holders} />}</Loaded>;
}
