import { useState } from 'react';
import type { Ledger } from '../../domain/records/ledger';
import type { Selection } from '../../state/listing';
import { type Query, useQuery } from './useQuery';

const PAGE = 20;

/** The objects of a selection, as far as the list has been scrolled. */
export function useObjectPages(selection: Selection): {
  query: Query<Ledger[]>;
  ledgers: readonly Ledger[];
  more: () => void;
} {
  const key = JSON.stringify(selection);
  const [read, setRead] = useState({ key, limit: PAGE });
  const limit = read.key === key ? read.limit : PAGE;
  const query = useQuery(async queries => queries.ledgers(await queries.ids({ ...selection, limit })), key + limit);
  const ledgers = query.answer?.value ?? [];
  return { query, ledgers, more: () => ledgers.length >= limit && setRead({ key, limit: limit + 2 * PAGE }) };
}
