import type { RowProps } from '../../ui/layout';
import type { LedgerExport, Sharing } from './useSharing';

/** The lines of an export sheet that every set of objects has. */
export function exportChoices(sharing: Sharing, what: LedgerExport): RowProps[] {
  return [
    {
      label: 'Share CSV',
      detail: 'One row for each entry, for spreadsheets',
      icon: 'table',
      onPress: () => sharing.csv(what),
    },
    {
      label: 'Share workbook',
      detail: 'For Excel, with the policies. Keeps 1985.10 as text.',
      icon: 'table',
      onPress: () => sharing.workbook(what),
    },
  ];
}
