import type { ReactElement } from 'react';
import { markNeedingNoAllowance } from '../../domain/actions/assign';
import { Hint } from '../../ui/Text';
import { Loaded } from '../shared/Page';
import { useCollection } from '../shared/session';
import { useQuery } from '../shared/useQuery';
import { ChooseHolders } from './ChooseHolders';

export function MarkObjects(): ReactElement {
  const { show } = useCollection();
  const query = useQuery(queries => queries.idsNeedingNoAllowance());
  return (
    <Loaded query={query}>
      {holders => (
        <ChooseHolders
          title="Needs no allowance"
          holders={holders}
          verb="Mark"
          aboveSave={
            <Hint>Only for what light does not harm. A policy or period that an object has still applies.</Hint>
          }
          action={async (objects, context, task) => ({
            summary: `${show.count(objects.chosen.length, 'object needs', 'objects need')} no allowance`,
            changes: await task.run(markNeedingNoAllowance(objects, context)),
          })}
        />
      )}
    </Loaded>
  );
}
