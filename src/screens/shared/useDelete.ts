import { useDialogs } from '../../ui/dialogs';

/** Asks, and then deletes. */
export function useDelete(): (what: string, consequence: string, remove: () => unknown) => () => void {
  const { confirm } = useDialogs();
  return (what, text, remove) => async () => {
    if (await confirm({ title: `Delete this ${what}?`, text, confirm: 'Delete', destructive: true })) remove();
  };
}
