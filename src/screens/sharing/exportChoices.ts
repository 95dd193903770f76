import { HAS_SHARE_SHEET } from '../../platform/files';
import type { RowProps } from '../../ui/layout';
import type { LedgerExport, Sharing } from './useSharing';

/** The lines of an export sheet that every set of objects has. */
export function exportChoices(sharing: Sharing, what: LedgerExport): RowProps[] {
  const detail = 'To a folder that you choose';
  const saving: RowProps[] = [
    { label: 'Save CSV', detail, icon: 'save', onPress: () => sharing.csv(what, 'save') },
    { label: 'Save workbook', detail, icon: 'save', onPress: () => sharing.workbook(what, 'save') },
  ];
  return [
    {
      label: 'Share CSV',
      detail: 'One row for each entry. Only a backup holds exhibitions, history and logger files.',
      icon: 'table',
      onPress: () => sharing.csv(what, 'share'),
    },
    {
      label: 'Share workbook',
      detail: 'For Excel, with the readings and policies. Keeps 1985.10 as text.',
      icon: 'table',
      onPress: () => sharing.workbook(what, 'share'),
    },
    ...(HAS_SHARE_SHEET ? saving : []),
  ];
}
