import { createContext, type ReactElement, type ReactNode, useContext, useMemo, useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { Button } from './Button';
import type { ChoiceProps } from './choices';
import { Inline, Row, type RowProps, Stack } from './layout';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Toast, type ToastMessage } from './Toast';

export interface Question {
  readonly title: string;
  readonly text: string;
  readonly confirm: string;
  readonly cancel?: string;
  readonly destructive?: boolean;
}

export interface Dialogs {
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

  const dialogs = useMemo((): Dialogs => {
    const closeThen = (next?: () => void) => (): void => {
      setSheet(null);
      if (next) setTimeout(next, CLOSING_MS);
    };
    const open = (title: string, content: ReactNode, onClose?: () => void): void => {
      Keyboard.dismiss();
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
    return {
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
      confirm: ({ title, text, confirm, cancel = 'Cancel', destructive }) =>
        new Promise(answer => {
          const buttons = (
            <Inline>
              <Button grow label={cancel} onPress={closeThen(() => answer(false))} />
              <Button
                grow
                kind={destructive ? 'destructive' : 'primary'}
                label={confirm}
                onPress={closeThen(() => answer(true))}
              />
            </Inline>
          );
          open(
            title,
            <Stack gap="l">
              <Text>{text}</Text>
              {buttons}
            </Stack>,
            () => answer(false),
          );
        }),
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
