import type { ReactElement } from 'react';
import { WrongAddress } from '../shared/Page';

export function Readings(): ReactElement {
  return <WrongAddress />;
}
