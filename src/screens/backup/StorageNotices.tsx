import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { isBackupDue } from '../../state/backups';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notices';
import { useCollection, useSession } from '../shared/session';
import { useBackUp } from './useBackUp';

export const MAY_BE_ERASED =
  'This browser has not agreed to keep your records. Safari erases them after seven days without a visit, and a private window when it closes.';

/** Whatever puts the records at risk, with the backup that answers it. */
export const StorageNotices = observer(function StorageNotices(): ReactElement {
  const collection = useCollection();
  const { full, lasting, copiesLost } = useSession().storage;
  const backUp = useBackUp();
  const atRisk = collection.library.deviceState.unsavedSince && (!lasting || full || copiesLost);
  return (
    <>
      {full && (
        <Notice
          tone="plum"
          text="Storage is full."
          details={['You can read and back up. Make room before you change anything.']}
        />
      )}
      {copiesLost && (
        <Notice
          tone="plum"
          text="The safety copies were damaged or missing."
          details={['Your records are not affected, and new copies will be kept.']}
        />
      )}
      {atRisk || isBackupDue(collection) ? (
        <Row
          icon="backup"
          label={lasting ? 'Back up now' : 'Back up before you leave'}
          detail={lasting ? 'Your latest changes are on this device alone.' : MAY_BE_ERASED}
          onPress={backUp}
        />
      ) : null}
    </>
  );
});
