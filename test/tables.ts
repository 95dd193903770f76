import { finish } from '../src/domain/work';
import { isKnownHeading } from '../src/formats/import/columns';
import { recogniseTables } from '../src/formats/import/mapping';
import { changesOf, mappingProblems, mergeTables, surveyTables } from '../src/formats/import/mergeTables';
import { openLoggerTables, readLogger } from '../src/formats/logger/readLogger';
import { openTables } from '../src/formats/table/openTables';
import { aContext, TODAY } from './builders';

const bytesOf = content => (typeof content === 'string' ? new TextEncoder().encode(content) : content);

export async function importFile(content, { ledgers = [], policies = [], answers = {}, replace = false } = {}) {
  const mappings = recogniseTables(await openTables(bytesOf(content), isKnownHeading));
  const stopped = mappings.flatMap(mappingProblems);
  if (stopped.length) return { problems: stopped, ledgers: [], policies, changes: [] };
  const merge = finish(
    mergeTables(finish(surveyTables(mappings, answers, TODAY)), { ledgers, policies }, replace, aContext()),
  );
  return { ...merge, ledgers: merge.drafts.map(draft => draft.ledger), changes: finish(changesOf(merge, policies)) };
}

export async function loggerOf(content, answers = {}) {
  return finish(readLogger(await openLoggerTables(bytesOf(content), TODAY), answers, TODAY));
}
