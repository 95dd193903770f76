import type { ReactElement } from 'react';
import { Disclosure } from '../../ui/layout';
import { Hint } from '../../ui/Text';
import { useCollection } from './session';

export function AllowanceHelp(): ReactElement {
  const { number } = useCollection().show;
  return (
    <Disclosure label="About allowances">
      <Hint>
        A conservator sets the allowance; the app never picks one. As background, CIE 157 gives {number(15_000)}{' '}
        lux-hours a year at 50 lux for high sensitivity, {number(150_000)} at 50 lux for medium and {number(600_000)} at
        200 lux for low.
      </Hint>
    </Disclosure>
  );
}
