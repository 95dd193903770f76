// Saves, deletes and restores through the app's own write path until it is killed. Before each step it says which
// objects the database must hold once that step is done.
import { storage } from '../phone/sqlite';
import { writeSync } from 'node:fs';
import { editLedgers } from '../../src/domain/actions/ledgerEdit';
import { lossesOf } from '../../src/domain/dose/received';
import { aDisplay, aLedger, aPeriod } from '../builders';
import { adding, aTask, backupText, device, openSession, readBackup } from '../collection';

storage.folder = process.argv[2];
let step = Number(process.argv[3]);
const say = message => writeSync(1, `${JSON.stringify(message)}\n`);
const session = await openSession();
if (session.state.kind !== 'open') throw new Error(session.state.reason);
const { collection } = session.state;

function newLedger() {
  const id = device.newId();
  const displays = ['03', '04', '05'].map(month =>
    aDisplay(`2027-${month}-01`, `2027-${month}-10`, { id: device.newId() }),
  );
  return aLedger({ object: { id, accessionNo: id }, periods: [aPeriod(2027, { id: device.newId() })], displays });
}

async function attempt(kind, ids, write) {
  say({ kind, ids });
  await write();
  say({ confirmed: true });
}

const backupIds = await collection.queries.ids();
const backup = await readBackup(await backupText(collection));
for (; ; step++) {
  const ids = await collection.queries.ids();
  if (step % 5 === 4) {
    await attempt('restore', backupIds, () => session.restore(backup, null, aTask()));
  } else if (ids.length > 150) {
    const doomed = await collection.queries.ledgers(ids.slice(20));
    const stated = lossesOf(
      doomed.map(before => ({ before, after: null })),
      collection.today,
    );
    const deletion = { ...editLedgers('Deleted', doomed, () => null), stated };
    await attempt('delete', ids.slice(0, 20), () => collection.run(() => deletion));
  } else {
    const ledgers = Array.from({ length: step % 2 ? 1 : 140 }, newLedger);
    await attempt('save', [...ids, ...ledgers.map(({ object }) => object.id)], () => collection.run(adding(ledgers)));
  }
}
