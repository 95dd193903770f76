import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { FileSystem } from 'react-native-file-access';
import { generatePDF } from 'react-native-html-to-pdf';
import type { FileToShare, PickedFile, ReadyFile, Report } from './fileTypes';
import { openShareSheet } from './shareSheet';
import { discard, folderOf, inTransit } from './transit';

export const HAS_SHARE_SHEET: boolean = true;

const PAGE_POINTS = { A4: { width: 595, height: 842 }, Letter: { width: 612, height: 792 } };

function nullIfCancelled(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
  throw error;
}

function readyAt(path: string, name: string, mimeType: string): ReadyFile {
  const url = `file://${encodeURI(path)}`;
  return {
    name,
    send: () => openShareSheet(url, mimeType),
    save: async () => {
      const saved = await saveDocuments({ sourceUris: [url], fileName: name, mimeType, copy: true }).catch(
        nullIfCancelled,
      );
      // Android resolves, with an error, when it could not write the file.
      if (saved?.[0].error) throw new Error(saved[0].error);
      return saved !== null;
    },
  };
}

function written({ name, write }: FileToShare): Promise<string> {
  return inTransit(name, async path => {
    await FileSystem.writeFile(path, '');
    // Text goes as bytes too, since iOS drops a byte-order mark from a string on its way to native code.
    await write(chunk =>
      FileSystem.appendFile(path, toBase64(typeof chunk === 'string' ? utf8fromStringLoose(chunk) : chunk), 'base64'),
    );
  });
}

export async function prepareFile(file: FileToShare): Promise<ReadyFile> {
  return readyAt(await written(file), file.name, file.mimeType);
}

/** True once the file is where the user chose to keep it, and false if they chose nowhere. */
export async function saveFile(file: FileToShare): Promise<boolean> {
  const path = await written(file);
  return readyAt(path, file.name, file.mimeType)
    .save()
    .finally(() => discard(folderOf(path)));
}

/** Padding and `bgColor` apply on iOS, CSS margins on Android. */
export async function prepareReport({ name, html, paperSize }: Report): Promise<ReadyFile> {
  const page = { ...PAGE_POINTS[paperSize], padding: 42, bgColor: '#FFFFFF', shouldPrintBackgrounds: true };
  const fileName = `${name}.pdf`;
  // Android adds random digits to the name that it is given, so the file gets its own afterwards.
  const path = await inTransit(fileName, async target =>
    FileSystem.mv((await generatePDF({ html, fileName: 'report', ...page })).filePath, target),
  );
  return readyAt(path, fileName, 'application/pdf');
}

export async function pickFile(): Promise<PickedFile | null> {
  const picked = (await pick().catch(nullIfCancelled))?.[0];
  if (!picked) return null;
  const path = await inTransit('picked', async target => {
    const [copy] = await keepLocalCopy({
      files: [{ uri: picked.uri, fileName: 'picked' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') throw new Error(copy.copyError);
    const copied = decodeURIComponent(copy.localUri.replace(/^file:\/*/, '/'));
    // The picker makes a folder for each copy, and never deletes it.
    await FileSystem.mv(copied, target).finally(() => discard(folderOf(copied)));
  });
  return {
    name: picked.name ?? 'file',
    size: (await FileSystem.stat(path)).size,
    read: async (offset, length) => fromBase64(await FileSystem.readFileChunk(path, offset, length, 'base64')),
  };
}
