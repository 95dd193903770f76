import { type ReactElement, useState } from 'react';
import { NOTICES } from '../../../generated/notices';
import { Disclosure, Row } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Hint } from '../../ui/Text';

/** Licence files are wrapped for a terminal, which is ragged on a phone. */
function unwrapped(text: string): string {
  return text.replace(/^[ \t]+/gm, '').replace(/(.{50})\n(?=.)/g, '$1 ');
}

export function Licences(): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row label="Open-source licences" onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="Open-source licences" onClose={() => setOpen(false)}>
          <Hint>Museum Light is built with these libraries.</Hint>
          {NOTICES.map(({ name, version, text }) => (
            <Disclosure key={`${name} ${version}`} label={`${name} ${version}`}>
              <Hint selectable>{unwrapped(text)}</Hint>
            </Disclosure>
          ))}
        </Sheet>
      )}
    </>
  );
}
