import { observer } from 'mobx-react-lite';
import { type ReactElement, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Refusal } from '../../domain/records/changes';
import { isStorageFull } from '../../state/session';
import { Cancelled, Task } from '../../state/task';
import { Bar } from '../../ui/bars';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs';
import { Text } from '../../ui/Text';
import { RADIUS, SCRIM, SPACE, useColours } from '../../ui/theme';
import { useSession } from './session';

const PATIENCE_MS = 300;

const Progress = observer(function Progress({ task }: { task: Task }): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <View
        role="dialog"
        aria-label="Progress"
        aria-modal
        style={[styles.panel, { backgroundColor: useColours().surface }]}
      >
        <Text kind="title" role="status">
          {task.label || 'Working'}…
        </Text>
        <View role="progressbar" aria-label={task.label || 'Working'} aria-valuenow={Math.round(task.progress * 100)}>
          <Bar spans={[{ from: 0, to: task.progress, colour: 'accent' }]} />
        </View>
        <Button label="Cancel" onPress={task.cancel} />
      </View>
    </View>
  );
});

export interface Failure {
  /** The toast for an error that no rule explains. */
  readonly message: string;
  /** Shows a refusal in place, or returns false to have it shown as a toast. */
  readonly onRefusal?: (refusal: Refusal) => boolean;
}

/** Resolves to whether the job finished. */
export type StartTask = (job: (task: Task) => Promise<unknown>, failure: Failure) => Promise<boolean>;

/** Runs one job at a time, so a double tap acts once. A job that takes a while shows its progress and can be cancelled. */
export function useTask(): StartTask {
  const session = useSession();
  const dialogs = useDialogs();
  const busy = useRef(false);
  return async (job, { message, onRefusal }) => {
    if (busy.current) return false;
    busy.current = true;
    const task = new Task(session.device);
    const timer = setTimeout(() => dialogs.cover(<Progress task={task} />), PATIENCE_MS);
    try {
      await job(task);
      return true;
    } catch (error) {
      session.noticeError(error);
      // The keyboard would hide the message.
      if (!(error instanceof Refusal)) Keyboard.dismiss();
      if (error instanceof Cancelled) dialogs.toast({ text: 'Cancelled. Nothing was changed.' });
      else if (isStorageFull(error))
        dialogs.toast({ text: 'Storage is full. Nothing was changed. Make room, then try again.' });
      else if (!(error instanceof Refusal)) dialogs.toast({ text: message });
      else if (!onRefusal?.(error)) dialogs.toast({ text: error.message });
      return false;
    } finally {
      clearTimeout(timer);
      dialogs.cover(null);
      busy.current = false;
    }
  };
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: SCRIM, justifyContent: 'center', padding: SPACE.xl },
  panel: {
    gap: SPACE.l,
    padding: SPACE.xl,
    borderRadius: RADIUS.sheet,
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
  },
});
