import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ESLint } from 'eslint';

const eslint = new ESLint();

async function complaints(layer, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath: `src/${layer}/probe.ts` });
  return messages.filter(({ ruleId }) => /^no-restricted|no-require-imports/.test(ruleId)).length;
}

for (const [layer, code, count] of [
  ['domain', "import 'zod'; import './day';", 0],
  ['domain', "import 'mobx';", 1],
  ['domain', "import '@op-engineering/op-sqlite';", 1],
  ['domain', "import 'fs';", 1],
  ['domain', "require('fs');", 1],
  ['domain', "void import('../storage/database');", 1],
  ['domain', "export * from '../state/task';", 1],
  ['formats', "void import('node:fs');", 1],
  ['screens', "import '@op-engineering/op-sqlite';", 1],
  ['screens', "void import('../storage/database');", 1],
  ['screens', "collection.database.read(sql => sql.run(''));", 1],
  ['screens', "collection['database'];", 1],
  ['screens', 'const { commit } = collection;', 1],
  ['cli', "import 'node:fs';", 0],
]) {
  test(`${layer} ${count ? 'may not' : 'may'} say: ${code}`, async () =>
    assert.equal(await complaints(layer, code), count));
}
