export type Put = (chunk: string | Uint8Array) => Promise<void>;

export interface FileToShare {
  readonly name: string;
  readonly mimeType: string;
  /** Hands over the content a piece at a time, so that no file needs to fit in one string. */
  readonly write: (put: Put) => Promise<void>;
}

export interface ReadyFile {
  readonly name: string;
  /** Opens a phone's share sheet, which does not say whether the file went, and on iOS may never answer at all. */
  readonly send: () => Promise<void>;
  /** False if the user chose nowhere to keep it. */
  readonly save: () => Promise<boolean>;
}

export interface PickedFile {
  readonly name: string;
  readonly size: number;
  readonly read: (offset: number, length: number) => Promise<Uint8Array>;
}

export interface Report {
  readonly name: string;
  readonly html: string;
  readonly paperSize: 'A4' | 'Letter';
}

export const CHUNK_BYTES = 512 * 1024;

export async function readWhole(file: PickedFile): Promise<Uint8Array> {
  const bytes = new Uint8Array(file.size);
  for (let offset = 0; offset < file.size; offset += CHUNK_BYTES) {
    bytes.set(await file.read(offset, Math.min(CHUNK_BYTES, file.size - offset)), offset);
  }
  return bytes;
}
