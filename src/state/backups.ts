import { localDay, toIso } from '../domain/day';
import { Refusal } from '../domain/records/changes';
import { BACKUP_EXTENSION, isBackup, LineSplitter } from '../formats/backup/backupFile';
import { type Backup, BackupReader } from '../formats/backup/backupReader';
import { CHUNK_BYTES, type FileToShare, type PickedFile } from '../platform/fileTypes';
import type { SafetyCopies, SafetyCopy } from '../storage/safetyCopies';
import { replaceAll } from '../storage/wholeDatabase';
import type { Collection } from './collection';
import { Task } from './task';

export type { SafetyCopy };

export function backUp(
  collection: Collection,
  share: (file: FileToShare) => Promise<boolean>,
  task: Task,
): Promise<boolean> {
  return collection.write(async () => {
    const { now, today } = collection.context();
    task.begin('Writing the backup');
    const shared = await share({
      name: `museum-light-${toIso(today)}${BACKUP_EXTENSION}`,
      mimeType: 'application/octet-stream',
      write: put =>
        collection.writeBackup(now, async (line, progress) => {
          await put(`${line}\n`);
          await task.step(progress);
        }),
    });
    // The file is already with the user, so a full disk must not report it as failed.
    if (shared) await collection.noteOnDevice({ lastBackupAt: now, unsavedSince: null }).catch(() => {});
    return shared;
  });
}

export function isBackupDue({ library, today, device }: Collection): boolean {
  const since = library.deviceState.unsavedSince;
  return Boolean(since) && today - localDay(new Date(since!)) >= device.backupReminderDays;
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
  await copies.read(copy, (line, progress) => {
    reader.add(line);
    return task.step(progress);
  });
  return task.run(reader.finish());
}

/** A file is itself a backup of what it restores; a safety copy is not. `copies` is null where there is nothing to keep. */
export function restore(
  collection: Collection,
  copies: SafetyCopies | null,
  backup: Backup,
  fromFile: boolean,
  task: Task,
): Promise<void> {
  return collection.write(async () => {
    await copies?.make(
      collection.writeBackup,
      'restore',
      collection.context().now,
      task.begin('Keeping a safety copy').step,
    );
    const state = fromFile ? { lastBackupAt: backup.createdAt, unsavedSince: null } : {};
    await collection.commit(task.begin('Restoring'), (sql, context) => replaceAll(sql, backup, context), state);
  });
}

/** At most one a day, and only after a change. Any write cancels it, and it is tried again later. */
export function makeDailyCopy(collection: Collection, copies: SafetyCopies): Promise<void> {
  const task = (collection.background = new Task(collection.device));
  return collection.writes.run(async () => {
    const last = (await copies.list()).find(copy => copy.reason === 'daily');
    if (!collection.library.deviceState.uncopiedSince || (last && localDay(new Date(last.madeAt)) === collection.today))
      return;
    await copies.make(collection.writeBackup, 'daily', collection.context().now, task.step);
    await collection.noteOnDevice({ uncopiedSince: null });
  });
}
