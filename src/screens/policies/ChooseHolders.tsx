import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import type { Assignment } from '../../domain/actions/assign';
import type { ActionContext, ChangeSet } from '../../domain/records/changes';
import type { Id } from '../../domain/records/values';
import type { Task } from '../../state/task';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs';
import { useLeaveGuard } from '../shared/Form';
import { ObjectPicker, usePicking } from '../shared/ObjectPicker';
import { Page } from '../shared/Page';
import { useCollection } from '../shared/session';
import { useAction } from '../shared/useAction';

interface Props {
  readonly title: string;
  readonly overline?: string;
  /** Those that have it now. They start ticked, and lose it if they are unticked. */
  readonly holders: readonly Id[];
  /** Comes before the number of objects, on the button. */
  readonly verb: string;
  readonly aboveSave?: ReactNode;
  /** Whether to go ahead with these objects. */
  readonly agree?: (chosen: readonly Id[]) => Promise<boolean>;
  readonly action: (objects: Assignment, context: ActionContext, task: Task) => Promise<ChangeSet>;
}

/** Chooses all the objects that are to have a policy or a mark. */
export function ChooseHolders({ holders, verb, aboveSave, agree, action, ...page }: Props): ReactElement {
  const { show } = useCollection();
  const run = useAction();
  const [first] = useState({ ticked: holders, pasted: '' });
  const picking = usePicking(first);
  const leave = useLeaveGuard(picking.picks !== first);
  const { toast } = useDialogs();
  // The last action's toast would cover what stands above the button.
  useEffect(() => toast(null), [toast]);
  const save = async (): Promise<void> => {
    if (agree && !(await agree(picking.ids))) return;
    const saved = await run(async (queries, context, task) =>
      action({ chosen: await queries.ledgers(picking.ids), held: await queries.ledgers(holders) }, context, task),
    );
    if (saved) leave();
  };
  const label = `${verb} ${show.count(picking.ids.length, 'object')}`;
  return (
    <Page
      {...page}
      scrollsItself
      aboveFooter={aboveSave}
      footer={<Button grow kind="primary" disabled={!picking.ready} label={label} onPress={save} />}
    >
      <ObjectPicker picking={picking} />
    </Page>
  );
}
