import type { ReactElement } from 'react';
import type { Loss } from '../../domain/dose/received';
import { lossSentences, lossSummary } from '../../formats/wording/changes';
import { Flag, Notice } from '../../ui/notices';
import { useCollection } from './session';

/** In a preview: each object that loses light which it has already received. One alone is named beside the button. */
export function Losses({ losses }: { losses: readonly Loss[] }): ReactElement | null {
  const [first, ...others] = lossSentences(losses, useCollection().show);
  return others.length ? <Notice tone="plum" text={first!} details={others} /> : null;
}

/** Beside the button that saves, since the preview may be scrolled out of sight. */
export function LossLine({ losses }: { losses: readonly Loss[] }): ReactElement | null {
  const { show } = useCollection();
  return losses.length ? <Flag tone="plum" text={lossSummary(losses, show)} /> : null;
}
