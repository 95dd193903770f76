import { createContext, type ReactElement, type ReactNode, useContext, useEffect, useMemo, useState } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { Asking, type Question, type Ticked } from './Asking';
import type { ChoiceProps } from './choices';
import { Row, type RowProps } from './layout';
import { Sheet } from './Sheet';
import { Toast, type ToastMessage } from './Toast';

export interface Dialogs {
  /** Resolves to the ticks, or to null if the user declines. */
  readonly ask: (question: Question) => Promise<Ticked | null>;
  readonly confirm: (question: Question) => Promise<boolean>;
  readonly menu: (title: string, items: readonly (RowProps | false | null)[]) => void;
  readonly choose: <T>(choice: ChoiceProps<T>) => void;
  readonly toast: (message: ToastMessage | null) => void;
  /** Covers the app until it is called again with null. It is no modal, so the share sheet can open over it. */
  readonly cover: (content: ReactNode) => void;
}

const Context = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  return useContext(Context)!;
}

/** iOS drops a sheet that is presented while the one before it is still closing. */
const CLOSING_MS = Platform.OS === 'ios' ? 120 : 0;

/** React Native's Alert shows nothing in a browser, so questions and menus are the app's own. */
export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [sheet, setSheet] = useState<ReactNode>(null);
  const [cover, setCover] = useState<ReactNode>(null);
  const [toast, setToast] = useState<ToastMessage | null>(null);

  const covered = Boolean(cover);
  useEffect(() => {
    if (!covered || Platform.OS === 'web') return;
    // The newest listener is asked first, so Android's Back never reaches the screens underneath.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, [covered]);

  const dialogs = useMemo((): Dialogs => {
    const closeThen = (next?: () => void) => (): void => {
      setSheet(null);
      if (next) setTimeout(next, CLOSING_MS);
    };
    const open = (title: string, content: ReactNode, onClose?: () => void): void => {
      setSheet(
        <Sheet title={title} onClose={closeThen(onClose)}>
          {content}
        </Sheet>,
      );
    };
    const menu: Dialogs['menu'] = (title, items) =>
      open(
        title,
        items.map(
          (item, index) => item && <Row key={index} trailing={null} {...item} onPress={closeThen(item.onPress)} />,
        ),
      );
    const ask: Dialogs['ask'] = question =>
      new Promise(answer =>
        open(
          question.title,
          <Asking question={question} onAnswer={ticked => closeThen(() => answer(ticked))()} />,
          () => answer(null),
        ),
      );
    return {
      ask,
      menu,
      toast: setToast,
      cover: setCover,
      choose: ({ label, options, value, onChange }) =>
        menu(
          label,
          options.map(option => ({
            label: option.label,
            detail: option.detail,
            trailing: option.value === value ? 'check' : null,
            onPress: () => onChange(option.value),
          })),
        ),
      confirm: async question => (await ask(question)) !== null,
    };
  }, []);

  return (
    <Context value={dialogs}>
      <View style={{ flex: 1 }}>
        {children}
        {cover}
        {toast && <Toast message={toast} onDone={setToast} />}
        {sheet}
      </View>
    </Context>
  );
}
