import CRC32 from 'crc-32';
import { Inflate, strFromU8 } from 'fflate';
import { Refusal } from '../../domain/records/changes';
import type { Work } from '../../domain/work';
import { NOT_A_TABLE } from './table';

// fflate lists an archive only while unpacking it in order, and checks neither sizes nor sums. A workbook's parts are
// needed in another order and more than once, so the list of contents is read here.

const MAX_UNPACKED_BYTES = 250 * 1024 * 1024;
/** Deflate can swell a thousandfold, so it is fed in small steps. */
const STEP = 4096;
const PIECE = 32_768;
/** More than the longest stored block, which gives nothing until it is whole. */
const LONGEST_SILENCE = 131_072;
const END = 0x06054b50;
const END_64_LOCATOR = 0x07064b50;
const ENTRY = 0x02014b50;
const IN_ZIP_64 = 0xffffffff;

export interface Part {
  readonly name: string;
  readonly packed: Uint8Array;
  readonly stored: boolean;
  readonly size: number;
  readonly crc: number;
}

export function damaged(): Refusal {
  return new Refusal(`${NOT_A_TABLE} If it is a workbook, it is damaged or has a password.`);
}

export function checkUnpackedSize(parts: readonly Part[]): void {
  if (parts.reduce((total, { size }) => total + size, 0) > MAX_UNPACKED_BYTES)
    throw new Refusal('This workbook unpacks to more than 250 MB, which is the limit. Split it into smaller files.');
}

export function* partsOf(bytes: Uint8Array): Work<Part[]> {
  const read = (at: number, length: number): number => {
    if (at < 0 || at + length > bytes.length) throw damaged();
    let value = 0;
    while (length--) value = value * 256 + bytes[at + length]!;
    return value;
  };
  let end = bytes.length - 22;
  while (read(end, 4) !== END) if (--end < bytes.length - 22 - 0xffff) throw damaged();
  const end64 = end >= 20 && read(end - 20, 4) === END_64_LOCATOR ? read(end - 12, 8) : null;
  const count = end64 === null ? read(end + 10, 2) : read(end64 + 32, 8);
  let at = end64 === null ? read(end + 16, 4) : read(end64 + 48, 8);

  const parts: Part[] = [];
  while (parts.length < count) {
    if (read(at, 4) !== ENTRY) throw damaged();
    const extras = at + 46 + read(at + 28, 2);
    const extrasEnd = extras + read(at + 30, 2);
    let wide = extras;
    while (wide + 4 <= extrasEnd && read(wide, 2) !== 1) wide += 4 + read(wide + 2, 2);
    const field = (offset: number): number =>
      read(at + offset, 4) === IN_ZIP_64 ? read((wide += 8) - 4, 8) : read(at + offset, 4);
    const [size, packedSize, header] = [field(24), field(20), field(42)];
    const start = header + 30 + read(header + 26, 2) + read(header + 28, 2);
    parts.push({
      name: strFromU8(bytes.subarray(at + 46, extras)),
      packed: bytes.subarray(start, start + packedSize),
      stored: read(at + 10, 2) === 0,
      size,
      crc: read(at + 16, 4) | 0,
    });
    at = extrasEnd + read(at + 32, 2);
    if (parts.length % 500 === 0) yield parts.length / count;
  }
  checkUnpackedSize(parts);
  return parts;
}

/** Hands on a part in small pieces, and refuses it where it is not what the list of contents says. */
export function* unpack({ packed, stored, size, crc }: Part, onPiece: (piece: Uint8Array) => void): Work<void> {
  const ready: Uint8Array[] = [];
  const inflater = new Inflate(data => ready.push(data));
  const step = stored ? PIECE : STEP;
  let [done, sum, lastHeard] = [0, 0, 0];
  for (let at = 0; at < packed.length; at += step) {
    const slice = packed.subarray(at, at + step);
    try {
      if (stored) ready.push(slice);
      else inflater.push(slice, at + step >= packed.length);
    } catch {
      throw damaged();
    }
    for (const data of ready.splice(0)) {
      if (done + data.length > size) throw damaged();
      for (let from = 0; from < data.length; from += PIECE) {
        const piece = data.subarray(from, from + PIECE);
        sum = CRC32.buf(piece, sum);
        done += piece.length;
        lastHeard = at;
        onPiece(piece);
        yield done / size;
      }
    }
    if (at - lastHeard > LONGEST_SILENCE) throw damaged();
  }
  if (done !== size || sum !== crc) throw damaged();
}
