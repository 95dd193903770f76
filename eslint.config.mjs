import { builtinModules } from 'node:module';
import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

const LAYERS = ['domain', 'formats', 'platform', 'storage', 'state', 'ui', 'screens', 'app', 'cli'];
const ALSO_BARRED = { screens: ['storage'], ui: ['storage', 'state'], cli: LAYERS.slice(2, -1) };
const TESTS = ['**/*.test.*', 'test/**', 'e2e/**', 'bench/**'];
const INNARDS = '/^(database|commit|writes)$/';
const extensions = ['.ts', '.tsx'];

/** The packages that a layer may import. The others may use any but SQLite's and Node's own. */
const PACKAGES = {
  domain: ['zod'],
  formats: ['zod', '@e965/xlsx', '@exodus/bytes', 'crc-32', 'fflate', 'ics', 'jschardet', 'numfmt', 'papaparse'],
  storage: ['@op-engineering/op-sqlite', '@sqlite.org/sqlite-wasm', 'comlink'],
  state: ['mobx'],
};

function barredIn(layer, index) {
  const layers = [...LAYERS.slice(index + 1), ...(ALSO_BARRED[layer] ?? []), 'test'];
  const packages = PACKAGES[layer]
    ? `^(?![.]|(${PACKAGES[layer].join('|')})($|/))`
    : `^(@op-engineering/|@sqlite.org/|better-sqlite3${layer === 'cli' ? '' : `|node:|(${builtinModules.join('|')})$`})`;
  return [`^([.][.]?/)+(src/)?(${layers.join('|')})/`, packages];
}

/** A layer imports only from those before it, whether by `import`, `import()` or `require`. The first two are pure. */
const layerRules = LAYERS.map((layer, index) => {
  const barred = barredIn(layer, index);
  const message = `This is out of bounds for ${layer}: see docs/architecture.md.`;
  const selectors = [
    ...barred.map(regex => `ImportExpression[source.value=/${regex.replaceAll('/', '\\u002F')}/]`),
    'ImportExpression[source.type!="Literal"]',
    // The database, its transactions and the write queue belong to the stores.
    ...(index > LAYERS.indexOf('state')
      ? [
          `:matches(MemberExpression > .property, ObjectPattern > Property > .key):matches([name=${INNARDS}], [value=${INNARDS}])`,
        ]
      : []),
  ];
  return {
    files: [`src/${layer}/**`],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: barred.map(regex => ({ regex, message })) }],
      'no-restricted-syntax': ['error', ...selectors.map(selector => ({ selector, message }))],
    },
  };
});

export default ts.config(
  { ignores: ['dist', 'android', 'ios', 'test-results'] },
  js.configs.recommended,
  ts.configs.recommended,
  { languageOptions: { globals: globals.node } },
  { files: ['*.config.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['bench/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['src/**/*.{ts,tsx}', 'web/*.tsx'],
    ignores: TESTS,
    plugins: { 'react-hooks': reactHooks, 'import-x': importX },
    settings: { 'import-x/extensions': extensions, 'import-x/resolver-next': [createNodeResolver({ extensions })] },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // The app is offline.
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'],
    },
  },
  layerRules,
);
