import { localDay, toIso } from '../domain/day';
import { Refusal } from '../domain/records/changes';
import { BACKUP_EXTENSION, isBackup, LineSplitter } from '../formats/backup/backupFile';
import { type Backup, BackupReader } from '../formats/backup/backupReader';
import { CHUNK_BYTES, type FileToShare, type PickedFile } from '../platform/fileTypes';
import { isDamagedCopy, type SafetyCopies, type SafetyCopy } from '../storage/safetyCopies';
import { type BackupSource, replaceAll } from '../storage/wholeDatabase';
import type { Collection } from './collection';
import { Task } from './task';

export type { SafetyCopy };

export function backupFile(source: BackupSource, now: Date, task: Task): FileToShare {
  task.begin('Writing the backup');
  return {
    name: `museum-light-${toIso(localDay(now))}${BACKUP_EXTENSION}`,
    mimeType: 'application/octet-stream',
    write: put =>
      source(now.toISOString(), async (line, progress) => {
        await put(`${line}\n`);
        await task.step(progress);
      }),
  };
}

export function backUp(
  collection: Collection,
  share: (file: FileToShare) => Promise<boolean>,
  task: Task,
): Promise<boolean> {
  return collection.write(async () => {
    const now = collection.device.now();
    const shared = await share(backupFile(collection.writeBackup, now, task));
    // The file is already with the user, so a full disk must not report it as failed.
    if (shared) await collection.noteOnDevice({ lastBackupAt: now.toISOString(), unsavedSince: null }).catch(() => {});
    return shared;
  });
}

/** A change dated after today was made by a wrong clock, and may be of any age. */
export function isBackupDue({ library, today, device }: Collection): boolean {
  const since = library.deviceState.unsavedSince;
  const age = since ? today - localDay(new Date(since)) : 0;
  return age < 0 || age >= device.backupReminderDays;
}

export async function readBackupFile(file: PickedFile, task: Task): Promise<Backup> {
  task.begin('Checking the backup');
  const reader = new BackupReader();
  const splitter = new LineSplitter();
  for (let offset = 0; offset < file.size; offset += CHUNK_BYTES) {
    const bytes = await file.read(offset, Math.min(CHUNK_BYTES, file.size - offset));
    if (offset === 0 && !isBackup(bytes)) throw new Refusal('This file is not a Museum Light backup.');
    for (const line of splitter.add(bytes)) {
      reader.add(line);
      await task.step(offset / file.size);
    }
  }
  for (const line of splitter.add(null)) reader.add(line);
  return task.run(reader.finish());
}

export async function readSafetyCopy(copies: SafetyCopies, copy: SafetyCopy, task: Task): Promise<Backup> {
  task.begin('Checking the safety copy');
  const reader = new BackupReader();
  try {
    await copies.read(copy, (line, progress) => {
      reader.add(line);
      return task.step(progress);
    });
  } catch (error) {
    throw isDamagedCopy(error) ? new Refusal('This safety copy is damaged. Try an older one, or a backup.') : error;
  }
  return task.run(reader.finish());
}

/** A file is itself a backup of what it restores. A safety copy brings back what was known of backups when it was made. */
export function replaceRecords(
  collection: Collection,
  backup: Backup,
  copy: SafetyCopy | null,
  task: Task,
): Promise<void> {
  const { createdAt } = backup;
  const state = copy
    ? { lastBackupAt: copy.lastBackupAt, unsavedSince: copy.unsavedSince, changedAt: copy.changedAt ?? createdAt }
    : { lastBackupAt: createdAt, unsavedSince: null, changedAt: createdAt };
  return collection.commit(task.begin('Restoring'), (sql, context) => replaceAll(sql, backup, context), state);
}

/** At most one a day, and only after a change. Any write cancels it, and it is tried again later. */
export function makeDailyCopy(collection: Collection, copies: SafetyCopies): Promise<void> {
  const task = (collection.background = new Task(collection.device));
  return collection.writes.run(async () => {
    const last = (await copies.list().catch(() => [])).find(copy => copy.reason === 'daily');
    if (!collection.library.deviceState.uncopiedSince || (last && localDay(new Date(last.madeAt)) === collection.today))
      return;
    await collection.copyTo(copies, 'daily', task);
    await collection.noteOnDevice({ uncopiedSince: null });
  });
}
