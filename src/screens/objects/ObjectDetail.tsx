import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { shownPeriod } from '../../domain/limits/standing';
import type { Ledger } from '../../domain/records/ledger';
import { objectReport } from '../../formats/report/objectReport';
import { Button, IconButton } from '../../ui/Button';
import { PageTabs } from '../../ui/choices';
import { useDialogs } from '../../ui/dialogs';
import { Icon } from '../../ui/Icon';
import { Beside, Fill } from '../../ui/layout';
import { Empty } from '../../ui/notices';
import { Tap } from '../../ui/Tap';
import { Hint, Text } from '../../ui/Text';
import { EntriesPage } from '../entries/EntriesPage';
import { ForecastPage } from '../forecast/ForecastPage';
import { PeriodsPage } from '../periods/PeriodsPage';
import { type RouteProps, type Routes, useNavigator } from '../routes';
import { Page, WithLedger } from '../shared/Page';
import { useCollection } from '../shared/session';
import { exportChoices } from '../sharing/exportChoices';
import { useSharing } from '../sharing/useSharing';

const PAGES = { periods: PeriodsPage, entries: EntriesPage, forecast: ForecastPage };
const TABS = [
  { value: 'periods', label: 'Periods' },
  { value: 'entries', label: 'Entries' },
  { value: 'forecast', label: 'Forecast' },
] as const;

const Detail = observer(function Detail({
  ledger,
  params,
}: {
  ledger: Ledger;
  params: Routes['ObjectDetail'];
}): ReactElement {
  const { show, today, queries } = useCollection();
  const navigator = useNavigator();
  const { menu, choose } = useDialogs();
  const sharing = useSharing();
  const { id: objectId, accessionNo, title } = ledger.object;
  const [firstPage] = useState<keyof typeof PAGES>(ledger.entries.length ? 'forecast' : 'entries');
  const page = params.page && params.page in PAGES ? params.page : firstPage;
  const period = ledger.periods.find(({ id }) => id === params.periodId) ?? shownPeriod(ledger, today);

  const report = (withHistory: boolean) => (): void =>
    sharing.report(accessionNo, async context =>
      objectReport(
        (await queries.ledger(objectId))!,
        period!,
        withHistory ? await queries.history(objectId) : null,
        context,
      ),
    );
  const openExport = (): void =>
    menu('Export', [
      ...exportChoices(sharing, { name: accessionNo, ids: async () => [objectId] }),
      period && {
        label: 'Printable report',
        detail: `A PDF of ${period.label}, for a lender or a handover`,
        icon: 'file',
        onPress: report(false),
      },
      period && {
        label: 'Report with history',
        detail: 'The same, with every recorded change',
        icon: 'file',
        onPress: report(true),
      },
    ]);
  const actions = (
    <>
      <IconButton icon="history" label="History" onPress={() => navigator.navigate('History', { id: objectId })} />
      <IconButton icon="share" label="Export" onPress={openExport} />
      <IconButton icon="edit" label="Edit object" onPress={() => navigator.navigate('ObjectEditor', { objectId })} />
    </>
  );
  const addPeriod = (): void => navigator.navigate('PeriodEditor', { objectId });
  if (!period) {
    return (
      <Page title={title} overline={accessionNo} actions={actions}>
        <Empty
          icon="calendar"
          title="No allowance yet"
          text="A budget period holds the lux-hours that a conservator has approved for this object."
        >
          <Button kind="primary" label="Add a budget period" onPress={addPeriod} />
        </Empty>
      </Page>
    );
  }

  const options = [...ledger.periods]
    .reverse()
    .map(each => ({ value: each.id, label: each.label, detail: show.range(each) }));
  const top = (
    <>
      <Tap
        aria-label={`Budget period: ${period.label} ${show.range(period)}`}
        onPress={() =>
          choose({
            label: 'Budget period',
            options,
            value: period.id,
            onChange: periodId => navigator.setParams({ periodId }),
          })
        }
      >
        <Beside gap="s">
          <Text kind="strong" colour="accent" numberOfLines={1}>
            {period.label}
          </Text>
          <Icon name="expand" colour="accent" />
          <Fill>
            <Hint numberOfLines={1}>{show.range(period)}</Hint>
          </Fill>
        </Beside>
      </Tap>
      <PageTabs label="Pages" options={TABS} value={page} onChange={chosen => navigator.setParams({ page: chosen })} />
    </>
  );
  const target = { objectId, periodId: period.id };
  const footer =
    page === 'periods' ? (
      <Button grow kind="primary" label="Next period" onPress={addPeriod} />
    ) : (
      <>
        <Button
          grow
          label="What fits?"
          onPress={() => navigator.navigate('EntryEditor', { ...target, ask: 'whatFits' })}
        />
        <Button grow kind="primary" label="Add entry" onPress={() => navigator.navigate('EntryEditor', target)} />
      </>
    );
  const Shown = PAGES[page];
  return (
    <Page title={title} overline={accessionNo} actions={actions} top={top} footer={footer} scrollsItself>
      <Shown ledger={ledger} period={period} />
    </Page>
  );
});

export function ObjectDetail({ route: { params } }: RouteProps<'ObjectDetail'>): ReactElement {
  return <WithLedger id={params.objectId}>{ledger => <Detail ledger={ledger} params={params} />}</WithLedger>;
}
