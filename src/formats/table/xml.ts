import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-browser.js';
import type { Work } from '../../domain/work';
import { damaged, type Part, unpack } from './archive';

/** Names come without their namespace prefix. Text comes in pieces, still escaped. */
export interface XmlReader {
  readonly open: (name: string, attributes: string) => void;
  readonly close?: (name: string) => void;
  readonly text?: (escaped: string) => void;
}

const TAG = /<(\/?)(?:[^\s<>/:!?]{1,64}:)?([^\s<>/:!?]{1,64})(?=[\s/>])([^<>"']*(?:(?:"[^"<]*"|'[^'<]*')[^<>"']*)*)>/y;
const ASIDE = /<!\[CDATA\[([^]*?)\]\]>|<!--[^]*?-->|<\?[^]*?\?>/y;
const LONGEST_TAG = 1_000_000;
const ENTITIES: Readonly<Record<string, string>> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };

export function unescaped(text: string): string {
  if (!text.includes('&')) return text;
  return text.replace(/&(?:(amp|lt|gt|quot|apos)|#(\d+|x[\da-fA-F]+));/g, (whole, name?: string, code?: string) => {
    if (name) return ENTITIES[name]!;
    const point = Number(`0${code}`);
    return point <= 0x10ffff ? String.fromCodePoint(point) : whole;
  });
}

/** Gives a function that finds an attribute among a tag's. The name is a pattern. */
export function attribute(name: string): (attributes: string) => string | undefined {
  const pattern = new RegExp(`\\s${name}\\s*=\\s*(?:"([^"]*)"|'([^']*)')`);
  return attributes => {
    const found = pattern.exec(attributes);
    return found ? unescaped(found[1] ?? found[2]!) : undefined;
  };
}

/** Reads a part as it is unpacked. General parsers either want the whole text or take several times as long. */
export function* readXml(part: Part, { open, close, text }: XmlReader): Work<void> {
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  let rest = '';
  let depth = 0;
  yield* unpack(part, piece => {
    decoder ??= new TextDecoder(getBOMEncoding(piece) ?? 'utf-8');
    const xml = rest + decoder.decode(piece, { stream: true });
    let at = 0;
    while (at < xml.length) {
      const next = xml.indexOf('<', at);
      const start = next < 0 ? xml.length : next;
      if (start > at) text?.(xml.slice(at, start));
      TAG.lastIndex = at = start;
      const tag = TAG.exec(xml);
      if (tag) {
        at = TAG.lastIndex;
        if (!tag[1]) {
          depth += 1;
          open(tag[2]!, tag[3]!);
        }
        if (tag[1] || xml[at - 2] === '/') {
          depth -= 1;
          close?.(tag[2]!);
        }
      } else {
        ASIDE.lastIndex = at;
        const aside = ASIDE.exec(xml);
        if (!aside) break;
        at = ASIDE.lastIndex;
        if (aside[1]) text?.(aside[1].replaceAll('&', '&amp;'));
      }
    }
    rest = xml.slice(at);
    if (rest.length > LONGEST_TAG) throw damaged();
  });
  if (rest || depth) throw damaged();
}
