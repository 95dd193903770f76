import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

const LAYERS = ['domain', 'formats', 'platform', 'storage', 'state', 'ui', 'screens', 'app', 'cli'];
const ALSO_BARRED = { screens: ['storage'], ui: ['storage', 'state'], cli: LAYERS.slice(2, -1) };
const TESTS = ['**/*.test.*', 'test/**', 'e2e/**', 'bench/**'];
const extensions = ['.ts', '.tsx'];

/** A layer imports only from those before it. The first two are pure. */
const layerRules = LAYERS.map((layer, index) => ({
  files: [`src/${layer}/**`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          { regex: `^(\\.\\./)+(${[...LAYERS.slice(index + 1), ...(ALSO_BARRED[layer] ?? []), 'test'].join('|')})/` },
          ...(index < 2 || layer === 'state' ? [{ regex: '^(react|node:)' }] : []),
        ],
      },
    ],
  },
}));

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
