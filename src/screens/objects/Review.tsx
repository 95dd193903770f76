import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { answerReviews } from '../../domain/actions/upgrade';
import { displaysOf, isAllLogged, type WholeDisplay } from '../../domain/records/display';
import type { Ledger } from '../../domain/records/ledger';
import type { Id } from '../../domain/records/values';
import { Button } from '../../ui/Button';
import { Checkbox } from '../../ui/choices';
import { Hint } from '../../ui/Text';
import { BulkPage } from '../shared/BulkPage';
import { useAppForm } from '../shared/Form';
import { Loaded } from '../shared/Page';
import { useCollection } from '../shared/session';
import { useQuery } from '../shared/useQuery';

function toReview(ledger: Ledger): WholeDisplay {
  return displaysOf(ledger).find(({ review }) => review !== null)!;
}

function ReviewForm({ ledgers }: { ledgers: readonly Ledger[] }): ReactElement {
  const { show, library } = useCollection();
  const asked = ledgers.map(toReview).filter(({ review }) => review === 'endUnknown');
  const form = useAppForm(
    read => z.object({ goOn: z.array(z.string()), allowance: read.dose.orNull }),
    () => ({ goOn: asked.filter(display => !isAllLogged(display)).map(({ id }) => id), allowance: '' }),
  );
  const goOn = useWatch({ control: form.control, name: 'goOn' });
  const set = (ids: Id[]): void => form.setValue('goOn', ids, { shouldDirty: true });
  return (
    <BulkPage
      title="After the upgrade"
      saveLabel="Save"
      form={form}
      basis={ledgers}
      listAll
      plan={({ allowance, ...typed }, _, context, task) =>
        task.run(answerReviews(ledgers, new Set(typed.goOn), { ...context, allowance }))
      }
      rowDetail={({ before }) => {
        const display = toReview(before!);
        const room = library.exhibitions.find(({ id }) => id === display.exhibitionId)?.name;
        if (display.review === 'madeOngoing')
          return (
            <Hint>{`In ${room} since ${show.date(display.start)}. It now counts as up until you take it down.`}</Hint>
          );
        return (
          <Checkbox
            label={`It stays up after ${show.date(display.end)}`}
            detail={[room, show.range(display)].filter(Boolean).join(' · ')}
            checked={goOn.includes(display.id)}
            onChange={checked => set(checked ? [...goOn, display.id] : goOn.filter(id => id !== display.id))}
          />
        );
      }}
    >
      <Hint>
        A display can now run on until it is taken down, and new periods no longer continue one. No figure in any period
        has changed.
        {asked.length
          ? ' For some displays the old records cannot tell whether they ended: tick those that go on.'
          : ''}
      </Hint>
      {asked.length > 1 && (
        <Button
          kind="quiet"
          label={goOn.length ? 'Untick all' : 'Tick all'}
          onPress={() => set(goOn.length ? [] : asked.map(({ id }) => id))}
        />
      )}
    </BulkPage>
  );
}

/** Lists what the upgrade from format 1 made ongoing, and asks once about the rest. */
export function Review(): ReactElement {
  const query = useQuery(async queries => queries.ledgers(await queries.idsToReview()));
  return <Loaded query={query}>{ledgers => <ReviewForm ledgers={ledgers} />}</Loaded>;
}
