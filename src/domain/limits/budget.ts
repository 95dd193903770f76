import type { Forecast } from './forecast';
import type { Dose } from '../quantities';

export type BudgetState = 'green' | 'amber' | 'red';

/** Green under 75% used, amber from there to under 100%, red from 100%. */
export function budgetState(used: number, allowance: number): BudgetState {
  if (used >= allowance) return 'red';
  return used * 4 >= allowance * 3 ? 'amber' : 'green';
}

export interface Budget {
  readonly allowance: Dose;
  /** Prior and logged exposure: the bar's solid part. */
  readonly used: Dose;
  readonly usedState: BudgetState;
  /** `used` and what is not yet logged: where the striped part ends. */
  readonly received: Dose;
  readonly receivedState: BudgetState;
}

export function budgetOf({ period, logged, notYetLogged }: Forecast): Budget {
  const { allowance } = period;
  const used = period.prior + logged;
  const received = used + notYetLogged;
  return {
    allowance,
    used,
    usedState: budgetState(used, allowance),
    received,
    receivedState: budgetState(received, allowance),
  };
}
