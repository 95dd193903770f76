import type { ReactElement } from 'react';
import { WrongAddress } from '../shared/Page';

export function PagePlan(): ReactElement {
  return <WrongAddress />;
}
