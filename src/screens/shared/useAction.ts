import { editLedgers } from '../../domain/actions/ledgerEdit';
import type { ActionContext } from '../../domain/records/changes';
import type { Ledger } from '../../domain/records/ledger';
import type { Id } from '../../domain/records/values';
import type { Action, Done } from '../../state/collection';
import { useDialogs } from '../../ui/dialogs';
import { useCollection } from './session';
import { type Failure, useTask } from './useTask';

const SAVE_FAILED = 'Could not save – try again';

/** One edit of an object as it is when the write's turn comes. */
export function editAction(
  summary: string,
  id: Id,
  edit: (ledger: Ledger, context: ActionContext) => Ledger | null,
): Action {
  return async (queries, context) => editLedgers(summary, await queries.ledgers([id]), ledger => edit(ledger, context));
}

export function useUndo(): (done: Done) => void {
  const collection = useCollection();
  const start = useTask();
  const { toast } = useDialogs();
  return done =>
    void start(task => collection.undo(done, task).then(() => toast({ text: `Undone: ${done.summary}` })), {
      message: SAVE_FAILED,
    });
}

/** Sends an action down the write path, and offers its undo. Resolves to whether it was saved. */
export function useAction(): (action: Action, onRefusal?: Failure['onRefusal']) => Promise<boolean> {
  const collection = useCollection();
  const start = useTask();
  const undo = useUndo();
  const { toast } = useDialogs();
  return (action, onRefusal) =>
    start(
      async task => {
        const done = await collection.run(action, task);
        if (done) toast({ text: done.summary, action: { label: 'Undo', onPress: () => undo(done) } });
      },
      { message: SAVE_FAILED, onRefusal },
    );
}
