import { TextDecoder } from '@exodus/bytes/encoding-browser.js';
import { str as crc32 } from 'crc-32';
import type { Timestamp } from '../../domain/records/values';

/** The envelope of a backup: JSON lines between a header and a checksum. docs/backup.md describes it. */

export const BACKUP_START = '{"format":"museum-light-backup"';
export const BACKUP_EXTENSION = '.mlbackup';

export interface BackupHeader {
  /** The schema version of the database that wrote it. */
  readonly version: number;
  readonly createdAt: Timestamp;
}

export const FORMAT_VERSION = 2;

export class Checksum {
  private sum = 0;

  add(line: string): void {
    this.sum = crc32(`${line}\n`, this.sum);
  }

  get line(): string {
    return `{"crc32":"${(this.sum >>> 0).toString(16).padStart(8, '0')}"}`;
  }
}

export function headerLine({ version, createdAt }: BackupHeader): string {
  return `${BACKUP_START},"version":${version},"createdAt":"${createdAt}"}`;
}

export function tableLine(table: string, columns: readonly string[]): string {
  return JSON.stringify({ table, columns });
}

export function isBackup(start: Uint8Array): boolean {
  return new TextDecoder().decode(start.subarray(0, 64)).startsWith(BACKUP_START);
}

/** Cuts bytes into lines, however they are divided into pieces. */
export class LineSplitter {
  private readonly decoder = new TextDecoder();
  private rest = '';

  /** Null marks the end of the file. */
  add(bytes: Uint8Array | null): string[] {
    const lines = (bytes ? this.decoder.decode(bytes, { stream: true }) : `${this.decoder.decode()}\n`).split('\n');
    lines[0] = this.rest + lines[0];
    this.rest = lines.pop()!;
    return lines.map(line => (line.endsWith('\r') ? line.slice(0, -1) : line)).filter(Boolean);
  }
}
