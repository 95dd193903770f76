import type { BulkPlan } from '../../domain/actions/bulk';
import { editLedgers } from '../../domain/actions/ledgerEdit';
import { type LedgerEdit, lossesOf } from '../../domain/dose/received';
import { type ActionContext, attempt, Refusal } from '../../domain/records/changes';
import type { Ledger } from '../../domain/records/ledger';
import { cautionsOf, lossSentences } from '../../formats/wording/changes';
import type { Action } from '../../state/collection';
import type { Question, Ticked } from '../../ui/Asking';
import { useDialogs } from '../../ui/dialogs';
import { useCollection } from './session';

interface AskedEdit {
  readonly summary: string;
  readonly question: Omit<Question, 'outcome'>;
  readonly ledgers: readonly Ledger[];
  readonly edit: (ledger: Ledger, context: ActionContext, ticked: Ticked) => Ledger | null;
  /** What else to say of the result. */
  readonly notes?: (after: Ledger) => readonly string[];
}

/**
 * Asks about an edit, and states in that same question what received light it would lose. Resolves to the action, or to
 * null if the user declines.
 */
export function useAskedEdit(): (asked: AskedEdit) => Promise<Action | null> {
  const collection = useCollection();
  const { ask } = useDialogs();
  return async ({ summary, question, ledgers, edit, notes }) => {
    const context = collection.context();
    const tried = (ticked: Ticked): LedgerEdit[] | Refusal =>
      attempt(() => ledgers.map(before => ({ before, after: edit(before, context, ticked) })));
    const ticked = await ask({
      ...question,
      outcome: some => {
        const edits = tried(some);
        if (edits instanceof Refusal) return { warnings: [edits.message] };
        return {
          notes: notes && edits.flatMap(({ after }) => (after ? notes(after) : [])),
          warnings: lossSentences(lossesOf(edits, context.today), collection.show),
        };
      },
    });
    if (!ticked) return null;
    const edits = tried(ticked);
    const stated = edits instanceof Refusal ? [] : lossesOf(edits, context.today);
    const ids = ledgers.map(({ object }) => object.id);
    return async (queries, now) => ({
      ...editLedgers(summary, await queries.ledgers(ids), held => edit(held, now, ticked)),
      stated,
    });
  };
}

export function deleteQuestion(what: string, text: string): Question {
  return { title: `Delete this ${what}?`, text, confirm: 'Delete', destructive: true };
}

/** For a plan that had no preview: asks first if it corrects logged days, leaves something out or loses received light. */
export function useConfirmedPlan(): (plan: BulkPlan) => Promise<Action | null> {
  const { show } = useCollection();
  const { confirm } = useDialogs();
  return async plan => {
    const outcome = { notes: cautionsOf(plan, show), warnings: lossSentences(plan.losses, show) };
    const words = plan.corrections.length
      ? { title: 'Correct the logged days?', confirm: 'Correct them' }
      : { title: 'Save it like this?', confirm: 'Save anyway' };
    const needsAsking = outcome.notes.length + outcome.warnings.length > 0;
    if (needsAsking && !(await confirm({ ...words, text: '', outcome: () => outcome }))) return null;
    return () => ({ ...plan, stated: plan.losses });
  };
}
