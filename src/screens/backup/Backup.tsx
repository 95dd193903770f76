import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { showMoment } from '../../formats/wording/history';
import type { Collection } from '../../state/collection';
import { Button } from '../../ui/Button';
import { Hint, Text } from '../../ui/Text';
import { Page } from '../shared/Page';
import { useCollection } from '../shared/session';
import { useQuery } from '../shared/useQuery';
import { Restore } from './Restore';
import { useBackUp } from './useBackUp';

export function lastBackupText({ library, show }: Collection): string {
  const { lastBackupAt, unsavedSince } = library.deviceState;
  return lastBackupAt
    ? `Last backup ${showMoment(lastBackupAt, show)}${unsavedSince ? ', with changes since' : ''}`
    : 'No backup yet';
}

export const Backup = observer(function Backup(): ReactElement {
  const collection = useCollection();
  const { show } = collection;
  const count = useQuery(queries => queries.counts()).answer?.value.all;
  const held = count === undefined ? 'all that is' : `the ${show.count(count, 'object')} and all else`;
  return (
    <Page title="Backup and restore">
      <Text kind="verdict">{lastBackupText(collection)}</Text>
      <Hint>
        A backup is one file with the whole collection and its settings. It is also how a collection moves to a new
        phone, a colleague or a desktop.
      </Hint>
      <Button kind="primary" icon="backup" label="Back up now" onPress={useBackUp()} />
      <Restore show={show} replaces={`It will replace ${held} on this device. A safety copy is kept first.`} />
    </Page>
  );
});
