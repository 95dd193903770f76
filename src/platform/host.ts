import 'react-native-get-random-values';

export const BACKUP_REMINDER_DAYS = 30;

/** A phone runs one copy of the app, and keeps its storage until the app is removed. */
export async function claimStorage(): Promise<boolean> {
  return true;
}

/** A phone cannot be asked to wait before it closes an app. */
export function warnBeforeClosing(): () => void {
  return () => {};
}

export function nextTask(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
