import type { ReactElement } from 'react';
import { WrongAddress } from '../shared/Page';

export function Remedy(): ReactElement {
  return <WrongAddress />;
}
