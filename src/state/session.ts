import { makeObservable, observableRef, reaction, runInAction } from 'mobx';
import { localDay } from '../domain/day';
import { Refusal } from '../domain/records/changes';
import type { Settings } from '../domain/records/records';
import type { Backup } from '../formats/backup/backupReader';
import type { Device } from '../platform/deviceTypes';
import { Database } from '../storage/database';
import { migrate, schemaVersion } from '../storage/migrations';
import { SafetyCopies } from '../storage/safetyCopies';
import { select, upsert } from '../storage/tables';
import { upgradeRecords } from '../storage/upgradeRecords';
import { writeBackup } from '../storage/wholeDatabase';
import { makeDailyCopy, restore } from './backups';
import { Collection, readLibrary } from './collection';
import type { Task } from './task';

export type SessionState =
  | { readonly kind: 'opening' }
  | { readonly kind: 'open'; readonly collection: Collection }
  /** The records are sound, but this version must not touch them. */
  | { readonly kind: 'refused'; readonly reason: string }
  | { readonly kind: 'failed'; readonly reason: string };

const QUIET_MS = 20_000;
const DAMAGE = /malformed|not a database|corrupt/i;

function firstSettings({ country }: Device): Settings {
  const paperSize = ['US', 'CA', 'MX'].includes(country) ? 'Letter' : 'A4';
  return { id: 'settings', dateFormat: country === 'US' ? 'MMM D, YYYY' : 'D MMM YYYY', lightUnit: 'lux', paperSize };
}

/** Opens the records, looks after them while they are open, and recovers when they will not open. */
export class Session {
  state: SessionState = { kind: 'opening' };
  /** Null when their own database will not open. That alone does not stop the app. */
  copies: SafetyCopies | null = null;
  readonly device: Device;
  private generation = 0;
  private database: Database | null = null;
  private stops: (() => void)[] = [];

  constructor(device: Device) {
    this.device = device;
    makeObservable(this, { state: observableRef });
  }

  async open(): Promise<void> {
    try {
      this.copies ??= await SafetyCopies.open().catch(() => null);
      this.generation = (await this.copies?.generation()) ?? 0;
      const database = await this.connect(this.generation);
      if ((await schemaVersion(database)) === 0 && (await this.copies?.list())?.length)
        throw new Error('The database is empty or missing.');
      this.start(await this.load(database));
    } catch (error) {
      this.become({ kind: error instanceof Refusal ? 'refused' : 'failed', reason: (error as Error).message });
    }
  }

  /** Damage can first show long after opening. */
  noticeError(error: unknown): void {
    if (error instanceof Error && DAMAGE.test(error.message)) this.become({ kind: 'failed', reason: error.message });
  }

  /** Over a database that will not open, it fills a new one and leaves the damaged file as it is. */
  async restore(backup: Backup, fromFile: boolean, task: Task): Promise<void> {
    if (this.state.kind === 'open') return restore(this.state.collection, this.copies, backup, fromFile, task);
    if (!this.copies) throw new Refusal('This device’s storage cannot be used. Restore the backup on another device.');
    const collection = await this.load(await this.connect(this.generation + 1));
    await restore(collection, null, backup, fromFile, task);
    await this.copies.giveUp(this.generation++);
    this.start(collection);
  }

  async close(): Promise<void> {
    await this.disconnect();
    await this.copies?.close();
    this.copies = null;
  }

  private async disconnect(): Promise<void> {
    for (const stop of this.stops.splice(0)) stop();
    await this.database?.close().catch(() => {});
    this.database = null;
  }

  private async connect(generation: number): Promise<Database> {
    await this.disconnect();
    return (this.database = await Database.open(generation ? `museum-light-${generation}.db` : 'museum-light.db'));
  }

  private async load(database: Database): Promise<Collection> {
    const now = this.device.now();
    await migrate(database, {
      keepCopy: () => {
        if (!this.copies) throw new Error('No safety copy could be made before the upgrade.');
        return this.copies.make((at, put) => writeBackup(database, at, put), 'migration', now.toISOString());
      },
      upgradeRecords: (sql, from) => upgradeRecords(sql, from, localDay(now)),
    });
    const library = await database.read(async sql => {
      if (!(await select(sql, 'settings')).length) await upsert(sql, 'settings', [firstSettings(this.device)]);
      return readLibrary(sql);
    });
    return new Collection(database, library, this.device);
  }

  private start(collection: Collection): void {
    // Upkeep that fails is tried again after the next change or on the next day.
    const upkeep = (job: Promise<void> | null): void => void job?.catch(error => this.noticeError(error));
    let timer: ReturnType<typeof setTimeout>;
    const copyWhenQuiet = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => upkeep(this.copies && makeDailyCopy(collection, this.copies)), QUIET_MS);
    };
    this.stops = [
      this.device.watchDay(collection.checkDay),
      reaction(
        () => collection.today,
        () => upkeep(collection.refreshIndex()),
        { fireImmediately: true },
      ),
      reaction(() => [collection.today, collection.revision], copyWhenQuiet, { fireImmediately: true }),
      () => clearTimeout(timer),
    ];
    this.become({ kind: 'open', collection });
  }

  private become(state: SessionState): void {
    runInAction(() => (this.state = state));
  }
}
