import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { BulkPlan, BulkRow } from '../../domain/actions/bulk';
import { timelineOf } from '../../domain/dose/timeline';
import type { Dose } from '../../domain/quantities';
import { type ActionContext, Refusal } from '../../domain/records/changes';
import type { Ledger } from '../../domain/records/ledger';
import type { Show } from '../../formats/wording/show';
import type { Queries } from '../../state/listing';
import type { Task } from '../../state/task';
import { Ruled } from '../../ui/layout';
import { Flag, Notice } from '../../ui/notices';
import { List } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import { type AppForm, FormPage, useLiveValues } from './Form';
import { FormDose } from './formFields';
import { ObjectLabel } from './ObjectLabel';
import { Pending } from './Page';
import { useCollection } from './session';
import { useQuery } from './useQuery';

interface Props<In extends FieldValues, Out, Plan extends BulkPlan> {
  readonly title: string;
  readonly overline?: string;
  readonly saveLabel: string;
  /** It has an `allowance` field, which is shown when a new period needs one. */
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
  readonly children?: ReactNode;
}

function doseOf(ledger: Ledger | null, status?: 'logged'): Dose {
  return ledger
    ? timelineOf(ledger).entries.reduce(
        (sum, { entry, total }) => sum + (!status || entry.status === status ? total : 0),
        0,
      )
    : 0;
}

function effects({ before, after }: BulkRow, show: Show): string[] {
  const added = doseOf(after) - doseOf(before);
  const logged = doseOf(after, 'logged') - doseOf(before, 'logged');
  return [
    before ? '' : 'New object',
    ...after.periods
      .filter(({ id }) => !before?.periods.some(old => old.id === id))
      .map(period => `New period ${period.label}: ${show.luxHours(period.allowance)}`),
    added ? `${show.luxHours(Math.abs(added))} ${added > 0 ? 'more' : 'fewer'}` : '',
    logged && logged !== added ? `${show.luxHours(logged)} logged` : '',
  ].filter(Boolean);
}

/** It lacks only something that the form asks for. */
function isWaiting({ refusal }: BulkRow): boolean {
  return refusal?.field === 'lux' || refusal?.field === 'allowance';
}

function tally({ rows }: BulkPlan, show: Show): string {
  if (rows.some(isWaiting)) return show.count(rows.length, 'object');
  const changed = rows.filter(row => row.changes.length).length;
  const refused = rows.filter(row => row.refusal).length;
  const same = rows.length - changed - refused;
  return [
    show.count(changed, 'object changes', 'objects change'),
    refused && `${show.number(refused)} cannot`,
    same && show.count(same, 'stays as it is', 'stay as they are'),
  ]
    .filter(Boolean)
    .join(', ');
}

/** A change to many objects: its fields, a live preview of who is affected, and one transaction with one undo. */
export function BulkPage<In extends FieldValues, Out, Plan extends BulkPlan>(
  props: Props<In, Out, Plan>,
): ReactElement {
  const { form, plan, basis, after, summary, rowDetail, listAll, children, ...page } = props;
  const collection = useCollection();
  const { show } = collection;
  const values = useLiveValues(form);
  const inputs = useMemo(() => [values, basis], [values, basis]);
  const query = useQuery(async (queries, task) => {
    try {
      return values && (await plan(values, queries, collection.context(), task));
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
  const lacking = (made: BulkPlan | null, field: string): Refusal | null =>
    made?.rows.find(row => row.refusal?.field === field)?.refusal ?? null;
  const [asked, setAsked] = useState(false);
  if (!asked && lacking(current, 'allowance')) setAsked(true);

  const rows = (listAll ? shown : current)?.rows ?? [];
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
      {current && summary?.(current)}
      {current && current.rows.length > 0 && (
        <Text kind="heading" level={2}>
          {tally(current, show)}
        </Text>
      )}
    </>
  );
  return (
    <FormPage
      {...page}
      scrollsItself
      form={form}
      onSave={(typed, { finish }) =>
        finish(async (queries, context, task) => {
          const made = (query.current && current) || (await plan(typed, queries, context, task));
          const refusal = lacking(made, 'lux') ?? lacking(made, 'allowance');
          if (refusal) throw refusal;
          if (!made.changes.length)
            throw made.rows.find(row => row.refusal)?.refusal ?? new Refusal('Nothing would change');
          return made;
        }, after)
      }
    >
      <List
        items={listAll ? rows : [...rows.filter(row => row.refusal), ...rows.filter(row => row.changes.length)]}
        keyOf={({ before, after: { object } }) => (before ? object.id : object.accessionNo)}
        header={header}
        version={shown}
        render={row => (
          <Ruled>
            <ObjectLabel object={row.after.object} />
            {row.refusal && !isWaiting(row) ? (
              <Flag tone="plum" text={`Not saved. ${row.refusal.message}`} />
            ) : (
              <Hint>{row.refusal?.message ?? effects(row, show).join(' · ')}</Hint>
            )}
            {shown && rowDetail?.(row, shown)}
          </Ruled>
        )}
      />
    </FormPage>
  );
}
