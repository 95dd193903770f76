import { type ReactElement, useMemo, useState } from 'react';
import { moveCase, putInCases } from '../../domain/actions/cases';
import type { Hanging } from '../../domain/actions/exhibitions';
import { caseSources, type Placing, type Round, stopsMatching } from '../../domain/planning/round';
import type { Id } from '../../domain/records/values';
import { fewOf } from '../../formats/wording/round';
import { Button, IconButton } from '../../ui/Button';
import { Checkbox, PageTabs } from '../../ui/choices';
import { useDialogs } from '../../ui/dialogs';
import { SearchField, TextField } from '../../ui/fields';
import { Inline, Row } from '../../ui/layout';
import { List } from '../../ui/Screen';
import { Hint } from '../../ui/Text';
import { Page } from '../shared/Page';
import { useCollection } from '../shared/session';
import { useAction } from '../shared/useAction';

interface Props {
  readonly hanging: Hanging;
  readonly round: Round;
}

function WalkingOrder({ hanging, round: { cases } }: Props): ReactElement {
  const { show } = useCollection();
  const { menu } = useDialogs();
  const run = useAction();
  const move = (name: string): void =>
    menu(
      `Move ${name}`,
      [null, ...cases.map(other => other.name).filter(other => other !== name)].map(after => ({
        label: after === null ? 'To the start' : `After ${after}`,
        onPress: () => run((_, context) => moveCase(hanging, name, after, context)),
      })),
    );
  return (
    <List
      items={cases}
      keyOf={({ name }) => name}
      version={hanging}
      header={<Hint>The round and its sheets follow this order. Tap a case to move it.</Hint>}
      render={({ name, stops }) => (
        <Row label={name} detail={show.count(stops.length, 'object')} trailing="sort" onPress={() => move(name)} />
      )}
    />
  );
}

/** Puts objects into cases and the cases in order. Each change is saved at once, and can be undone. */
export function Cases({ hanging, round }: Props): ReactElement {
  const { show } = useCollection();
  const { choose } = useDialogs();
  const run = useAction();
  const [page, setPage] = useState<'objects' | 'order'>('objects');
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<ReadonlySet<Id>>(new Set());
  const [name, setName] = useState('');
  const [error, setError] = useState<string>();
  const sources = useMemo(() => caseSources(round), [round]);
  const matching = useMemo(() => stopsMatching(round.stops, search), [round, search]);
  const picked = round.stops.filter(({ ledger }) => chosen.has(ledger.object.id));
  const ordering = page === 'order' && round.cases.length > 1;

  const place = (placings: readonly Placing[]): Promise<boolean> =>
    run((_, context) => putInCases(hanging, placings, context));
  const putPicked = async (caseName: string | null): Promise<void> => {
    setError(caseName === '' ? 'Name the case or wall' : undefined);
    if (caseName === '' || !(await place(picked.map(({ ledger }) => ({ ledger, caseName }))))) return;
    setChosen(new Set());
    setName('');
  };
  const known = round.cases.map(each => ({ label: each.name, value: each.name }));
  const pickCase = (): void => choose({ label: 'Case or wall', options: known, value: name, onChange: setName });
  const placing = !ordering && picked.length > 0;
  const pages = [
    { label: 'Objects', value: 'objects' },
    { label: 'Walking order', value: 'order' },
  ] as const;
  return (
    <Page
      title="Cases and walls"
      overline={hanging.exhibition.name}
      scrollsItself
      top={
        round.cases.length > 1 && <PageTabs label="Cases and walls" options={pages} value={page} onChange={setPage} />
      }
      aboveFooter={
        <TextField
          label="Case or wall"
          value={name}
          error={error}
          onChangeText={setName}
          after={known.length > 0 && <IconButton label="Pick a case or wall" icon="expand" onPress={pickCase} />}
        />
      }
      footer={
        placing && (
          <>
            {picked.some(({ caseName }) => caseName) && <Button label="Take out" onPress={() => putPicked(null)} />}
            <Button
              grow
              kind="primary"
              label={`Put ${show.count(picked.length, 'object')} in it`}
              onPress={() => putPicked(name.trim())}
            />
          </>
        )
      }
    >
      {ordering ? (
        <WalkingOrder hanging={hanging} round={round} />
      ) : (
        <List
          items={matching}
          keyOf={({ ledger }) => ledger.object.id}
          version={chosen}
          header={
            <>
              <Hint>Objects that share a case or wall take one figure on every round.</Hint>
              {sources.map(source => (
                <Row
                  key={source.name}
                  icon="add"
                  trailing={null}
                  label={`Take cases from “${source.name}”`}
                  detail={`${show.count(source.placings.length, 'object')}: ${fewOf(source.cases, show)}`}
                  onPress={() => place(source.placings)}
                />
              ))}
              <SearchField label="Search the objects" value={search} onChange={setSearch} />
              <Inline spread>
                <Button
                  kind="quiet"
                  label="Choose all that match"
                  disabled={!matching.length}
                  onPress={() => setChosen(new Set([...chosen, ...matching.map(({ ledger }) => ledger.object.id)]))}
                />
                {picked.length > 0 && <Button kind="quiet" label="Choose none" onPress={() => setChosen(new Set())} />}
              </Inline>
              {!matching.length && <Hint>No object matches. Try part of a number, title or location.</Hint>}
            </>
          }
          render={({ ledger: { object }, caseName }) => (
            <Checkbox
              label={object.title}
              detail={[object.accessionNo, object.location, caseName ? `In ${caseName}` : 'In no case']
                .filter(Boolean)
                .join(' · ')}
              checked={chosen.has(object.id)}
              onChange={checked =>
                setChosen(new Set(checked ? [...chosen, object.id] : [...chosen].filter(id => id !== object.id)))
              }
            />
          )}
        />
      )}
    </Page>
  );
}
