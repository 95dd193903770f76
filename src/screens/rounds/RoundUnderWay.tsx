import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { Id } from '../../domain/records/values';
import { roundDraft } from '../../state/roundDrafts';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/notices';
import { useNavigator } from '../routes';
import { useCollection } from '../shared/session';

/** Figures that were typed and not saved count for nothing, so the room's page says that there are some. */
export const RoundUnderWay = observer(function RoundUnderWay({
  exhibitionId,
}: {
  exhibitionId: Id;
}): ReactElement | null {
  const collection = useCollection();
  const { navigate } = useNavigator();
  const draft = roundDraft(collection, exhibitionId);
  return (
    draft && (
      <Notice
        text={`A reading round is under way, with ${collection.show.count(draft.figures.length, 'figure')} not yet saved.`}
      >
        <Button label="Go on with the round" onPress={() => navigate('ReadingRound', { exhibitionId })} />
      </Notice>
    )
  );
});
