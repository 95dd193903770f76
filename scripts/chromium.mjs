import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The CHROMIUM setting, or else the first Chromium or Chrome on the PATH. */
export function chromiumPath() {
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const found =
    process.env.CHROMIUM ??
    process.env.PATH.split(delimiter)
      .flatMap(folder => names.map(name => join(folder, name)))
      .find(existsSync);
  if (!found) throw new Error('Install Chromium, or set CHROMIUM to its path.');
  return found;
}
