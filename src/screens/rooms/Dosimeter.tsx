import type { ReactElement } from 'react';
import { WrongAddress } from '../shared/Page';

export function Dosimeter(): ReactElement {
  return <WrongAddress />;
}
