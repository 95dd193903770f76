// All that can be proved about the phone builds without their SDKs.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { assertNoticed } from './licences.mjs';

const folder = mkdtempSync(join(tmpdir(), 'museum-light-native-'));
const run = (command, ...args) => execFileSync(command, args, { encoding: 'utf8', maxBuffer: 2 ** 28 });
const reactNative = (...args) => run(process.execPath, 'node_modules/react-native/cli.js', ...args);
const read = path => readFileSync(path, 'utf8');
const filesIn = path => readdirSync(path, { recursive: true }).map(name => join(path, name));
const hermesc = `node_modules/hermes-compiler/hermesc/${{ linux: 'linux64', darwin: 'osx', win32: 'win64' }[process.platform]}-bin/hermesc`;

const linked = Object.values(JSON.parse(reactNative('config')).dependencies);
const linkedOn = platform => linked.filter(({ platforms }) => platforms[platform]);

for (const platform of ['android', 'ios']) {
  const bundle = join(folder, `${platform}.js`);
  reactNative(
    'bundle',
    '--platform',
    platform,
    '--dev',
    'false',
    '--minify',
    'false',
    '--entry-file',
    'index.js',
    '--bundle-output',
    bundle,
    '--sourcemap-output',
    `${bundle}.map`,
  );
  const sources = JSON.parse(read(`${bundle}.map`)).sections.flatMap(({ map }) => map.sources);
  assertNoticed(sources);
  // A library that is bundled but not linked throws as the app starts.
  for (const { name } of linked.filter(({ platforms }) => !platforms[platform])) {
    assert.ok(
      !sources.some(path => path.includes(join('node_modules', name, '/'))),
      `${name} is not linked on ${platform}`,
    );
  }
  // fflate's one worker (ch2) belongs to its asynchronous calls, which the app does not make.
  const lacking = read(bundle).match(
    /\.toSorted\(|\bTemporal\.Now|new Worker\((?!ch2)|WebAssembly\.|Intl\.(PluralRules|RelativeTimeFormat|ListFormat|Segmenter)\(/g,
  );
  assert.equal(lacking, null, `The ${platform} bundle uses what Hermes lacks: ${lacking}`);
  run(hermesc, '-O', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle);
  console.log(
    `${platform}: bundled and compiled to ${(statSync(`${bundle}.hbc`).size / 2 ** 20).toFixed(1)} MB of bytecode`,
  );
}

const NATIVE = [
  '@op-engineering/op-sqlite',
  '@react-native-documents/picker',
  ...['file-access', 'get-random-values', 'html-to-pdf', 'localize', 'safe-area-context', 'screens', 'svg'].map(
    name => `react-native-${name}`,
  ),
];
const namesOn = platform =>
  linkedOn(platform)
    .map(({ name }) => name)
    .sort();
assert.deepEqual(namesOn('android'), [...NATIVE, 'react-native-share'].sort());
assert.deepEqual(namesOn('ios'), NATIVE);
reactNative('codegen', '--platform', 'all', '--outputPath', join(folder, 'codegen'));
const generated = filesIn(join(folder, 'codegen')).filter(path => /\.(h|cpp|mm|java)$/.test(path));
assert.ok(generated.length > 0, 'Codegen wrote nothing');
const providers = generated.filter(path => /RCT\w+Providers?\.mm$/.test(path));
assert.ok(
  providers.length > 0 && !providers.some(path => read(path).includes('RNShare')),
  'iOS would look for react-native-share',
);
console.log(`autolinking found ${linked.length} libraries, and codegen wrote ${generated.length} files`);

const tagsIn = path =>
  read(path)
    .replace(/<!--.*?-->/gs, '')
    .match(/<uses-permission[^>]*>/g) ?? [];
const nameOf = tag => /android:name="([^"]+)"/.exec(tag)[1];
const manifests = [
  'android/app',
  'node_modules/react-native/ReactAndroid',
  ...linked.flatMap(({ platforms }) => platforms.android?.sourceDir ?? []),
]
  .flatMap(project => filesIn(join(project, 'src')))
  .filter(path => /[\\/]src[\\/](?!debug|test|androidTest)[^\\/]+[\\/]AndroidManifest\w*\.xml$/.test(path));
const removed = tagsIn('android/app/src/main/AndroidManifest.xml')
  .filter(tag => tag.includes('tools:node="remove"'))
  .map(nameOf);
const permissions = manifests.flatMap(path =>
  tagsIn(path)
    .map(nameOf)
    .filter(name => !removed.includes(name))
    .map(name => `${name} in ${path}`),
);
assert.deepEqual(permissions, [], 'A release build would ask for permissions');
// The App Store refuses an upload whose code names one of these without a purpose string, even if it is never run.
const NEEDS_PURPOSE =
  /\b(PHPhotoLibrary|PHAsset|ALAssetsLibrary|UIImageWriteToSavedPhotosAlbum|AVCaptureDevice|AVAudioRecorder|CLLocationManager|CNContactStore|EKEventStore|CBCentralManager|CMMotionActivityManager|MPMediaLibrary|SFSpeechRecognizer|HKHealthStore|ATTrackingManager)\b/;
const iosSources = ['ios/MuseumLight', ...linkedOn('ios').map(({ root }) => root)]
  .flatMap(filesIn)
  .filter(path => /\.(m|mm|swift)$/.test(path));
assert.deepEqual(
  iosSources.filter(path => NEEDS_PURPOSE.test(read(path))),
  [],
  'The App Store would ask for a purpose string',
);
assert.doesNotMatch(read('ios/MuseumLight/Info.plist'), /UsageDescription/);
assert.match(
  read('ios/MuseumLight/PrivacyInfo.xcprivacy'),
  /NSPrivacyCollectedDataTypes<\/key>\s*<array\/>\s*<key>NSPrivacyTracking<\/key>\s*<false\/>/,
);
console.log(
  `no permission in ${manifests.length} release manifests, ${iosSources.length} iOS sources or Info.plist, and no data collected`,
);
rmSync(folder, { recursive: true });
