import { type ReactElement, useEffect, useState } from 'react';
import { showMoment } from '../../formats/wording/history';
import type { Show } from '../../formats/wording/show';
import type { SafetyCopy } from '../../state/backups';
import { useDialogs } from '../../ui/dialogs';
import { Row, Section } from '../../ui/layout';
import { Hint } from '../../ui/Text';
import { useSession } from '../shared/session';
import { useTask } from '../shared/useTask';

const REASONS = { daily: 'Daily copy', restore: 'Before a restore', migration: 'Before an upgrade' };

function describe({ reason, objects, changedAt, irreplaceable }: SafetyCopy, show: Show): string {
  return [
    REASONS[reason],
    objects !== undefined && show.count(objects, 'object'),
    changedAt && `last changed ${showMoment(changedAt, show)}`,
    irreplaceable && 'kept until you delete it',
  ]
    .filter(Boolean)
    .join(' · ');
}

/** It reads the list once, so it takes a new key when a copy may have been added. */
export function SafetyCopyList({
  show,
  onRestore,
}: {
  show: Show;
  onRestore: (copy: SafetyCopy) => void;
}): ReactElement {
  const session = useSession();
  const start = useTask();
  const { confirm, menu } = useDialogs();
  const [copies, setCopies] = useState<SafetyCopy[] | 'unreadable'>([]);
  useEffect(() => void session.copies.list().then(setCopies, () => setCopies('unreadable')), [session]);

  const remove = async (copy: SafetyCopy): Promise<void> => {
    const text = `${describe({ ...copy, irreplaceable: false }, show)}. It may be the only copy of these records. This cannot be undone.`;
    if (!(await confirm({ title: 'Delete this safety copy?', text, confirm: 'Delete', destructive: true }))) return;
    await start(async () => setCopies(await session.copies.delete(copy).then(() => session.copies.list())), {
      message: 'Could not delete the copy – try again',
    });
  };
  const open = (copy: SafetyCopy): void =>
    copy.irreplaceable
      ? menu(showMoment(copy.madeAt, show), [
          { label: 'Restore this copy', icon: 'history', onPress: () => onRestore(copy) },
          { label: 'Delete this copy', icon: 'trash', colour: 'plum', onPress: () => void remove(copy) },
        ])
      : onRestore(copy);

  return (
    <Section title="Safety copies">
      {copies === 'unreadable' ? (
        <Hint>They cannot be read.</Hint>
      ) : (
        <>
          <Hint>
            {copies.length ? '' : 'None yet. '}The app keeps a few on this device. They go with the device, so they are
            no backup.
          </Hint>
          {copies.map(copy => (
            <Row
              key={copy.id}
              icon="history"
              label={showMoment(copy.madeAt, show)}
              detail={describe(copy, show)}
              onPress={() => open(copy)}
            />
          ))}
        </>
      )}
    </Section>
  );
}
