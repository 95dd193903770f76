import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding-browser.js';
import type { Work } from '../../domain/work';

const SAMPLE_BYTES = 4096;
const STEP = 262_144;

/** The detector's names, and the decoder's. */
const ENCODINGS: Readonly<Record<string, string>> = {
  'utf-8': 'utf-8',
  'utf-16-le': 'utf-16le',
  'utf-16-be': 'utf-16be',
  'windows-1252': 'windows-1252',
  cp932: 'shift_jis',
  cp949: 'euc-kr',
  gb18030: 'gb18030',
};
/** Offered only where there are enough letters to tell by: "Tasse à thé" alone passes for Cyrillic. */
const RARER = ['windows-1250', 'windows-1251', 'windows-1253', 'windows-1255'];
const ENOUGH_LETTERS = 8;

/** The bytes around the first that is not plain ASCII, from an even place and without padding. Plain ASCII has none. */
export function* tellingBytes(bytes: Uint8Array): Work<Uint8Array> {
  // The decoder follows a byte-order mark whatever it is told.
  if (getBOMEncoding(bytes)) return new Uint8Array();
  let first = 0;
  while (first < bytes.length && bytes[first]! < 0x80) if (++first % STEP === 0) yield first / bytes.length;
  if (first === bytes.length) first = bytes.subarray(0, SAMPLE_BYTES).indexOf(0);
  if (first < 0) return new Uint8Array();
  const start = Math.max(0, first - (first % 2) - 64);
  let end = Math.min(bytes.length, start + SAMPLE_BYTES);
  while (end - start > 2 && !bytes[end - 1] && !bytes[end - 2]) end -= 2;
  const sample = bytes.subarray(start, end);
  // A NUL that is not one of UTF-16's, which alternate, would have the detector call the text binary.
  const alternates = (at: number, step: number): boolean => sample[at + step] !== 0 && sample[at + 2 * step] === 0;
  return Uint8Array.from(sample, (byte, at) => (byte || alternates(at, 1) || alternates(at, -1) ? byte : 0x20));
}

/**
 * The detector is large and slow to start, so it is loaded only when there is something to tell. Its main build needs
 * Node, so the `react-native` field of package.json gives phones its browser build.
 */
export async function encodingOf(sample: Uint8Array): Promise<string> {
  if (!sample.length) return 'utf-8';
  const { detect } = await import('jschardet');
  const rarer = sample.filter(byte => byte >= 0x80).length >= ENOUGH_LETTERS ? RARER : [];
  const name = detect(sample, { detectEncodings: [...Object.keys(ENCODINGS), ...rarer] }).encoding?.toLowerCase() ?? '';
  return ENCODINGS[name] ?? (RARER.includes(name) ? name : 'utf-8');
}

/** Without the NULs that pad a text or a file. One within a word or a number stays, so that its halves are not joined. */
export function decoded(bytes: Uint8Array, encoding: string): string {
  const text = legacyHookDecode(bytes, encoding);
  const isEdge = (at: number): boolean => /^[\s,;|"]?$/.test(text.charAt(at));
  const unpadded = text.includes('\0')
    ? text.replace(/\0+/g, (run, at: number) => (isEdge(at - 1) || isEdge(at + run.length) ? '' : '\ufffd'))
    : text;
  // DOS marks the end of a file.
  return unpadded.endsWith('\x1a') ? unpadded.slice(0, -1) : unpadded;
}
