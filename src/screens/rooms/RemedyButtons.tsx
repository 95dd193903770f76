import type { ReactElement } from 'react';
import { adjusted, type Adjustment } from '../../domain/actions/remedies';
import { daysToSwap } from '../../domain/actions/swap';
import type { Member } from '../../domain/planning/checklist';
import { attempt, Refusal } from '../../domain/records/changes';
import type { Exhibition } from '../../domain/records/records';
import { Button } from '../../ui/Button';
import { Inline } from '../../ui/layout';
import { useNavigator } from '../routes';
import { useCollection } from '../shared/session';

/** The remedies that would work for an object that does not fit. Each opens its preview. */
export function RemedyButtons({ member, exhibition }: { member: Member; exhibition: Exhibition }): ReactElement | null {
  const collection = useCollection();
  const { show } = collection;
  const { navigate } = useNavigator();
  const context = { ...collection.context(), allowance: null, lightUnit: show.options.lightUnit };
  const offer = (how: Adjustment, label: (value: number) => string): { how: Adjustment; label: string }[] => {
    const made = attempt(() => adjusted(how, member, exhibition, context));
    return made instanceof Refusal ? [] : [{ how, label: label(made.value) }];
  };
  const offers = [
    ...offer('end', day => `End on ${show.date(day)}`),
    ...offer('dim', lux => `Dim to ${show.limit(lux)}`),
    ...(daysToSwap(member, exhibition, context) ? [{ how: 'swap', label: 'Swap' } as const] : []),
  ];
  const target = { exhibitionId: exhibition.id, objectId: member.ledger.object.id };
  return offers.length ? (
    <Inline gap="l">
      {offers.map(({ how, label }) => (
        <Button key={how} kind="quiet" label={label} onPress={() => navigate('Remedy', { ...target, how })} />
      ))}
    </Inline>
  ) : null;
}
