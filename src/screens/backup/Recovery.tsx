import type { ReactElement } from 'react';
import { PLAIN_OPTIONS, Show } from '../../formats/wording/show';
import { saveFile } from '../../platform/files';
import type { SessionState } from '../../state/session';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs';
import { Section } from '../../ui/layout';
import { Notice } from '../../ui/notices';
import { Screen } from '../../ui/Screen';
import { Hint } from '../../ui/Text';
import { useSession } from '../shared/session';
import { useTask } from '../shared/useTask';
import { Restore } from './Restore';

function WithoutRoom(): ReactElement {
  const session = useSession();
  const start = useTask();
  const backUp = (): void =>
    void start(task => saveFile(session.backupOfUnopened(task)), { message: 'Could not make the backup – try again' });
  return <>{session.holdsRecords && <Button icon="backup" label="Back up now" onPress={backUp} />}</>;
}

function WaysOut(): ReactElement {
  const session = useSession();
  const start = useTask();
  const { confirm } = useDialogs();
  const startEmpty = async (): Promise<void> => {
    const text = 'The file that cannot be opened is kept, and so are the safety copies. You can still restore later.';
    if (await confirm({ title: 'Start with no records?', text, confirm: 'Start empty', destructive: true }))
      await start(() => session.startAgain(), { message: 'Could not start – try again' });
  };
  return (
    <>
      <Restore
        show={new Show(PLAIN_OPTIONS)}
        replaces="It will take the place of the records that cannot be opened. Their file is kept."
      />
      <Section title="Nothing to restore?" gap="m">
        <Hint>You can start again, and import an exported list if you have one.</Hint>
        <Button label="Start with no records" onPress={startEmpty} />
      </Section>
    </>
  );
}

export function Recovery({ fault, reason }: Omit<Extract<SessionState, { kind: 'failed' }>, 'kind'>): ReactElement {
  const session = useSession();
  const [text, ...details] =
    fault === 'noStorage'
      ? ['This window cannot keep records.', 'It is a private window, or site data is blocked. Use an ordinary window.']
      : fault === 'full'
        ? [
            'Storage is full.',
            'The app needs a little room to start. Nothing has been changed. Make room, then try again.',
          ]
        : [
            'Your records could not be opened.',
            'They have been left as they are. Try again, or restore a safety copy or a backup.',
            reason,
          ];
  return (
    <Screen title="Museum Light">
      <Notice verdict tone="plum" text={text!} details={details} />
      <Button kind="primary" label="Try again" onPress={() => void session.open()} />
      {fault === 'full' ? <WithoutRoom /> : fault !== 'noStorage' && <WaysOut />}
    </Screen>
  );
}
