import 'react-native-get-random-values';
import { discardOldFiles } from './transit';

export const BACKUP_REMINDER_DAYS = 30;

/** A phone runs one copy of the app, and keeps its storage until the app is removed. */
export async function claimStorage(): Promise<boolean> {
  void discardOldFiles();
  return true;
}

/** A phone cannot be asked to wait before it closes an app. */
export function warnBeforeClosing(): () => void {
  return () => {};
}

/** Android stops timers while the app is in the background. Idle callbacks run on, after any touch or drawing that waits. */
export function nextTask(): Promise<void> {
  return new Promise(resolve => requestIdleCallback(() => resolve()));
}
