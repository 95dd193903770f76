import { shareFile } from '../../platform/files';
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
        const shared = await backUp(collection, shareFile, task);
        toast({ text: shared ? 'Backup made. Keep it away from this device.' : 'No backup was kept.' });
      },
      { message: 'Could not make the backup – try again' },
    );
}
