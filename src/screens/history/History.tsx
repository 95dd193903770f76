import type { ReactElement } from 'react';
import { historyText } from '../../formats/wording/history';
import { Ruled } from '../../ui/layout';
import { Empty } from '../../ui/notices';
import { List } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import type { RouteProps } from '../routes';
import { Loaded, Page } from '../shared/Page';
import { useCollection } from '../shared/session';
import { useQuery } from '../shared/useQuery';

export function History({ route: { params } }: RouteProps<'History'>): ReactElement {
  const { show } = useCollection();
  const query = useQuery(async queries =>
    (await queries.history(params.id)).map((event, index) => ({ event, key: String(index) })).reverse(),
  );
  return (
    <Loaded query={query}>
      {events => (
        <Page title="History" scrollsItself>
          <List
            items={events}
            keyOf={({ key }) => key}
            header={
              !events.length && (
                <Empty
                  icon="history"
                  title="No changes yet"
                  text="Changes to allowances, approvals, policies, logged entries and received light are recorded here."
                />
              )
            }
            render={({ event }) => {
              const { when, title, lines } = historyText(event, show);
              return (
                <Ruled>
                  <Text kind="label" colour="muted">
                    {when}
                  </Text>
                  <Text kind="strong">{title}</Text>
                  {lines.map(line => (
                    <Hint key={line}>{line}</Hint>
                  ))}
                </Ruled>
              );
            }}
          />
        </Page>
      )}
    </Loaded>
  );
}
