import { type ReactElement, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { contains, type DateRange, type Day, overlaps, uncovered } from '../../domain/day';
import { attempt, Refusal } from '../../domain/records/changes';
import { closureDays, runsOfDays, sortedDays } from '../../domain/records/datedLight';
import { type Typed, typedClosure } from '../../formats/typed/typed';
import { Button, IconButton } from '../../ui/Button';
import { Calendar } from '../../ui/Calendar';
import { Beside, Fill, Stack } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { FormDate } from '../shared/formFields';
import { useCollection } from '../shared/session';

/** Single days and closures, listed as ranges. Those outside `dates` are pointed out. */
export function HolidaysField({ dates }: { dates?: DateRange | null }): ReactElement {
  const { show, today } = useCollection();
  const { setError, clearErrors } = useFormContext();
  const { field } = useController({ name: 'holidays' });
  const { field: pending } = useController({ name: 'newHoliday' });
  const [growing, setGrowing] = useState<DateRange | null>(null);
  const days: Day[] = field.value;
  const without = (run: DateRange): Day[] => days.filter(day => !contains(run, day));
  const put = (typed: Typed<Day[]>, kept: readonly Day[]): boolean => {
    if (typed.error !== undefined) setError('newHoliday', { message: typed.error });
    else {
      clearErrors('newHoliday');
      field.onChange(sortedDays([...kept, ...typed.value]));
    }
    return typed.error === undefined;
  };
  const add = (text: string): void => {
    if (text.trim() && put(typedClosure(text, show, today), days)) pending.onChange('');
  };
  const endOn = (run: DateRange, end: Day): void => {
    const closed = attempt(() => closureDays({ start: run.start, end }));
    setGrowing(null);
    put(closed instanceof Refusal ? { error: closed.message } : { value: closed }, without(run));
  };
  const typed = typedClosure(pending.value, show, today);
  return (
    <Stack gap="xs">
      <FormDate
        name="newHoliday"
        label="Add a holiday"
        caption="Holiday dates"
        hint="One day, or two dates with “to” between them."
        onPick={add}
        onSubmitEditing={() => add(pending.value)}
        submitBehavior="submit"
      />
      {typed.error === undefined && (
        <Button
          kind="quiet"
          icon="add"
          label={typed.value.length > 1 ? `Add these ${show.count(typed.value.length, 'day')}` : 'Add this holiday'}
          onPress={() => add(pending.value)}
        />
      )}
      {runsOfDays(days).map(run => (
        <Beside key={run.start} gap="xs">
          <Fill>
            <Text>{show.range(run)}</Text>
            {dates && uncovered(run, [dates]).length > 0 && (
              <Hint>
                {overlaps(dates, run) ? 'Days outside these dates are ignored' : 'Outside these dates, so ignored'}
              </Hint>
            )}
          </Fill>
          <IconButton
            icon="extend"
            label={`Closed from ${show.date(run.start)} until…`}
            onPress={() => setGrowing(run)}
          />
          <IconButton icon="close" label={`Remove ${show.range(run)}`} onPress={() => field.onChange(without(run))} />
        </Beside>
      ))}
      {growing && (
        <Calendar
          title={`Closed from ${show.date(growing.start)} until`}
          day={growing.end}
          today={today}
          onClose={() => setGrowing(null)}
          onPick={end => endOn(growing, end)}
        />
      )}
    </Stack>
  );
}
