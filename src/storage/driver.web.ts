import { wrap } from 'comlink';
import type { Driver } from './driverTypes';
import type { Pool } from './pool.web';

const worker = new Worker(new URL('./pool.web', import.meta.url), { type: 'module' });
const pool = wrap<Pool>(worker);
const loaded = new Promise<void>((resolve, reject) => {
  worker.onerror = () => reject(new Error('Part of the app did not load. Reload the page.'));
  void pool.answer().then(resolve);
});

export const driver: Driver = {
  async open(name) {
    await loaded;
    const id = await pool.open(name);
    return { rows: (statement, values) => pool.rows(id, statement, values), close: () => pool.close(id) };
  },
  exists: name => loaded.then(() => pool.exists(name)),
  remove: name => loaded.then(() => pool.remove(name)),
  isLasting: async () => Boolean(await navigator.storage?.persist?.()),
};
