import { uniqueKey } from '../accession';
import { toDose, toHundredths } from '../quantities';
import { type ActionContext, changedRows, type ChangeSet } from '../records/changes';
import { BLANK_POLICY, type Policy, type PolicyFields } from '../records/records';

/** The classes of CIE 157:2004, for a collection that has no limits of its own yet. Nobody has approved them. */
export const STARTERS: readonly PolicyFields[] = (
  [
    ['High', 50, 15_000],
    ['Medium', 50, 150_000],
    ['Low', 200, 600_000],
  ] as const
).map(([level, lux, luxHours]) => ({
  ...BLANK_POLICY,
  name: `${level} sensitivity`,
  maxLux: toHundredths(lux),
  periodAllowance: toDose(luxHours),
  periodMonths: 12,
  source: `CIE 157:2004, ${level.toLowerCase()} sensitivity`,
}));

/** The policy that was made from this starter, whatever it is called now, or else the one that has its name. */
function standingFor(starter: PolicyFields, policies: readonly Policy[]): Policy | undefined {
  return (
    policies.find(({ source }) => source === starter.source) ??
    policies.find(({ name }) => uniqueKey(name) === uniqueKey(starter.name))
  );
}

export function missingStarters(policies: readonly Policy[]): PolicyFields[] {
  return STARTERS.filter(starter => !standingFor(starter, policies));
}

export function newStarters(policies: readonly Policy[], { newId }: ActionContext): Policy[] {
  return missingStarters(policies).map(starter => ({ ...starter, id: newId() }));
}

export function addStarters(policies: readonly Policy[], context: ActionContext): ChangeSet {
  const added = newStarters(policies, context);
  const names = added.map(({ name }) => name).join(' and ');
  return {
    summary: added.length === STARTERS.length ? 'Starter policies added' : `${names} added`,
    changes: changedRows('policies', [], added),
  };
}

/** The name of the policy that "High" or "low light sensitivity" plainly means. "Very high" and "low to medium" mean none. */
export function starterMeant(words: string, policies: readonly Policy[]): string | null {
  const level = /^(high|medium|low)(?:[ -]+(?:light[ -]+)?(?:sensitivity|responsivity))?$/i.exec(words.trim())?.[1];
  const starter = level && STARTERS.find(({ name }) => uniqueKey(name).startsWith(uniqueKey(level)));
  return starter ? (standingFor(starter, policies) ?? starter).name : null;
}

/** It cites a starter, but no longer has the published figures. */
export function departsFromSource(policy: PolicyFields): boolean {
  const starter = STARTERS.find(({ source }) => source === policy.source);
  return Boolean(
    starter && (['maxLux', 'periodAllowance', 'periodMonths'] as const).some(name => policy[name] !== starter[name]),
  );
}
