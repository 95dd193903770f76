import { randomInt, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import fs from 'node:fs/promises';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { storage } from './sqlite';

// The native modules that handle files, over real ones.

const untouched = () => ({
  /** Every file that has left the app. */
  received: [],
  /** What the user chooses in the picker, or null to cancel. */
  toPick: null,
  saving: 'works',
  shareSheetAnswers: true,
  pickerIsClosing: false,
});

export const phone = untouched();
export const resetPhone = () => Object.assign(phone, untouched());

export function cacheFolder() {
  const folder = join(storage.folder, 'cache');
  if (!existsSync(folder)) mkdirSync(folder);
  return folder;
}

function receive(way, url, { name = basename(fileURLToPath(url)), type }) {
  const bytes = readFileSync(fileURLToPath(url));
  phone.received.push({ way, name, type, bytes, text: bytes.toString() });
}

/** RCTTurboModule.mm drops a leading byte-order mark from every string. */
const bridged = text => text.replace(/^\ufeff/, '');
const cancelled = () => Object.assign(new Error('user canceled the document picker'), { code: 'OPERATION_CANCELED' });

export const fileAccess = {
  Dirs: {
    get CacheDir() {
      return cacheFolder();
    },
  },
  FileSystem: {
    writeFile: (path, data, encoding) => fs.writeFile(path, bridged(data), encoding),
    appendFile: (path, data, encoding) => fs.appendFile(path, bridged(data), encoding),
    ls: fs.readdir,
    // Android refuses a folder that exists.
    mkdir: path => fs.mkdir(path),
    mv: fs.rename,
    unlink: path => fs.rm(path, { recursive: true }),
    stat: fs.stat,
    readFileChunk: async (path, offset, length, encoding) =>
      (await fs.readFile(path)).subarray(offset, offset + length).toString(encoding),
  },
};

export const picker = {
  ...jest.requireActual('../../node_modules/@react-native-documents/picker/src/errors.ts'),
  async pick() {
    if (!phone.toPick) throw cancelled();
    return [{ name: basename(phone.toPick), uri: pathToFileURL(phone.toPick).href }];
  },
  async keepLocalCopy({ files: [{ uri, fileName }] }) {
    const folder = join(cacheFolder(), randomUUID());
    await fs.mkdir(folder);
    await fs.copyFile(fileURLToPath(uri), join(folder, fileName));
    return [{ status: 'success', sourceUri: uri, localUri: pathToFileURL(join(folder, fileName)).href }];
  },
  async saveDocuments({ sourceUris: [url], fileName: name, mimeType: type, copy }) {
    if (phone.saving === 'cancelled') throw cancelled();
    if (phone.saving === 'throws') throw new Error('write failed: ENOSPC (No space left on device)');
    const saved = { uri: 'content://documents/1', name, error: null };
    if (phone.saving === 'unwritten') return [{ ...saved, error: 'No output stream found for destination file' }];
    receive('saved', url, { name, type });
    // iOS moves the file unless it is told to copy.
    if (!copy) await fs.rm(fileURLToPath(url));
    return [saved];
  },
};

export const htmlToPdf = {
  // Android names it with File.createTempFile.
  async generatePDF({ html, fileName }) {
    const filePath = join(cacheFolder(), `${fileName}${randomInt(2 ** 40)}.pdf`);
    await fs.writeFile(filePath, html);
    return { filePath };
  },
};

export const androidShare = {
  // Most apps give the chooser no result, and the library takes that for a cancellation.
  async open({ url, type, failOnCancel = true }) {
    receive('shared', url, { type });
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, dismissedAction: true, message: 'CANCELED' };
  },
};

export const iosShare = {
  // RCTActionSheetManager calls neither callback when the user chooses an app and then backs out of it.
  showShareActionSheetWithOptions({ url }, _onFailure, onSuccess) {
    receive('shared', url, {});
    if (phone.shareSheetAnswers) onSuccess(true, 'com.apple.UIKit.activity.Mail');
  },
};
