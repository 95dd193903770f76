import type { FileToShare, PickedFile, ReadyFile, Report } from './fileTypes';

/** A browser downloads a file and prints a report, so sending one is saving it. */
export const HAS_SHARE_SHEET: boolean = false;

const DOWNLOAD_MS = 60_000;

function ready(name: string, send: () => Promise<void>): ReadyFile {
  return { name, send, save: () => send().then(() => true) };
}

export async function prepareFile({ name, mimeType, write }: FileToShare): Promise<ReadyFile> {
  const parts: Blob[] = [];
  await write(async chunk => void parts.push(new Blob([chunk as BlobPart])));
  return ready(name, async () => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_MS);
  });
}

export async function saveFile(file: FileToShare): Promise<boolean> {
  return (await prepareFile(file)).save();
}

/** The frame stays until the next report: some browsers return from `print` while their dialog is still open. */
export async function prepareReport({ name, html }: Report): Promise<ReadyFile> {
  document.getElementById('report')?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: 'report',
    title: 'Report',
    srcdoc: html,
    inert: true,
  });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  const loaded = new Promise(resolve => frame.addEventListener('load', resolve));
  document.body.append(frame);
  await loaded;
  return ready(name, async () => frame.contentWindow?.print());
}

export function pickFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  document.body.append(input);
  return new Promise(resolve => {
    const close = (): void => {
      const file = input.files?.[0];
      input.remove();
      if (!file) return resolve(null);
      const read: PickedFile['read'] = async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
      resolve({ name: file.name, size: file.size, read });
    };
    input.addEventListener('change', close);
    input.addEventListener('cancel', close);
    input.click();
  });
}
