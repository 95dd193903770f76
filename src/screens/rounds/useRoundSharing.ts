import type { Hanging } from '../../domain/actions/exhibitions';
import { type Round, upIn } from '../../domain/planning/round';
import { READING_HEADER, readingRow, readingRows } from '../../formats/export/readingRows';
import { roundSheet } from '../../formats/report/roundSheet';
import { useDialogs } from '../../ui/dialogs';
import { useSharing } from '../sharing/useSharing';

/** Opens the menu of what goes to and from colleagues. Tables are workbooks, in which 1998.10 stays text. */
export function useRoundSharing({ exhibition, ledgers }: Hanging, round: Round): () => void {
  const sharing = useSharing();
  const { menu } = useDialogs();
  return () => {
    const name = `${exhibition.name} round`;
    const sheet = { name: 'Readings', header: READING_HEADER };
    const up = upIn(round);
    const readings = ledgers.flatMap(ledger => readingRows(ledger, exhibition.id));
    menu('Share the round', [
      {
        label: 'Round sheet to print',
        detail: 'In walking order, with limits and last readings',
        icon: 'file',
        onPress: () => sharing.report(name, async context => roundSheet(exhibition, round, context)),
      },
      {
        label: 'Round sheet to fill in',
        detail: 'A workbook. Import it once it has dates and levels.',
        icon: 'table',
        onPress: () =>
          sharing.sheets(name, [
            { ...sheet, rows: up.map(({ ledger, caseName }) => readingRow(ledger.object, caseName, null)) },
          ]),
      },
      readings.length > 0 && {
        label: 'Send the saved readings',
        detail: 'A workbook to import on another device',
        icon: 'share',
        onPress: () => sharing.sheets(`${exhibition.name} readings`, [{ ...sheet, rows: readings }]),
      },
    ]);
  };
}
