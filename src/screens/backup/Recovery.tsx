import type { ReactElement } from 'react';
import { PLAIN_OPTIONS, Show } from '../../formats/wording/show';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/notices';
import { Screen } from '../../ui/Screen';
import { useSession } from '../shared/session';
import { Restore } from './Restore';

export function Recovery({ reason }: { reason: string }): ReactElement {
  const session = useSession();
  return (
    <Screen title="Museum Light">
      <Notice
        verdict
        tone="plum"
        text="Your records could not be opened."
        details={['They have been left as they are. Try again, or restore a safety copy or a backup.', reason]}
      />
      <Button kind="primary" label="Try again" onPress={() => void session.open()} />
      <Restore
        show={new Show(PLAIN_OPTIONS)}
        replaces="It will take the place of the records that cannot be opened. Their file is kept."
      />
    </Screen>
  );
}
