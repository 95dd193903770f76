import { reaction } from 'mobx';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Queries } from '../../state/listing';
import { Cancelled, Task } from '../../state/task';
import { useCollection, useSession } from './session';

export interface Query<T> {
  /** The last answer. It stays while the next is read, so nothing flickers. */
  readonly answer: { readonly value: T } | null;
  /** The answer is for this key and for the records as they are now. */
  readonly current: boolean;
  readonly error: string | null;
  readonly retry: () => void;
}

/** Reads again when `key` changes, after each change to the records, and on a new day. */
export function useQuery<T>(read: (queries: Queries, task: Task) => Promise<T>, key: unknown = null): Query<T> {
  const collection = useCollection();
  const session = useSession();
  const [round, setRound] = useState(0);
  const [state, setState] = useState<Pick<Query<T>, 'answer' | 'error'> & { key?: unknown; round?: number }>({
    answer: null,
    error: null,
  });
  const retry = (): void => setRound(count => count + 1);
  const start = useEffectEvent((task: Task) => read(collection.queries, task));

  useEffect(
    () =>
      reaction(
        () => [collection.revision, collection.today],
        () => setRound(count => count + 1),
      ),
    [collection],
  );
  useEffect(() => {
    const task = new Task(collection.device);
    let wanted = true;
    start(task).then(
      value => wanted && setState({ answer: { value }, error: null, key, round }),
      (error: Error) => {
        if (!wanted || error instanceof Cancelled) return;
        session.noticeError(error);
        setState({ answer: null, error: error.message });
      },
    );
    return () => {
      wanted = false;
      task.cancel();
    };
  }, [collection, session, key, round]);

  return { answer: state.answer, error: state.error, current: state.key === key && state.round === round, retry };
}
