import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';

// Chromium's engine makes the PDFs on Android, and WebKit makes them on iOS.
const PRINTERS = {
  async chromium(page, html, path) {
    const printer = await page.context().newPage();
    // The app prints from a frame of no size.
    await printer.setViewportSize({ width: 1, height: 1 });
    await printer.setContent(html);
    await printer.pdf({ path, preferCSSPageSize: true });
    await printer.close();
  },
  webkit(_page, html, path) {
    const [, paper] = html.match(/@page \{ size: (\w+)/);
    execFileSync('xvfb-run', ['-a', '/usr/bin/python3', 'e2e/webkit-print.py', paper, path], {
      input: html,
      env: { ...process.env, LC_ALL: 'C.UTF-8', GDK_BACKEND: 'x11', GTK_PRINT_BACKENDS: 'file', NO_AT_BRIDGE: '1' },
      stdio: 'pipe',
      timeout: 90_000,
    });
  },
};

/** For each engine, its name and the text of each page. The files stay in test-results, to be looked at. */
export async function printed(page, html, name) {
  mkdirSync('test-results/reports', { recursive: true });
  const results = [];
  for (const [engine, print] of Object.entries(PRINTERS)) {
    const path = `test-results/reports/${name}-${engine}.pdf`;
    await print(page, html, path);
    const text = execFileSync('pdftotext', ['-layout', path, '-'], { encoding: 'utf8' });
    results.push([engine, text.split('\f').slice(0, -1)]);
  }
  return results;
}
