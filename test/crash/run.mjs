// Kills a process that runs the app's write path at random moments, and checks the database after each kill.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { bundleForNode } from '../phone/bundle.mjs';

const LANES = 2;
const KILLS_EACH = 120;
const writer = await bundleForNode('test/crash/writer.ts');

let seed = 157;
const random = () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
const during = { save: 0, delete: 0, restore: 0, nothing: 0 };
let journals = 0;

async function runUntilKilled(folder) {
  const child = spawn(process.execPath, [writer, folder, String(Math.floor(random() * 10))], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  child.stdout.on('data', data => (output += data));
  child.stdout.once('data', () => setTimeout(() => child.kill('SIGKILL'), random() * 250));
  const [, signal] = await once(child, 'close');
  assert.equal(signal, 'SIGKILL', 'The app could not open the database, or failed by itself');
  return output
    .split('\n')
    .slice(0, -1)
    .map(line => JSON.parse(line));
}

function heldIds(file) {
  const database = new Sqlite(file);
  assert.equal(database.pragma('integrity_check', { simple: true }), 'ok');
  assert.deepEqual(database.pragma('foreign_key_check'), []);
  const rows = table => `(SELECT count(*) FROM ${table} WHERE object_id = objects.id)`;
  const partial = `SELECT id FROM objects WHERE ${rows('budget_periods')} <> 1 OR ${rows('exposure_entries')} <> 3 OR ${rows('history')} <> 1 OR ${rows('object_index')} <> 1`;
  assert.deepEqual(database.prepare(partial).all(), []);
  const ids = database.prepare('SELECT id FROM objects').pluck().all();
  database.close();
  return ids;
}

async function lane() {
  const folder = mkdtempSync(join(tmpdir(), 'museum-light-crash-'));
  const file = join(folder, 'museum-light.db');
  const key = ids => [...ids].sort().join();
  let confirmed = [];
  for (let kill = 0; kill < KILLS_EACH; kill++) {
    let pending = null;
    for (const message of await runUntilKilled(folder)) {
      if (message.confirmed) confirmed = pending.ids;
      pending = message.confirmed ? null : message;
    }
    during[pending?.kind ?? 'nothing'] += 1;
    if (existsSync(`${file}-journal`)) journals += 1;
    const held = heldIds(file);
    assert.ok(
      [confirmed, pending?.ids ?? confirmed].map(key).includes(key(held)),
      'The database holds neither all of the last step nor none of it',
    );
    confirmed = held;
  }
  rmSync(folder, { recursive: true });
}

await Promise.all(Array.from({ length: LANES }, lane));
assert.ok(during.save && during.delete && during.restore && journals, 'The kills missed a kind of step');
console.log(
  `Killed during: ${JSON.stringify(during)}; ${journals} kills left a journal to roll back.\n${LANES * KILLS_EACH} passed, 0 failed`,
);
