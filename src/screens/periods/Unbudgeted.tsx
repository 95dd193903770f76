import type { ReactElement } from 'react';
import { toIso } from '../../domain/day';
import { unbudgetedDays } from '../../domain/limits/outlook';
import type { Ledger } from '../../domain/records/ledger';
import { noAllowanceSentence } from '../../formats/wording/verdict';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/notices';
import { useNavigator } from '../routes';
import { useCollection } from '../shared/session';

/** Days with light and no allowance, with the remedy. */
export function Unbudgeted({ ledger, said }: { ledger: Ledger; said?: boolean }): ReactElement | null {
  const { show, today } = useCollection();
  const { navigate } = useNavigator();
  const days = unbudgetedDays(ledger, today);
  if (!days) return null;
  const add = (
    <Button
      kind="quiet"
      icon="add"
      label="Add a period for these days"
      onPress={() => navigate('PeriodEditor', { objectId: ledger.object.id, day: toIso(days.start) })}
    />
  );
  return said ? (
    add
  ) : (
    <Notice tone="red" text={noAllowanceSentence(days, show)}>
      {add}
    </Notice>
  );
}
