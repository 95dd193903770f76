import { Dirs, FileSystem } from 'react-native-file-access';
import { v7 } from 'uuid';

// Files on their way into or out of a phone wait in its cache, each in a folder that is named for when it was made.

/** The app that is sent a file may read it well after the share sheet has closed. */
const KEPT_MS = 24 * 60 * 60 * 1000;

/** Never fails: what cannot be deleted now is tried again next time. */
export async function discard(path: string): Promise<void> {
  await FileSystem.unlink(path).catch(() => {});
}

export async function discardOldFiles(): Promise<void> {
  for (const name of await FileSystem.ls(Dirs.CacheDir).catch(() => [])) {
    const madeAt = /^transit-(\d+)-/.exec(name)?.[1];
    if (madeAt && Math.abs(Date.now() - Number(madeAt)) > KEPT_MS) await discard(`${Dirs.CacheDir}/${name}`);
  }
}

export function folderOf(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** Resolves to the path of a file of exactly this name, which `make` puts there. If that fails, nothing is left. */
export async function inTransit(name: string, make: (path: string) => Promise<void>): Promise<string> {
  await discardOldFiles();
  const folder = `${Dirs.CacheDir}/transit-${Date.now()}-${v7()}`;
  await FileSystem.mkdir(folder);
  try {
    await make(`${folder}/${name}`);
    return `${folder}/${name}`;
  } catch (error) {
    await discard(folder);
    throw error;
  }
}
