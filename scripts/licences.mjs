// The licence notices of the libraries that are bundled. Metro, Vite and Jest each write the app's list as they start.
import assert from 'node:assert/strict';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const read = path => readFileSync(path, 'utf8');
const manifestOf = folder => JSON.parse(read(join(folder, 'package.json')));

/** Brought in by the bundlers, or by a library that has them as peers. */
const UNIMPORTED = [
  '@babel/runtime',
  '@react-native/js-polyfills',
  '@sqlite.org/sqlite-wasm',
  'react-native-screens',
  'react-native-web',
  'metro-runtime',
];
/** Libraries depend on these only to be built. `assertNoticed` fails if one is bundled after all. */
const BUILD_TOOLS =
  /^(@types\/|@babel\/(?!runtime$)|babel-|metro-(?!runtime$)|hermes-|@react-native\/(codegen|community-cli-plugin|gradle-plugin)$|(commander|react-devtools-core|semver|tinyglobby|ws|yargs)$)/;

function noticeOf(folder) {
  const { name, version, license, author } = manifestOf(folder);
  const texts = readdirSync(folder, { withFileTypes: true })
    .filter(file => file.isFile() && /^(licen[cs]e|copying|notice)(?!.*\.[cm]?js$)/i.test(file.name))
    .map(file => read(join(folder, file.name)).replaceAll('\r', '').trim());
  assert.ok(license || texts.length, `${name} states no licence`);
  const by = author ? `, by ${author.name ?? author}` : '';
  return { name, version, text: texts.join('\n\n') || `Published under the ${license} licence${by}.` };
}

function noticesOf(folders) {
  const notices = new Map([...folders].map(noticeOf).map(notice => [`${notice.name} ${notice.version}`, notice]));
  return [...notices.keys()].sort().map(key => notices.get(key));
}

/** The notices of the packages that these files belong to. */
export function noticesOfFiles(paths) {
  const folders = paths.flatMap(path => /^.*node_modules[\\/](@[^\\/]+[\\/])?[^\\/.][^\\/]*/.exec(path)?.[0] ?? []);
  return noticesOf(new Set(folders.map(folder => resolve(ROOT, folder.replace('\0', '')))));
}

function installed(name, from) {
  const folder = join(from, 'node_modules', name);
  if (existsSync(folder)) return folder;
  assert.notEqual(dirname(from), from, `${name} is not installed`);
  return installed(name, dirname(from));
}

/** What the app imports on any platform, and all that this depends on. */
export function appNotices() {
  const source = ['src', 'web']
    .flatMap(top => readdirSync(join(ROOT, top), { recursive: true }).map(name => join(top, name)))
    .filter(path => /(?<!\.test)\.tsx?$/.test(path) && !path.startsWith(join('src', 'cli')))
    .map(path => read(join(ROOT, path)))
    .join('');
  const imported = Object.keys(manifestOf(ROOT).devDependencies).filter(name =>
    new RegExp(`(from |import[ (])'${name}['/]`).test(source),
  );
  const folders = new Set([...imported, ...UNIMPORTED].map(name => installed(name, ROOT)));
  for (const folder of folders) {
    for (const name of Object.keys(manifestOf(folder).dependencies ?? {})) {
      if (!BUILD_TOOLS.test(name)) folders.add(installed(name, folder));
    }
  }
  return noticesOf(folders);
}

export function assertNoticed(bundledFiles) {
  const noticed = new Set(appNotices().map(({ name }) => name));
  const bundled = noticesOfFiles(bundledFiles).map(({ name }) => name);
  assert.ok(bundled.includes('react'), 'These are not the files of a bundle');
  assert.deepEqual(
    bundled.filter(name => !noticed.has(name)),
    [],
    'Bundled with no notice: see scripts/licences.mjs',
  );
}

export function noticesText(notices) {
  return notices.map(({ name, version, text }) => `${name} ${version}\n\n${text}\n`).join(`\n${'='.repeat(80)}\n\n`);
}

export function writeAppNotices() {
  const path = join(ROOT, 'generated/notices.js');
  const code = `export const NOTICES = ${JSON.stringify(appNotices())};\n`;
  mkdirSync(dirname(path), { recursive: true });
  // Writing it again would disturb a build that is already watching it.
  if (!existsSync(path) || read(path) !== code) writeFileSync(path, code);
}
