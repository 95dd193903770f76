import { createContext, useContext } from 'react';
import type { Collection } from '../../state/collection';
import type { Session } from '../../state/session';

export const SessionContext = createContext<Session | null>(null);
export const CollectionContext = createContext<Collection | null>(null);

export function useSession(): Session {
  return useContext(SessionContext)!;
}

/** A component that reads `show`, `today` or `library` from it follows their changes only as an `observer`. */
export function useCollection(): Collection {
  return useContext(CollectionContext)!;
}
