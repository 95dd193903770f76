import { randomUUID } from 'node:crypto';
import { ledgerChanges } from '../src/domain/actions/ledgerEdit';
import { change } from '../src/domain/records/changes';
import { PLAIN_OPTIONS } from '../src/formats/wording/show';
import { backUp, readBackupFile } from '../src/state/backups';
import { Session } from '../src/state/session';
import { Task } from '../src/state/task';

// The app's stores without its screens. Import ./phone/sqlite first.

export const device = {
  moment: new Date('2027-05-01T10:00:00'),
  now: () => device.moment,
  newId: randomUUID,
  country: 'GB',
  marks: PLAIN_OPTIONS,
  backupReminderDays: 30,
  nextTask: () => new Promise(setImmediate),
  watchDay: () => () => {},
};

export const aTask = () => new Task(device);

export async function openSession() {
  const session = new Session(device);
  await session.open();
  return session;
}

export function adding(ledgers, others = []) {
  const policies = ledgers.flatMap(({ policy }) => (policy ? change('policies', null, policy) : []));
  return () => ({
    summary: 'Added',
    changes: [...ledgers.flatMap(ledger => ledgerChanges(null, ledger)), ...policies, ...others],
  });
}

export async function backupText(collection) {
  let text = '';
  const share = async file => {
    await file.write(async chunk => (text += chunk));
    return true;
  };
  await backUp(collection, share, aTask());
  return text;
}

export function readBackup(text) {
  const bytes = Buffer.from(text);
  return readBackupFile(
    { name: 'backup', size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) },
    aTask(),
  );
}
