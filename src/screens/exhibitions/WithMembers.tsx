import type { ReactElement, ReactNode } from 'react';
import type { Day } from '../../domain/day';
import { type Member, memberOf } from '../../domain/planning/checklist';
import type { Exhibition } from '../../domain/records/records';
import type { Id } from '../../domain/records/values';
import type { Queries } from '../../state/listing';
import type { Task } from '../../state/task';
import { Loaded } from '../shared/Page';
import { useCollection } from '../shared/session';
import { useQuery } from '../shared/useQuery';

export interface Hung {
  readonly exhibition: Exhibition;
  /** In order of accession number. */
  readonly members: readonly Member[];
}

export async function readMembers(exhibition: Exhibition, today: Day, queries: Queries, task: Task): Promise<Member[]> {
  const ledgers = await queries.ledgers(await queries.idsInExhibition(exhibition.id));
  return (await task.map(ledgers, ledger => memberOf(ledger, exhibition, today) ?? [])).flat();
}

export function WithMembers({ id, children }: { id: Id; children: (hung: Hung) => ReactNode }): ReactElement {
  const collection = useCollection();
  const query = useQuery(async (queries, task) => {
    const exhibition = collection.library.exhibitions.find(each => each.id === id);
    return exhibition ? { exhibition, members: await readMembers(exhibition, collection.today, queries, task) } : null;
  }, id);
  return <Loaded query={query}>{children}</Loaded>;
}
