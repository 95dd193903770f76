import { makeObservable, observableRef, reaction, runInAction } from 'mobx';
import { localDay } from '../domain/day';
import { Refusal } from '../domain/records/changes';
import type { Settings } from '../domain/records/records';
import type { Backup } from '../formats/backup/backupReader';
import type { Device } from '../platform/deviceTypes';
import type { FileToShare } from '../platform/fileTypes';
import { Database } from '../storage/database';
import { tryWriting } from '../storage/deviceState';
import { driver } from '../storage/driver';
import { type Fault, faultOf } from '../storage/faults';
import { currentGeneration, fileOf, markInUse } from '../storage/generations';
import { migrate, schemaVersion } from '../storage/migrations';
import { isDamagedCopy, SafetyCopies } from '../storage/safetyCopies';
import { select, upsert } from '../storage/tables';
import { upgradeRecords } from '../storage/upgradeRecords';
import { writeBackup } from '../storage/wholeDatabase';
import { backupFile, makeDailyCopy, replaceRecords, type SafetyCopy } from './backups';
import { Collection, readLibrary } from './collection';
import type { Task } from './task';

export type SessionState =
  | { readonly kind: 'opening' }
  | { readonly kind: 'open'; readonly collection: Collection }
  /** The records are sound, but this version must not touch them. */
  | { readonly kind: 'refused'; readonly reason: string }
  | { readonly kind: 'failed'; readonly fault: Fault; readonly reason: string };

export interface StorageState {
  readonly full: boolean;
  /** False where a browser may erase the records unasked. */
  readonly lasting: boolean;
  /** The safety copies were found damaged or gone, since the app was started. */
  readonly copiesLost: boolean;
}

export const isStorageFull = (error: unknown): boolean => faultOf(error) === 'full';

const QUIET_MS = 20_000;

function firstSettings({ country }: Device): Settings {
  const paperSize = ['US', 'CA', 'MX'].includes(country) ? 'Letter' : 'A4';
  return { id: 'settings', dateFormat: country === 'US' ? 'MMM D, YYYY' : 'D MMM YYYY', lightUnit: 'lux', paperSize };
}

/** Opens the records, looks after them while they are open, and recovers when they will not open. */
export class Session {
  state: SessionState = { kind: 'opening' };
  storage: StorageState = { full: false, lasting: false, copiesLost: false };
  readonly copies = new SafetyCopies(() => this.note({ copiesLost: true }));
  readonly device: Device;
  /** Whether the file in use has records in it, even if they could not be opened. */
  holdsRecords = false;
  private generation = 0;
  private database: Database | null = null;
  private stops: (() => void)[] = [];

  constructor(device: Device) {
    this.device = device;
    makeObservable(this, { state: observableRef, storage: observableRef });
  }

  async open(): Promise<void> {
    void driver.isLasting().then(lasting => this.note({ lasting }));
    try {
      await this.disconnect();
      const { number, wasUsed } = await currentGeneration();
      const database = await this.connect((this.generation = number));
      this.holdsRecords = (await schemaVersion(database)) > 0;
      if (!this.holdsRecords && (wasUsed || (await this.mayHaveCopies())))
        throw new Error('The database is empty or missing.');
      await this.start(await this.load(database), wasUsed);
    } catch (error) {
      const reason = (error as Error).message;
      this.become(
        error instanceof Refusal ? { kind: 'refused', reason } : { kind: 'failed', fault: faultOf(error), reason },
      );
    }
  }

  /** Damage and a full disk can first show long after opening. */
  noticeError(error: unknown): void {
    const fault = faultOf(error);
    if (fault === 'full') this.note({ full: true });
    if (fault === 'damaged' && !isDamagedCopy(error))
      this.become({ kind: 'failed', fault, reason: (error as Error).message });
  }

  /** `copy` is the safety copy that the backup was read from, if it was no file. */
  restore(backup: Backup, copy: SafetyCopy | null, task: Task): Promise<void> {
    if (this.state.kind !== 'open') return this.startAgain(fresh => replaceRecords(fresh, backup, copy, task));
    const { collection } = this.state;
    return collection.write(async () => {
      await collection.copyTo(this.copies, 'restore', task.begin('Keeping a safety copy'));
      await replaceRecords(collection, backup, copy, task);
    });
  }

  /** Leaves the file that will not open as it is, and goes on in a new one. */
  async startAgain(fill?: (collection: Collection) => Promise<void>): Promise<void> {
    const next = this.generation + 1;
    const collection = await this.load(await this.connect(next));
    await fill?.(collection);
    await this.copies.protectNewest().catch(() => {});
    this.generation = next;
    await this.start(collection, false);
  }

  /** Sound records that there is no room to upgrade can still be backed up, in the format that they have. */
  backupOfUnopened(task: Task): FileToShare {
    return backupFile((at, put) => writeBackup(this.database!, at, put), this.device.now(), task);
  }

  async close(): Promise<void> {
    await this.disconnect();
    await this.copies.close();
  }

  private mayHaveCopies(): Promise<boolean> {
    return this.copies.list().then(copies => copies.length > 0, isDamagedCopy);
  }

  private async disconnect(): Promise<void> {
    for (const stop of this.stops.splice(0)) stop();
    await this.database?.close().catch(() => {});
    this.database = null;
  }

  private async connect(generation: number): Promise<Database> {
    await this.disconnect();
    return (this.database = await Database.open(fileOf(generation)));
  }

  private async load(database: Database): Promise<Collection> {
    const now = this.device.now();
    await migrate(database, {
      keepCopy: () => this.copies.make(database, 'migration', now.toISOString()),
      upgradeRecords: (sql, from) => upgradeRecords(sql, from, localDay(now)),
    });
    const library = await database.read(async sql => {
      if (!(await select(sql, 'settings')).length) await upsert(sql, 'settings', [firstSettings(this.device)]);
      return readLibrary(sql);
    });
    return new Collection(database, library, this.device);
  }

  private async start(collection: Collection, expectCopies: boolean): Promise<void> {
    const database = this.database!;
    // Upkeep that fails is tried again after the next change or on the next day.
    const upkeep = (job: Promise<void>): Promise<void> => job.catch(error => this.noticeError(error));
    this.note({ full: false });
    await upkeep(database.transaction(tryWriting));
    await upkeep(this.copies.check(database, expectCopies));
    await upkeep(markInUse(this.generation));
    if (this.storage.copiesLost) await upkeep(collection.noteOnDevice({ uncopiedSince: collection.context().now }));
    let timer: ReturnType<typeof setTimeout>;
    const copyWhenQuiet = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => upkeep(makeDailyCopy(collection, this.copies)), QUIET_MS);
    };
    this.stops = [
      this.device.watchDay(collection.checkDay),
      reaction(
        () => collection.today,
        () => upkeep(collection.refreshIndex()),
        { fireImmediately: true },
      ),
      reaction(() => [collection.today, collection.revision], copyWhenQuiet, { fireImmediately: true }),
      reaction(
        () => collection.latest,
        done => done && this.note({ full: false }),
      ),
      () => clearTimeout(timer),
    ];
    this.become({ kind: 'open', collection });
  }

  private note(change: Partial<StorageState>): void {
    runInAction(() => (this.storage = { ...this.storage, ...change }));
  }

  private become(state: SessionState): void {
    runInAction(() => (this.state = state));
  }
}
