import { editLedgers } from '../../domain/actions/ledgerEdit';
import { type Loss, UnstatedLoss } from '../../domain/dose/received';
import type { ActionContext } from '../../domain/records/changes';
import type { Ledger } from '../../domain/records/ledger';
import type { Id } from '../../domain/records/values';
import { lossSentences } from '../../formats/wording/changes';
import type { Action, Done } from '../../state/collection';
import { useDialogs } from '../../ui/dialogs';
import { useCollection } from './session';
import { type Failure, useTask } from './useTask';

export const SAVE_FAILED = 'Could not save – try again';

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

/**
 * Sends an action down the write path, and offers its undo. Resolves to whether it was saved. Where the write path finds
 * a loss of received light that the action did not state, the user is asked here.
 */
export function useAction(): (action: Action, onRefusal?: Failure['onRefusal']) => Promise<boolean> {
  const collection = useCollection();
  const start = useTask();
  const undo = useUndo();
  const { toast, confirm } = useDialogs();
  return async function run(action, onRefusal): Promise<boolean> {
    let stated: readonly Loss[] = [];
    const saved = await start(
      async task => {
        const done = await collection.run(action, task);
        if (done) toast({ text: done.summary, action: { label: 'Undo', onPress: () => undo(done) } });
      },
      {
        message: SAVE_FAILED,
        onRefusal: refusal => {
          if (refusal instanceof UnstatedLoss) stated = refusal.losses;
          return stated.length > 0 || Boolean(onRefusal?.(refusal));
        },
      },
    );
    if (!stated.length) return saved;
    const agreed = await confirm({
      title: 'Lower what was received?',
      text: 'Save this only if that light never fell. The change goes into the history.',
      confirm: 'Save anyway',
      destructive: true,
      outcome: () => ({ warnings: lossSentences(stated, collection.show) }),
    });
    return agreed && run(async (...given) => ({ ...(await action(...given)), stated }), onRefusal);
  };
}
