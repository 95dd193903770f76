import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import open from 'open';
import sirv from 'sirv';
import address from '../../web/address.json';

/** A browser keeps its storage by address, so on any other port the records would seem to be gone. */
export function serve(): void {
  const url = `http://${address.host}:${address.port}/`;
  const files = sirv(fileURLToPath(new URL('../web', import.meta.url)), { single: true, etag: true });
  createServer(files)
    .on('error', (error: NodeJS.ErrnoException) => {
      const taken = `Port ${address.port} is taken. If Museum Light is already running, open ${url}. Otherwise stop the program that uses the port: your records belong to this address, so the app does not move.`;
      console.error(error.code === 'EADDRINUSE' ? taken : error.message);
      process.exitCode = 1;
    })
    .listen(address.port, address.host, () => {
      console.log(`Museum Light is at ${url}\nPress Ctrl+C to stop. Your records stay in the browser.`);
      const noBrowser = (): void => console.log('Open that address in a browser.');
      open(url).then(browser => browser.on('error', noBrowser), noBrowser);
    });
}
