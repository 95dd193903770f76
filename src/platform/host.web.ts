/** A browser may clear a site's storage, so it reminds sooner than a phone. */
export const BACKUP_REMINDER_DAYS = 7;

/** Long enough for the page before a reload to let go. */
const LOCK_WAIT_MS = 1500;

/** False when another tab has the database. A window that may store nothing is refused a lock too, and finds out on opening. */
export function claimStorage(): Promise<boolean> {
  return new Promise(resolve => {
    const holdForEver = (): Promise<never> => {
      resolve(true);
      return new Promise(() => {});
    };
    navigator.locks
      .request('museum-light', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, holdForEver)
      .catch((error: Error) => resolve(error.name === 'SecurityError'));
  });
}

export function warnBeforeClosing(): () => void {
  const warn = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
}

/** A message, since timers are slowed to one a second in a background tab. */
export function nextTask(): Promise<void> {
  return new Promise(resolve => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve();
    port2.postMessage(null);
  });
}
