import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type BulkPlan, type BulkRow, isIncomplete } from '../../domain/actions/bulk';
import type { Day } from '../../domain/day';
import { unbudgetedDays } from '../../domain/limits/outlook';
import { type ActionContext, Refusal, sameValue } from '../../domain/records/changes';
import { mapped } from '../../domain/work';
import { correctionSentences, effectsOf, leftOutText, lossSentence } from '../../formats/wording/changes';
import type { Show } from '../../formats/wording/show';
import { whereItHangs } from '../../formats/wording/whereabouts';
import type { Queries } from '../../state/listing';
import type { Task } from '../../state/task';
import { Ruled } from '../../ui/layout';
import { Flag, Notice } from '../../ui/notices';
import { List } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import { type AppForm, FormPage, type FormTools, useLiveValues } from './Form';
import { FormDose } from './formFields';
import { LossLine } from './Losses';
import { ObjectLabel } from './ObjectLabel';
import { Pending } from './Page';
import { useCollection } from './session';
import { useConfirmedPlan } from './useAsking';
import { useQuery } from './useQuery';

interface Props<In extends FieldValues, Out, Plan extends BulkPlan> {
  readonly title: string;
  readonly overline?: string;
  readonly saveLabel: string;
  /** If it has an `allowance` field, that is shown when a new period needs one. */
  readonly form: AppForm<In, Out>;
  readonly plan: (values: Out, queries: Queries, context: ActionContext, task: Task) => Promise<Plan>;
  /** The records that `plan` closes over. The preview is made again when they change. */
  readonly basis?: unknown;
  readonly changed?: boolean;
  readonly onBack?: () => void;
  readonly after?: () => void;
  readonly summary?: (plan: Plan) => ReactNode;
  readonly rowDetail?: (row: BulkRow, plan: Plan) => ReactNode;
  /** Keeps rows in their own order and lists unchanged ones too, for rows that hold fields. */
  readonly listAll?: boolean;
  /** It is about the one object that the page already names. */
  readonly single?: boolean;
  readonly children?: ReactNode;
}

/** It lacks only something that the form asks for. */
function isWaiting({ refusal }: BulkRow): boolean {
  return refusal?.field === 'lux' || refusal?.field === 'allowance';
}

function lacksAllowance({ refusal, changes, before, after }: BulkRow, today: Day): boolean {
  if (refusal) return refusal.field === 'allowance';
  const days = changes.length ? unbudgetedDays(after, today) : null;
  return days !== null && !sameValue(days, before && unbudgetedDays(before, today));
}

function tally({ rows }: BulkPlan, show: Show): string {
  if (rows.some(isWaiting)) return show.count(rows.length, 'object');
  const changed = rows.filter(row => row.changes.length).length;
  const refused = rows.filter(row => !row.changes.length && isIncomplete(row)).length;
  const same = rows.length - changed - refused;
  return [
    changed && show.count(changed, 'object changes', 'objects change'),
    refused && show.count(refused, 'is left out', 'are left out'),
    same && show.count(same, 'stays as it is', 'stay as they are'),
  ]
    .filter(Boolean)
    .join(', ');
}

function Cautions({ plan }: { plan: BulkPlan }): ReactElement {
  const { show } = useCollection();
  const incomplete = plan.rows.filter(row => isIncomplete(row) && !isWaiting(row)).length;
  return (
    <>
      <LossLine losses={plan.losses} />
      {incomplete > 0 && plan.rows.length > 1 && (
        <Flag tone="plum" text={`Not all of this applies to ${show.count(incomplete, 'object')}.`} />
      )}
    </>
  );
}

/** A change to many objects: its fields, a live preview of who is affected, and one transaction with one undo. */
export function BulkPage<In extends FieldValues, Out, Plan extends BulkPlan>(
  props: Props<In, Out, Plan>,
): ReactElement {
  const { form, plan, basis, after, summary, rowDetail, listAll, single, saveLabel, children, ...page } = props;
  const collection = useCollection();
  const { show, today, library } = collection;
  const confirmPlan = useConfirmedPlan();
  const values = useLiveValues(form);
  const inputs = useMemo(() => [values, basis], [values, basis]);
  const [asked, setAsked] = useState(false);
  const query = useQuery(async (queries, task) => {
    try {
      const made = values && (await plan(values, queries, collection.context(), task));
      if (made && !asked && 'allowance' in form.getValues())
        if ((await task.run(mapped(made.rows, row => lacksAllowance(row, today)))).includes(true)) setAsked(true);
      return made;
    } catch (error) {
      if (error instanceof Refusal) return error;
      throw error;
    }
  }, inputs);
  const answer = query.answer?.value ?? null;
  const current = answer instanceof Refusal ? null : answer;
  // Rows may hold fields, so they stay while one of those is half typed.
  const [shown, setShown] = useState(current);
  if (current && current !== shown) setShown(current);

  const rows = (listAll ? shown : current)?.rows ?? [];
  const losses = new Map(current?.losses.map(loss => [loss.objectId, loss]));
  const [correction, ...moreCorrections] = current ? correctionSentences(current, show) : [];
  const header = (
    <>
      {children}
      {asked && (
        <FormDose
          name="allowance"
          label="Allowance for new periods"
          hint="For objects that have none from a policy or an earlier period."
        />
      )}
      {query.error !== null && <Pending query={query} />}
      {answer instanceof Refusal && <Notice tone="plum" text={answer.message} />}
      {correction ? <Notice text={correction} details={moreCorrections} /> : null}
      {current && summary?.(current)}
      {current && current.rows.length > 0 && !single && (
        <Text kind="heading" level={2}>
          {tally(current, show)}
        </Text>
      )}
    </>
  );
  const complete = (made: Plan): Plan => {
    const refusal = made.rows.find(isWaiting)?.refusal;
    if (refusal) throw refusal;
    if (!made.changes.length) throw made.rows.find(row => row.refusal)?.refusal ?? new Refusal('Nothing would change');
    return made;
  };
  const save = async (typed: Out, { finish, prepare }: FormTools): Promise<void> => {
    if (query.current && current) return finish(() => ({ ...complete(current), stated: current.losses }), after);
    // Save came before the preview, so what that would have said is asked instead.
    const made = await prepare(async task =>
      complete(await plan(typed, collection.queries, collection.context(), task)),
    );
    await finish(made && (await confirmPlan(made)), after);
  };
  return (
    <FormPage
      {...page}
      scrollsItself
      form={form}
      saveLabel={correction ? 'Correct the logged days' : saveLabel}
      aboveSave={current && <Cautions plan={current} />}
      onSave={save}
    >
      <List
        items={
          listAll
            ? rows
            : [...rows.filter(isIncomplete), ...rows.filter(row => row.changes.length && !isIncomplete(row))]
        }
        keyOf={({ before, after: { object } }) => (before ? object.id : object.accessionNo)}
        header={header}
        version={shown}
        render={row => {
          const loss = losses.size > 1 && losses.get(row.after.object.id);
          const effects = isWaiting(row) ? row.refusal!.message : effectsOf(row, today, show).join(' · ');
          return (
            <Ruled>
              {!single && (
                <ObjectLabel
                  object={row.after.object}
                  place={whereItHangs(row.before ?? row.after, library.exhibitions, today)}
                />
              )}
              {effects ? <Hint>{effects}</Hint> : null}
              {isIncomplete(row) && !isWaiting(row) && <Flag tone="plum" text={leftOutText(row)} />}
              {loss && <Flag tone="plum" text={lossSentence(loss, show)} />}
              {shown && rowDetail?.(row, shown)}
            </Ruled>
          );
        }}
      />
    </FormPage>
  );
}
