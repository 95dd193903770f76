import type { Exhibition } from './records';

export type ExhibitionKind = 'room' | 'exhibition';

/** An exhibition with no end date is a permanent room, and is called a room. */
export function kindOf({ end }: Pick<Exhibition, 'end'>): ExhibitionKind {
  return end === null ? 'room' : 'exhibition';
}

/** The same word, to begin a sentence. */
export function kindTitle(exhibition: Pick<Exhibition, 'end'>): string {
  return kindOf(exhibition) === 'room' ? 'Room' : 'Exhibition';
}
