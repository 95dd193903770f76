import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { showMoment } from '../../formats/wording/history';
import type { Collection } from '../../state/collection';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/notices';
import { Hint, Text } from '../../ui/Text';
import { Page } from '../shared/Page';
import { useCollection, useSession } from '../shared/session';
import { useQuery } from '../shared/useQuery';
import { Restore } from './Restore';
import { MAY_BE_ERASED } from './StorageNotices';
import { useBackUp } from './useBackUp';

export function lastBackupText({ library, show }: Collection): string {
  const { lastBackupAt, unsavedSince } = library.deviceState;
  return lastBackupAt
    ? `Last backup ${showMoment(lastBackupAt, show)}${unsavedSince ? ', with changes since' : ''}`
    : 'No backup yet';
}

export const Backup = observer(function Backup(): ReactElement {
  const collection = useCollection();
  const { show, library } = collection;
  const { lasting } = useSession().storage;
  const count = useQuery(queries => queries.counts()).answer?.value.all;
  const held = count === undefined ? 'all that is' : `the ${show.count(count, 'object')} and all else`;
  return (
    <Page title="Backup and restore">
      <Text kind="verdict">{lastBackupText(collection)}</Text>
      <Hint>
        A backup is one file with the whole collection and its settings. It is also how a collection moves to a new
        phone, a colleague or a desktop.
      </Hint>
      {!lasting && <Notice text={MAY_BE_ERASED} details={['Back up at the end of each day’s work.']} />}
      <Button kind="primary" icon="backup" label="Back up now" onPress={useBackUp()} />
      <Restore
        show={show}
        changedAt={library.deviceState.changedAt ?? library.deviceState.unsavedSince}
        replaces={`It will replace ${held} on this device. A safety copy is kept first.`}
      />
    </Page>
  );
});
