import type { Ledger } from '../records/ledger';

/** It needs no allowance and has no policy or period, so no date or level is too much. */
export function isUnlimited({ object, policy, periods }: Ledger): boolean {
  return object.needsNoAllowance && !policy && !periods.length;
}
