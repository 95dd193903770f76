import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { displayOf, type WholeDisplay } from '../../domain/records/display';
import type { Ledger } from '../../domain/records/ledger';
import type { Entry } from '../../domain/records/records';
import type { Id } from '../../domain/records/values';
import { Button } from '../../ui/Button';
import { Empty, Loading } from '../../ui/notices';
import { Screen, type ScreenProps } from '../../ui/Screen';
import { useNavigator } from '../routes';
import { type Query, useQuery } from './useQuery';

/** A screen of the stack, with its way back. */
export function Page(props: ScreenProps): ReactElement {
  return <Screen onBack={useNavigator().goBack} {...props} />;
}

/** What to show while a query has no answer. */
export function Pending({ query }: { query: Query<unknown> }): ReactElement {
  if (query.error === null) return <Loading />;
  return (
    <Empty icon="warning" title="Could not read the records" text={`Nothing has been changed. (${query.error})`}>
      <Button label="Try again" onPress={query.retry} />
    </Empty>
  );
}

export function Gone(): ReactElement {
  return (
    <Page title="Not found">
      <Empty icon="info" title="This record has been deleted" text="Go back to see what is there now." />
    </Page>
  );
}

export function WrongAddress(): ReactElement {
  return (
    <Page title="Not found">
      <Empty
        icon="info"
        title="This address leads nowhere"
        text="Part of it is missing or mistyped. Go back to your records."
      />
    </Page>
  );
}

/** A whole page that needs an answer first. A null answer means that the record no longer exists. */
export const Loaded = observer(function Loaded<T>({
  query,
  children,
}: {
  query: Query<T | null>;
  children: (value: T) => ReactNode;
}): ReactNode {
  if (!query.answer)
    return (
      <Page title="Loading">
        <Pending query={query} />
      </Page>
    );
  return (
    // For the moment that it takes to read a change, no tap can act on the old records.
    <View
      testID={query.current ? undefined : 'refreshing'}
      style={{ flex: 1, pointerEvents: query.current ? 'auto' : 'none' }}
    >
      {query.answer.value === null ? <Gone /> : children(query.answer.value)}
    </View>
  );
});

export function WithLedger({ id, children }: { id: Id; children: (ledger: Ledger) => ReactNode }): ReactElement {
  return <Loaded query={useQuery(queries => queries.ledger(id), id)}>{children}</Loaded>;
}

export function WithEntry({
  objectId,
  entryId,
  children,
}: {
  objectId: Id;
  entryId: Id;
  children: (ledger: Ledger, entry: Entry) => ReactNode;
}): ReactElement {
  return (
    <WithLedger id={objectId}>
      {ledger => {
        const entry = ledger.entries.find(({ id }) => id === entryId);
        return entry ? children(ledger, entry) : <Gone />;
      }}
    </WithLedger>
  );
}

export function WithDisplay({
  objectId,
  displayId,
  children,
}: {
  objectId: Id;
  displayId: Id;
  children: (ledger: Ledger, display: WholeDisplay) => ReactNode;
}): ReactElement {
  return (
    <WithLedger id={objectId}>
      {ledger =>
        ledger.displays.some(({ id }) => id === displayId) ? children(ledger, displayOf(ledger, displayId)) : <Gone />
      }
    </WithLedger>
  );
}
