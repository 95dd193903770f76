import { saveFile } from '../../platform/files';
import { backUp } from '../../state/backups';
import { useDialogs } from '../../ui/dialogs';
import { useCollection } from '../shared/session';
import { useTask } from '../shared/useTask';

export function useBackUp(): () => void {
  const collection = useCollection();
  const start = useTask();
  const { toast } = useDialogs();
  return () =>
    void start(
      async task => {
        const saved = await backUp(collection, saveFile, task);
        toast({ text: saved ? 'Backup made. Keep it away from this device.' : 'No backup was kept.' });
      },
      { message: 'Could not make the backup – try again' },
    );
}
