import type { Day } from '../domain/day';
import type { Hundredths } from '../domain/quantities';
import type { Id } from '../domain/records/values';
import { Queue } from '../storage/database';
import type { Collection } from './collection';

/**
 * A reading round that is under way. It stays on this device, and counts for nothing until it is saved. What could be
 * read is kept as its value, so that another unit or date format does not change it, and the rest as it was typed.
 */
export interface RoundDraft {
  readonly day: Day | string;
  readonly readBy: string;
  readonly meter: string;
  readonly applyBack: boolean;
  readonly spotCheck: boolean;
  readonly figures: readonly (readonly [key: string, name: string, level: Hundredths | string])[];
}

const draftsOf = ({ library }: Collection): Record<Id, RoundDraft> => JSON.parse(library.deviceState.rounds ?? '{}');

export function roundDraft(collection: Collection, exhibitionId: Id): RoundDraft | null {
  return draftsOf(collection)[exhibitionId] ?? null;
}

/** Writes one round as it is typed. Keys come faster than a slow disk takes them, so only the latest state waits. */
export class RoundWriter {
  private readonly collection: Collection;
  private readonly exhibitionId: Id;
  private readonly onWritten: (succeeded: boolean) => void;
  private readonly queue = new Queue();
  private latest: RoundDraft | null = null;

  constructor(collection: Collection, exhibitionId: Id, onWritten: (succeeded: boolean) => void) {
    this.collection = collection;
    this.exhibitionId = exhibitionId;
    this.onWritten = onWritten;
  }

  /** Null forgets it. */
  keep(draft: RoundDraft | null): Promise<void> {
    this.latest = draft;
    return this.queue
      .run(() => this.write())
      .then(
        () => this.onWritten(true),
        () => this.onWritten(false),
      );
  }

  private async write(): Promise<void> {
    const { collection } = this;
    const { exhibitions, deviceState } = collection.library;
    const drafts = { ...draftsOf(collection), [this.exhibitionId]: this.latest };
    const rounds = JSON.stringify(
      Object.fromEntries(exhibitions.flatMap(({ id }) => (drafts[id] ? [[id, drafts[id]]] : []))),
    );
    if (rounds !== (deviceState.rounds ?? '{}')) await collection.noteOnDevice({ rounds });
  }
}
