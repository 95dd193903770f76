import { type ReactElement, useState } from 'react';
import type { Refusal } from '../../domain/records/changes';
import type { Timestamp } from '../../domain/records/values';
import type { Backup } from '../../formats/backup/backupReader';
import { showMoment } from '../../formats/wording/history';
import type { Show } from '../../formats/wording/show';
import { pickFile } from '../../platform/files';
import { readBackupFile, readSafetyCopy, type SafetyCopy } from '../../state/backups';
import type { Task } from '../../state/task';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs';
import { Section } from '../../ui/layout';
import { Notice } from '../../ui/notices';
import { Hint } from '../../ui/Text';
import { useSession } from '../shared/session';
import { useTask } from '../shared/useTask';
import { SafetyCopyList } from './SafetyCopyList';

interface Props {
  readonly show: Show;
  /** Says what is there now. */
  readonly replaces: string;
  /** The last change to what is there now. */
  readonly changedAt?: Timestamp | null;
}

/** Restoring from a file or a safety copy. */
export function Restore({ show, replaces, changedAt }: Props): ReactElement {
  const session = useSession();
  const start = useTask();
  const { confirm, toast } = useDialogs();
  const [restores, setRestores] = useState(0);
  const [refusal, setRefusal] = useState<string | null>(null);

  const restore = async (read: (task: Task) => Promise<Backup>, copy: SafetyCopy | null): Promise<void> => {
    const onRefusal = ({ message }: Refusal): boolean => {
      setRefusal(message);
      return true;
    };
    setRefusal(null);
    const checked: Backup[] = [];
    await start(async task => checked.push(await read(task)), {
      message: 'Could not read the file – try again',
      onRefusal,
    });
    const [backup] = checked;
    if (!backup) return;
    const { objects, periods, entries, exhibitions } = backup.records;
    const holds = [
      show.count(objects.length, 'object'),
      show.count(periods.length, 'period'),
      show.count(entries.length, 'entry', 'entries'),
      show.count(exhibitions.length, 'exhibition'),
    ];
    const newer =
      changedAt && changedAt > backup.createdAt
        ? ` This device has newer changes, made up to ${showMoment(changedAt, show)}, which it does not hold.`
        : '';
    const text = `Made on ${showMoment(backup.createdAt, show)}, it holds ${holds.join(', ')} and its settings.${newer} ${replaces}`;
    if (!(await confirm({ title: 'Replace everything?', text, confirm: 'Restore', destructive: true }))) return;
    if (
      await start(task => session.restore(backup, copy, task), {
        message: 'Could not restore. Nothing was changed.',
        onRefusal,
      })
    )
      toast({ text: 'Restored' });
    setRestores(restores + 1);
  };
  const fromFile = async (): Promise<void> => {
    const file = await pickFile().catch(() => toast({ text: 'Could not open the file – try again' }));
    if (file) await restore(task => readBackupFile(file, task), null);
  };

  return (
    <>
      <Section title="Restore" gap="m">
        <Hint>The whole file is checked first, and you see what it holds before anything is replaced.</Hint>
        <Button icon="upload" label="Restore from a file" onPress={fromFile} />
        {refusal ? <Notice tone="plum" text={refusal} details={['Nothing was changed.']} /> : null}
      </Section>
      <SafetyCopyList
        key={restores}
        show={show}
        onRestore={copy => void restore(task => readSafetyCopy(session.copies, copy, task), copy)}
      />
    </>
  );
}
