import { uniqueKey } from '../accession';
import {
  type ActionContext,
  type Change,
  change,
  changedRows,
  type ChangeSet,
  found,
  Refusal,
} from '../records/changes';
import { checked, policyFields, RECORD_CHECKS, weekPatternFields } from '../records/checks';
import type { MuseumObject, Policy, PolicyFields, Settings, WeekPattern, WeekPatternFields } from '../records/records';
import type { Id } from '../records/values';

/** What the whole collection shares: policies, week patterns and settings. */

function checkNameFree(all: readonly { id: Id; name: string }[], name: string, id: Id | null): void {
  if (all.some(other => other.id !== id && uniqueKey(other.name) === uniqueKey(name)))
    throw new Refusal('Name already used', 'name');
}

export function savePolicy(
  policies: readonly Policy[],
  id: Id | null,
  fields: PolicyFields,
  context: ActionContext,
): ChangeSet {
  const policy = { ...checked(policyFields, fields), id: id ?? context.newId() };
  checkNameFree(policies, policy.name, id);
  return { summary: 'Policy saved', changes: changedRows('policies', id ? [found(policies, id)] : [], [policy]) };
}

export function assignPolicy(objects: readonly MuseumObject[], policyId: Id | null, { now }: ActionContext): Change[] {
  return objects
    .filter(object => object.policyId !== policyId)
    .map(object => change('objects', object, { ...object, policyId, updatedAt: now }));
}

/** `holders` are all the objects that have the policy. */
export function deletePolicy(policy: Policy, holders: readonly MuseumObject[], context: ActionContext): ChangeSet {
  return {
    summary: 'Policy deleted',
    changes: [...assignPolicy(holders, null, context), change('policies', policy, null)],
  };
}

export function saveWeekPattern(
  patterns: readonly WeekPattern[],
  id: Id | null,
  fields: WeekPatternFields,
  context: ActionContext,
): ChangeSet {
  const pattern = { ...checked(weekPatternFields, fields), id: id ?? context.newId() };
  checkNameFree(patterns, pattern.name, id);
  return {
    summary: 'Week pattern saved',
    changes: changedRows('weekPatterns', id ? [found(patterns, id)] : [], [pattern]),
  };
}

export function deleteWeekPattern(pattern: WeekPattern): ChangeSet {
  return { summary: 'Week pattern deleted', changes: [change('weekPatterns', pattern, null)] };
}

export function changeSettings(settings: Settings, changed: Partial<Settings>): ChangeSet {
  return {
    summary: 'Setting changed',
    changes: changedRows('settings', [settings], [checked(RECORD_CHECKS.settings, { ...settings, ...changed })]),
  };
}
