import type { ReactElement, ReactNode } from 'react';
import type { Hanging } from '../../domain/actions/exhibitions';
import type { Day } from '../../domain/day';
import { type Member, membersOf } from '../../domain/planning/checklist';
import type { Exhibition } from '../../domain/records/records';
import type { Id } from '../../domain/records/values';
import type { Queries } from '../../state/listing';
import type { Task } from '../../state/task';
import { Loaded } from '../shared/Page';
import { useCollection } from '../shared/session';
import { useQuery } from '../shared/useQuery';

export interface Hung extends Hanging {
  /** In order of accession number. */
  readonly members: readonly Member[];
}

export async function readMembers(exhibition: Exhibition, today: Day, queries: Queries, task: Task): Promise<Member[]> {
  const ledgers = await queries.ledgers(await queries.idsInExhibition(exhibition.id));
  return task.run(membersOf(ledgers, exhibition, today));
}

export function WithMembers({ id, children }: { id: Id; children: (hung: Hung) => ReactNode }): ReactElement {
  const collection = useCollection();
  const query = useQuery(async (queries, task) => {
    const exhibition = collection.library.exhibitions.find(each => each.id === id);
    if (!exhibition) return null;
    const members = await readMembers(exhibition, collection.today, queries, task);
    return { exhibition, members, ledgers: members.map(({ ledger }) => ledger) };
  }, id);
  return <Loaded query={query}>{children}</Loaded>;
}
