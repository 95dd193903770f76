import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { goesWithoutPeriods } from '../../domain/limits/judge';
import { hasDaysOutside } from '../../domain/limits/outlook';
import { shownPeriod } from '../../domain/limits/standing';
import { isUnlimited } from '../../domain/limits/unlimited';
import type { Ledger } from '../../domain/records/ledger';
import type { Period } from '../../domain/records/records';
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
import { OUTSIDE, type RouteProps, type Routes, useNavigator } from '../routes';
import { Page, WithLedger } from '../shared/Page';
import { useCollection } from '../shared/session';
import { exportChoices } from '../sharing/exportChoices';
import { useSharing } from '../sharing/useSharing';
import { AboutObject } from './AboutObject';
import { FadeSection } from './FadeSection';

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
  const { id: objectId, accessionNo, title, needsNoAllowance } = ledger.object;
  const [firstPage] = useState<keyof typeof PAGES>(ledger.entries.length ? 'forecast' : 'entries');
  const page = params.page && params.page in PAGES ? params.page : firstPage;
  const hasOutside = hasDaysOutside(ledger, today);
  const period =
    params.periodId === OUTSIDE && hasOutside
      ? null
      : (ledger.periods.find(({ id }) => id === params.periodId) ?? shownPeriod(ledger, today));
  const isBare = !period && !ledger.entries.length;
  const outside = {
    value: OUTSIDE,
    label: 'No period',
    detail: needsNoAllowance ? 'Needs no allowance' : 'Days that no budget period covers',
  };
  const optionOf = (each: Period): typeof outside => ({ value: each.id, label: each.label, detail: show.range(each) });
  const chosen = period ? optionOf(period) : outside;

  const report = (withHistory: boolean) => (): void =>
    sharing.report(accessionNo, async context =>
      objectReport(
        (await queries.ledger(objectId))!,
        period,
        withHistory ? await queries.history(objectId) : null,
        context,
      ),
    );
  const openExport = (): void =>
    menu('Export', [
      ...exportChoices(sharing, { name: accessionNo, ids: async () => [objectId] }),
      !isBare && {
        label: 'Printable report',
        detail: `A PDF of ${period?.label ?? 'these days'}, for a lender or a handover`,
        icon: 'file',
        onPress: report(false),
      },
      !isBare && {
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
  if (isBare) {
    const addEntry = (): void => navigator.navigate('EntryEditor', { objectId });
    return (
      <Page title={title} overline={accessionNo} actions={actions}>
        {needsNoAllowance ? (
          <Empty
            icon="calendar"
            title="Needs no allowance"
            text="You can still record when it is on display, and in what light."
          >
            <Button kind="primary" label="Add entry" onPress={addEntry} />
          </Empty>
        ) : (
          <Empty
            icon="calendar"
            title="No allowance yet"
            text={
              goesWithoutPeriods(ledger)
                ? `Its policy, ${ledger.policy!.name}, limits its light, so it can go without one.`
                : 'A budget period holds the lux-hours that a conservator has approved for this object.'
            }
          >
            <Button kind="primary" label="Add a budget period" onPress={addPeriod} />
            {goesWithoutPeriods(ledger) && <Button label="Add entry" onPress={addEntry} />}
          </Empty>
        )}
        <FadeSection ledger={ledger} period={null} />
        <AboutObject ledger={ledger} />
      </Page>
    );
  }

  const options = [...ledger.periods.map(optionOf).reverse(), ...(hasOutside ? [outside] : [])];
  const top = (
    <>
      <Tap
        aria-label={`Budget period: ${chosen.label} ${chosen.detail}`}
        onPress={() =>
          choose({
            label: 'Budget period',
            options,
            value: chosen.value,
            onChange: periodId => navigator.setParams({ periodId }),
          })
        }
      >
        <Beside gap="s">
          <Text kind="strong" colour="accent" numberOfLines={1}>
            {chosen.label}
          </Text>
          <Icon name="expand" colour="accent" />
          <Fill>
            <Hint numberOfLines={1}>{chosen.detail}</Hint>
          </Fill>
        </Beside>
      </Tap>
      <PageTabs label="Pages" options={TABS} value={page} onChange={tab => navigator.setParams({ page: tab })} />
    </>
  );
  const target = { objectId, periodId: period?.id };
  const footer =
    page === 'periods' && !needsNoAllowance ? (
      <Button
        grow
        kind="primary"
        label={ledger.periods.length ? 'Next period' : 'Add a budget period'}
        onPress={addPeriod}
      />
    ) : (
      <>
        {!isUnlimited(ledger) && (
          <Button
            grow
            label="What fits?"
            onPress={() => navigator.navigate('EntryEditor', { ...target, ask: 'whatFits' })}
          />
        )}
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
