import type { ReactElement } from 'react';
import type { Fit } from '../../domain/limits/judge';
import type { Policy } from '../../domain/records/records';
import { obstacleSentence, periodsEndSentences, untilText } from '../../formats/wording/verdict';
import { Notice } from '../../ui/notices';
import { useCollection } from '../shared/session';

/** The verdict on one display. */
export function FitNotice({
  fit,
  policy,
  notes = [],
}: {
  fit: Fit;
  policy: Policy | null;
  notes?: readonly string[];
}): ReactElement {
  const { show, today } = useCollection();
  const [first, ...others] = fit.obstacles.slice(0, 5).map(obstacle => obstacleSentence(obstacle, policy, today, show));
  return (
    <Notice
      tone={first ? 'red' : 'green'}
      text={first ? `This does not fit. ${first}` : `This fits${untilText(fit.until, show)}.`}
      details={[...others, ...periodsEndSentences(fit.until, show), ...notes]}
    />
  );
}
