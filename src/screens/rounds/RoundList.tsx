import { type ReactElement, type ReactNode, type Ref, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { Round } from '../../domain/planning/round';
import type { Input, TextFieldProps } from '../../ui/fields';
import { Section } from '../../ui/layout';
import { List, type ListHandle } from '../../ui/Screen';
import { CaseLine, type RoundRow, rowsOf, StopLine } from './roundRows';
import type { RoundForm } from './useRoundForm';

export interface RoundListHandle {
  readonly focus: (key: string) => void;
}

interface Props extends Pick<RoundForm, 'figures' | 'type'> {
  readonly round: Round;
  readonly header: ReactNode;
  readonly ref: Ref<RoundListHandle>;
}

export function RoundList({ round, figures, type, header, ref }: Props): ReactElement {
  const [open, setOpen] = useState<readonly string[]>([]);
  // A row must not vanish while its figure is being rubbed out.
  const [typing, setTyping] = useState<string | null>(null);
  const rows = useMemo(
    () =>
      rowsOf(
        round,
        (key, { ledger: { object } }) => open.includes(key) || figures.has(object.id) || typing === object.id,
      ),
    [round, open, figures, typing],
  );
  const list = useRef<ListHandle>(null);
  const inputs = useRef(new Map<string, Input | null>());
  /** The row that takes the cursor as soon as it is drawn. */
  const awaited = useRef<string | null>(null);
  const focus = (key: string): void => {
    const input = inputs.current.get(key);
    awaited.current = input ? null : key;
    void list.current?.scrollToIndex({
      index: rows.findIndex(row => row.key === key),
      viewPosition: 0.3,
      animated: false,
    });
    input?.focus();
  };
  useImperativeHandle(ref, () => ({ focus }));

  const fieldOf = ({ key, name }: RoundRow): TextFieldProps => ({
    label: `Reading for ${name}`,
    value: figures.get(key)?.text ?? '',
    error: figures.get(key)?.error,
    onChangeText: text => type(key, name, text),
    onFocus: () => setTyping(key),
    onSubmitEditing: () => {
      const next = rows[rows.findIndex(row => row.key === key) + 1];
      if (next) focus(next.key);
      else Keyboard.dismiss();
    },
    ref: input => {
      inputs.current.set(key, input);
      if (!input || awaited.current !== key) return;
      awaited.current = null;
      input.focus();
    },
  });
  const render = (row: RoundRow): ReactElement => {
    const props = { figures, field: fieldOf(row) };
    const isOpen = open.includes(row.key);
    const toggle = (): void => setOpen(isOpen ? open.filter(key => key !== row.key) : [...open, row.key]);
    if (row.group) return <CaseLine {...props} group={row.group} open={isOpen} onToggle={toggle} />;
    return (
      <>
        {row.firstLoose && <Section title="In no case" />}
        <StopLine {...props} stop={row.stop} />
      </>
    );
  };
  return <List ref={list} items={rows} keyOf={({ key }) => key} version={rows} header={header} render={render} />;
}
