import type { ReactElement } from 'react';
import DateTimePicker from 'react-native-ui-datepicker';
import { calendarDate, type Day, localDay } from '../domain/day';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { RADIUS, TYPE, useColours } from './theme';

interface Props {
  readonly title: string;
  readonly day: Day;
  readonly onPick: (day: Day) => void;
  readonly onClose: () => void;
}

export function Calendar({ title, day, onPick, onClose }: Props): ReactElement {
  const { ink, muted, accent, onAccent } = useColours();
  const { year, month, dayOfMonth } = calendarDate(day);
  const label = { ...TYPE.body, color: ink };
  const heading = { ...TYPE.strong, color: accent, padding: 10 };
  const selected = { backgroundColor: accent, borderRadius: RADIUS.control };
  return (
    <Sheet title={title} onClose={onClose}>
      <DateTimePicker
        mode="single"
        firstDayOfWeek={1}
        date={new Date(year, month - 1, dayOfMonth)}
        // The picker gives local midnights, which in UTC may be the day before.
        onChange={({ date }) => onPick(localDay(new Date(date as Date)))}
        components={{
          IconPrev: <Icon name="previous" colour="accent" size={24} />,
          IconNext: <Icon name="next" colour="accent" size={24} />,
        }}
        styles={{
          day_label: label,
          month_label: label,
          year_label: label,
          month_selector_label: heading,
          year_selector_label: heading,
          weekday_label: { ...TYPE.label, color: muted },
          button_prev: { padding: 10 },
          button_next: { padding: 10 },
          today: { borderColor: accent, borderWidth: 1, borderRadius: RADIUS.control },
          selected,
          selected_label: { color: onAccent },
        }}
      />
    </Sheet>
  );
}
