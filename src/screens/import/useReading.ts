import { useState } from 'react';
import { Refusal } from '../../domain/records/changes';
import { checkFileSize } from '../../formats/table/openTables';
import type { Run } from '../../formats/table/table';
import { pickFile } from '../../platform/files';
import { readWhole } from '../../platform/fileTypes';
import type { Task } from '../../state/task';
import { useDialogs } from '../../ui/dialogs';
import { useTask } from '../shared/useTask';

export interface Reading<Input, Result> {
  readonly name: string;
  readonly input: Input | null;
  /** A question is a refusal too. */
  readonly outcome: Result | Refusal;
}

interface Steps<Input, Result> {
  readonly open: (bytes: Uint8Array, run: Run) => Promise<Input>;
  readonly read: (input: Input, task: Task) => Promise<Result>;
}

/** Picks a file and reads it, and reads it again whenever the user answers a question or changes a choice. */
export function useReading<Input, Result>({
  open,
  read,
}: Steps<Input, Result>): {
  reading: Reading<Input, Result> | null;
  pick: () => Promise<void>;
  reread: (changed: Partial<Input> | ((task: Task) => Promise<Partial<Input>>)) => void;
} {
  const start = useTask();
  const { toast } = useDialogs();
  const [reading, setReading] = useState<Reading<Input, Result> | null>(null);
  const run = (name: string, inputOf: (task: Task) => Promise<Input>): Promise<boolean> =>
    start(
      async task => {
        let input: Input | null = null;
        try {
          task.begin('Reading the file');
          input = await inputOf(task);
          setReading({ name, input, outcome: await read(input, task) });
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
          setReading({ name, input, outcome: error });
        }
      },
      { message: 'Could not read the file – try again' },
    );
  return {
    reading,
    reread: changed =>
      void run(reading!.name, async task => ({
        ...reading!.input!,
        ...(typeof changed === 'function' ? await changed(task) : changed),
      })),
    pick: async () => {
      const file = await pickFile().catch(() => toast({ text: 'Could not open the file – try again' }));
      if (!file) return;
      await run(file.name, async task => {
        checkFileSize(file.size);
        return open(await readWhole(file), (work, label) => task.begin(label).run(work));
      });
    },
  };
}
