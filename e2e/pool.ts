// The files in which the browser keeps the databases, reached from a blank page of the same site.

/** Each starts with a header of this size, which names the database that it holds. */
export const HEADER = 4096;

export async function closeApp(page) {
  await page.route('**/blank', route => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
}

export async function readPool(page) {
  await closeApp(page);
  const files = await page.evaluate(async () => {
    const root = await (await navigator.storage.getDirectory()).getDirectoryHandle('.opsqlite-opfs-sahpool');
    const texts = [];
    for await (const handle of (await root.getDirectoryHandle('.opaque')).values())
      texts.push(new Uint8Array(await (await handle.getFile()).arrayBuffer()).toBase64());
    return texts;
  });
  return files.map(text => Buffer.from(text, 'base64'));
}

export const nameOf = file => file.toString('utf8', 1, Math.max(1, file.indexOf(0)));

/** Replaces them all, and opens the app. */
export async function openWithPool(page, files) {
  await closeApp(page);
  await page.evaluate(
    async texts => {
      const root = await (await navigator.storage.getDirectory()).getDirectoryHandle('.opsqlite-opfs-sahpool');
      // The app's worker lets go of its files a moment after the page has gone.
      while (await root.removeEntry('.opaque', { recursive: true }).catch(() => true));
      const folder = await root.getDirectoryHandle('.opaque', { create: true });
      for (const [index, text] of texts.entries()) {
        const stream = await (await folder.getFileHandle(`file${index}`, { create: true })).createWritable();
        await stream.write(Uint8Array.fromBase64(text));
        await stream.close();
      }
    },
    files.map(file => file.toString('base64')),
  );
  await page.goto('/');
}
