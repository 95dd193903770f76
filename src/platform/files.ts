import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { Dirs, FileSystem } from 'react-native-file-access';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import type { FileToShare, PickedFile, Report } from './fileTypes';

const PAGE_POINTS = { A4: { width: 595, height: 842 }, Letter: { width: 612, height: 792 } };

/** React Native's own Share cannot send a file on Android. This library can, from the internal cache. */
async function share(path: string, type: string): Promise<boolean> {
  const { success } = await Share.open({ url: `file://${encodeURI(path)}`, type, failOnCancel: false });
  return success;
}

/** False when the user dismissed the share sheet. */
export async function shareFile({ name, mimeType, write }: FileToShare): Promise<boolean> {
  const path = `${Dirs.CacheDir}/${name}`;
  await FileSystem.writeFile(path, '');
  await write(chunk =>
    typeof chunk === 'string'
      ? FileSystem.appendFile(path, chunk)
      : FileSystem.appendFile(path, toBase64(chunk), 'base64'),
  );
  return share(path, mimeType);
}

/** Without `directory` the PDF stays where it can be shared. Padding and `bgColor` apply on iOS, CSS margins on Android. */
export async function printReport({ name, html, paperSize }: Report): Promise<void> {
  const page = { ...PAGE_POINTS[paperSize], padding: 42, bgColor: '#FFFFFF', shouldPrintBackgrounds: true };
  const { filePath } = await generatePDF({ html, fileName: name, ...page });
  await share(filePath, 'application/pdf');
}

export async function pickFile(): Promise<PickedFile | null> {
  try {
    const [picked] = await pick();
    const [copy] = await keepLocalCopy({
      files: [{ uri: picked.uri, fileName: 'picked' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') throw new Error(copy.copyError);
    const path = decodeURIComponent(copy.localUri.replace(/^file:\/*/, '/'));
    const { size } = await FileSystem.stat(path);
    return {
      name: picked.name ?? 'file',
      size,
      read: async (offset, length) => fromBase64(await FileSystem.readFileChunk(path, offset, length, 'base64')),
    };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}
