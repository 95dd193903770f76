import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { Platform, View } from 'react-native';
import { NO_END } from '../../domain/day';
import { meansNoEnd, typedDate } from '../../formats/typed/typed';
import { Button, IconButton } from '../../ui/Button';
import { Calendar } from '../../ui/Calendar';
import { Checkbox, type ChoiceProps, Segmented } from '../../ui/choices';
import { Select, TextField, type TextFieldProps } from '../../ui/fields';
import { FormTexts, type LevelText } from './formValues';
import { useCollection } from './session';

/** The kit's fields, bound by name to the form around them. */

type Props = TextFieldProps & { readonly name: string };

/** Digits with `:`, `/` and a return key. Android's number pads lack them, so there the full keyboard stays. */
const PUNCTUATED = {
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default',
  autoCorrect: false,
} as const;

export function FormText({ name, ...props }: Props): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormNumber(props: Props): ReactElement {
  return <FormText inputMode="decimal" {...props} />;
}

export function FormHours(props: Props): ReactElement {
  return <FormText unit="hours" {...PUNCTUATED} {...props} />;
}

export function FormDose(props: Props): ReactElement {
  return <FormNumber unit="lux-hours" {...props} />;
}

/** In foot-candles, a label's "lux" becomes "light". */
export function FormLevel({ name, label, ...props }: Props): ReactElement {
  const {
    field: { value, onChange },
  } = useController({ name });
  const unit = useCollection().show.options.lightUnit;
  const named = unit === 'lux' ? label : label.replace('lux', 'light');
  return (
    <FormNumber
      name={name}
      label={named}
      unit={unit}
      value={(value as LevelText).text}
      onChangeText={text => onChange({ text })}
      {...props}
    />
  );
}

/** A date that is typed or picked. */
function DateField({ onPick, ...props }: TextFieldProps & { onPick: (text: string) => void }): ReactElement {
  const { show, today } = useCollection();
  const [picking, setPicking] = useState(false);
  const typed = typedDate(props.value ?? '', show, today);
  return (
    <>
      <TextField
        {...PUNCTUATED}
        placeholder={show.options.dateFormat}
        {...props}
        after={
          <IconButton label={`Pick ${props.label.toLowerCase()}`} icon="calendar" onPress={() => setPicking(true)} />
        }
      />
      {picking && (
        <Calendar
          title={props.label}
          day={typed.error === undefined ? typed.value : today}
          today={today}
          onClose={() => setPicking(false)}
          onPick={day => {
            setPicking(false);
            onPick(show.date(day));
          }}
        />
      )}
    </>
  );
}

export function FormDate({ name, ...props }: Props & { onPick?: (text: string) => void }): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  return (
    <DateField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onPick={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** An end date that can also be none. */
export function FormLastDay(props: Props): ReactElement {
  const { field } = useController({ name: props.name });
  const { show } = useCollection();
  const hint = meansNoEnd(field.value) ? 'Its light is counted until you take it down.' : undefined;
  return (
    <View>
      <FormDate hint={hint} {...props} />
      {!field.value && (
        <Button
          kind="quiet"
          label="Until further notice"
          onPress={() => field.onChange(new FormTexts(show).date(NO_END))}
        />
      )}
    </View>
  );
}

export function FormCheckbox({ name, ...props }: { name: string; label: string; detail?: string }): ReactElement {
  const { field } = useController({ name });
  return <Checkbox checked={field.value} onChange={field.onChange} {...props} />;
}

export function FormChoice<T>({
  name,
  segmented,
  ...props
}: Omit<ChoiceProps<T>, 'value' | 'onChange'> & { name: string; segmented?: boolean }): ReactElement {
  const { field } = useController({ name });
  const Choice = segmented ? Segmented : Select;
  return <Choice value={field.value} onChange={field.onChange} {...props} />;
}
