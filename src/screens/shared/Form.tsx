import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  FormProvider,
  type Path,
  useForm,
  type UseFormReturn,
  useWatch,
} from 'react-hook-form';
import type { z } from 'zod';
import type { Refusal } from '../../domain/records/changes';
import { warnBeforeClosing } from '../../platform/host';
import type { Action } from '../../state/collection';
import type { Task } from '../../state/task';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs';
import type { ScreenProps } from '../../ui/Screen';
import { useNavigator } from '../routes';
import { FormReaders, FormTexts } from './formValues';
import { Page } from './Page';
import { useCollection } from './session';
import { SAVE_FAILED, useAction } from './useAction';
import { useTask } from './useTask';

export interface AppForm<In extends FieldValues, Out> extends UseFormReturn<In, unknown, Out> {
  readonly schema: z.ZodType<Out, In>;
  readonly readers: FormReaders;
  readonly texts: FormTexts;
}

export function useAppForm<In extends FieldValues, Out>(
  schemaOf: (read: FormReaders) => z.ZodType<Out, In>,
  defaultsOf: (text: FormTexts) => NoInfer<In>,
): AppForm<In, Out> {
  const { show, today } = useCollection();
  const [{ defaults, ...tools }] = useState(() => {
    const readers = new FormReaders(show, today);
    const texts = new FormTexts(show);
    return { readers, texts, schema: schemaOf(readers), defaults: defaultsOf(texts) };
  });
  const form = useForm<In, unknown, Out>({
    resolver: zodResolver(tools.schema as never) as never,
    defaultValues: defaults as DefaultValues<In>,
  });
  return { ...form, ...tools };
}

/** What the form would save if it were saved now, or null while it is incomplete. */
export function useLiveValues<In extends FieldValues, Out>({ control, schema }: AppForm<In, Out>): Out | null {
  const typed = useWatch({ control });
  return useMemo(() => schema.safeParse(typed).data ?? null, [schema, typed]);
}

export const DISCARD_QUESTION = {
  title: 'Discard changes?',
  text: 'What you entered has not been saved.',
  confirm: 'Discard',
  cancel: 'Keep editing',
  destructive: true,
};

/** Asks before unsaved input is lost. The returned function leaves without asking. */
export function useLeaveGuard(unsaved: boolean): (go?: () => void) => void {
  const navigator = useNavigator();
  const { confirm } = useDialogs();
  const leaving = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    if (leaving.current || (await confirm(DISCARD_QUESTION))) navigator.dispatch(data.action);
  });
  useEffect(() => (unsaved ? warnBeforeClosing() : undefined), [unsaved]);
  return (go = navigator.goBack) => {
    leaving.current = true;
    go();
  };
}

export interface FormTools {
  /** Saves the action and leaves, by default to the screen before. Null is an action that the user declined. */
  readonly finish: (action: Action | null, go?: () => void) => Promise<void>;
  /** Works something out before saving. Null if that is refused, which the form then shows. */
  readonly prepare: <T>(job: (task: Task) => Promise<T>) => Promise<T | null>;
}

interface Props<In extends FieldValues, Out> extends Omit<ScreenProps, 'children' | 'footer'> {
  readonly form: AppForm<In, Out>;
  readonly onSave: (values: Out, tools: FormTools) => Promise<void> | void;
  readonly saveLabel?: string;
  /** There is input outside the form's fields. */
  readonly changed?: boolean;
  readonly aboveSave?: ReactNode;
  readonly besideSave?: (tools: FormTools) => ReactNode;
  readonly children: ReactNode | ((tools: FormTools) => ReactNode);
}

export function FormPage<In extends FieldValues, Out>({
  form,
  onSave,
  saveLabel = 'Save',
  changed,
  aboveSave,
  besideSave,
  children,
  ...page
}: Props<In, Out>): ReactElement {
  const run = useAction();
  const start = useTask();
  const leave = useLeaveGuard(form.formState.isDirty || Boolean(changed));
  const finished = useRef(false);
  const { toast } = useDialogs();
  // The last action's toast would cover fields. Its undo is still in Settings.
  useEffect(() => toast(null), [toast]);

  const showOnField = ({ field, message }: Refusal): boolean => {
    if (field === null || !(field in form.getValues())) return false;
    form.setError(field as Path<In>, { message }, { shouldFocus: true });
    return true;
  };
  const tools: FormTools = {
    finish: async (action, go) => {
      if (!action || finished.current || !(await run(action, showOnField))) return;
      finished.current = true;
      leave(go);
    },
    prepare: async job => {
      const made: Awaited<ReturnType<typeof job>>[] = [];
      await start(async task => made.push(await job(task)), { message: SAVE_FAILED, onRefusal: showOnField });
      return made[0] ?? null;
    },
  };
  const save = (): void => void form.handleSubmit(values => onSave(values, tools))();
  return (
    <FormProvider {...form}>
      <Page
        {...page}
        aboveFooter={aboveSave}
        footer={
          <>
            {besideSave?.(tools)}
            <Button grow kind="primary" label={saveLabel} onPress={save} />
          </>
        }
      >
        {typeof children === 'function' ? children(tools) : children}
      </Page>
    </FormProvider>
  );
}
