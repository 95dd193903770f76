import { makeObservable, observable, runInAction } from 'mobx';
import type { Work } from '../domain/work';
import type { Device } from '../platform/deviceTypes';

export class Cancelled extends Error {}

const SLICE_MS = 30;

/** One piece of long work: it shows its progress, lets the interface breathe, and can be cancelled. */
export class Task {
  label = '';
  progress = 0;
  private cancelled = false;
  private sliceStart = performance.now();
  private readonly device: Device;

  constructor(device: Device) {
    this.device = device;
    makeObservable(this, { label: observable, progress: observable });
  }

  begin(label: string): this {
    runInAction(() => Object.assign(this, { label, progress: 0 }));
    return this;
  }

  readonly cancel = (): void => {
    this.cancelled = true;
  };

  readonly step = async (progress: number): Promise<void> => {
    if (performance.now() - this.sliceStart > SLICE_MS) {
      runInAction(() => (this.progress = Math.floor(progress * 50) / 50));
      await this.device.nextTask();
      this.sliceStart = performance.now();
    }
    if (this.cancelled) throw new Cancelled();
  };

  async run<T>(work: Work<T>): Promise<T> {
    for (;;) {
      const next = work.next();
      if (next.done) return next.value;
      await this.step(next.value);
    }
  }
}
