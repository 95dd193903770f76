import { computed, makeObservable, observable, observableRef, runInAction } from 'mobx';
import { sortKey } from '../domain/accession';
import { type Day, localDay } from '../domain/day';
import { type ActionContext, type ChangeSet, Refusal, reversed } from '../domain/records/changes';
import type { Records, Settings } from '../domain/records/records';
import { chunks } from '../domain/work';
import { Show } from '../formats/wording/show';
import type { Device } from '../platform/deviceTypes';
import { type Database, Queue, type Sql } from '../storage/database';
import { type DeviceState, readDeviceState, writeDeviceState } from '../storage/deviceState';
import { LEDGER_PAGE, LedgerReader } from '../storage/ledgerReader';
import { staleIds } from '../storage/objectIndex';
import { Queries } from '../storage/queries';
import type { CopyReason, SafetyCopies } from '../storage/safetyCopies';
import { select } from '../storage/tables';
import { type BackupSource, writeBackup } from '../storage/wholeDatabase';
import { reindex, writeChanges, type WriteContext, type Written } from '../storage/writeChanges';
import { Task } from './task';

/** The tables that are small enough to keep in memory. */
export interface Library extends Records<'policies' | 'weekPatterns' | 'exhibitions'> {
  readonly settings: Settings;
  readonly deviceState: DeviceState;
}

/** Reads the records as they are when its turn comes, and says what is to change. */
export type Action = (queries: Queries, context: ActionContext, task: Task) => ChangeSet | Promise<ChangeSet>;

export interface Done extends Written {
  readonly summary: string;
}

function byName<T extends { name: string }>(rows: T[]): T[] {
  return rows.sort((a, b) => (sortKey(a.name) < sortKey(b.name) ? -1 : 1));
}

export async function readLibrary(sql: Sql): Promise<Library> {
  const [[settings], policies, weekPatterns, exhibitions, deviceState] = await Promise.all([
    select(sql, 'settings'),
    select(sql, 'policies'),
    select(sql, 'weekPatterns'),
    select(sql, 'exhibitions', 'ORDER BY start_date DESC'),
    readDeviceState(sql),
  ]);
  return {
    settings: settings!,
    policies: byName(policies),
    weekPatterns: byName(weekPatterns),
    exhibitions,
    deviceState,
  };
}

/** The open collection and its one write path. Observables change only after a transaction has committed. */
export class Collection {
  library: Library;
  today: Day;
  /** Rises with each change, so that whatever is on screen is read again. */
  revision = 0;
  /** The latest action, until it is undone. */
  latest: Done | null = null;
  readonly queries: Queries;
  readonly writes = new Queue();
  private readonly database: Database;
  readonly device: Device;
  /** Work that nobody asked for. It gives way to any write. */
  background: Task | null = null;
  private readonly reader = new LedgerReader();

  constructor(database: Database, library: Library, device: Device) {
    this.database = database;
    this.library = library;
    this.device = device;
    this.today = localDay(device.now());
    this.queries = new Queries(database, this.reader);
    makeObservable(this, {
      library: observableRef,
      today: observable,
      revision: observable,
      latest: observableRef,
      settings: computed,
      show: computed,
    });
  }

  /** Stays the same when only the device's state changes, so that typing a round redraws no other screen. */
  get settings(): Settings {
    return this.library.settings;
  }

  get show(): Show {
    return new Show({ ...this.settings, ...this.device.marks });
  }

  context(): ActionContext {
    return {
      today: this.today,
      now: this.device.now().toISOString(),
      newId: this.device.newId,
      showDate: this.show.date,
      exhibitions: this.library.exhibitions,
    };
  }

  /** Null when the action found nothing to change. */
  run(action: Action, task = new Task(this.device)): Promise<Done | null> {
    return this.write(async () => {
      const { summary, changes, stated } = await action(this.queries, this.context(), task);
      if (!changes.length) return null;
      const written = await this.commit(task.begin('Saving'), (sql, context) =>
        writeChanges(sql, { changes, stated }, null, context),
      );
      const done = { ...written, summary };
      runInAction(() => (this.latest = done));
      return done;
    });
  }

  undo(done: Done, task = new Task(this.device)): Promise<void> {
    return this.write(async () => {
      if (done !== this.latest) throw new Refusal('Only the latest action can be undone');
      await this.commit(task.begin('Undoing'), (sql, context) =>
        writeChanges(sql, { changes: reversed(done.changes) }, done, context),
      );
    });
  }

  write<T>(job: () => Promise<T>): Promise<T> {
    this.background?.cancel();
    this.checkDay();
    return this.writes.run(job);
  }

  /** One transaction. A job that names no objects may have changed them all. */
  async commit<T extends Written | void>(
    task: Task,
    job: (sql: Sql, context: WriteContext) => Promise<T>,
    state?: DeviceState,
  ): Promise<T> {
    const { now, today, showDate } = this.context();
    const [result, library] = await this.database.transaction(async sql => {
      const written = await job(sql, { reader: this.reader, today, now, showDate, onProgress: task.step });
      await writeDeviceState(sql, {
        unsavedSince: this.library.deviceState.unsavedSince ?? now,
        uncopiedSince: now,
        changedAt: now,
        ...state,
      });
      this.queries.forget(written?.objectIds);
      if (!written) this.reader.forget();
      return [written, await readLibrary(sql)] as const;
    });
    runInAction(() => Object.assign(this, { library, latest: null, revision: this.revision + 1 }));
    return result;
  }

  /** The caller keeps writes waiting meanwhile. */
  readonly writeBackup: BackupSource = (createdAt, put) => writeBackup(this.database, createdAt, put);

  /** The caller keeps writes waiting meanwhile. */
  copyTo(copies: SafetyCopies, reason: CopyReason, task: Task): Promise<void> {
    return copies.make(this.database, reason, this.context().now, task.step);
  }

  async noteOnDevice(state: DeviceState): Promise<void> {
    await this.database.read(sql => writeDeviceState(sql, state));
    runInAction(() => (this.library = { ...this.library, deviceState: { ...this.library.deviceState, ...state } }));
  }

  readonly checkDay = (): void => {
    runInAction(() => (this.today = localDay(this.device.now())));
  };

  /** Brings the list's filters up to today, a page at a time so that saves can come between. */
  async refreshIndex(): Promise<void> {
    const { today, reader } = this;
    const stale = await this.database.read(sql => staleIds(sql, today));
    for (const page of chunks(stale, LEDGER_PAGE)) {
      await this.database.transaction(sql => reindex(sql, page, { reader, today }));
      await this.device.nextTask();
    }
    if (stale.length) runInAction(() => (this.revision += 1));
  }
}
