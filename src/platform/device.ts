import { AppState } from 'react-native';
import { getCountry, getNumberFormatSettings } from 'react-native-localize';
import { v7 } from 'uuid';
import type { Device } from './deviceTypes';
import { BACKUP_REMINDER_DAYS, nextTask } from './host';

function watchDay(listener: () => void): () => void {
  // Polling also notices a change of time zone or of the clock, which a timer set for midnight would miss.
  const timer = setInterval(listener, 10_000);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

export function thisDevice(): Device {
  const { decimalSeparator, groupingSeparator } = getNumberFormatSettings();
  return {
    now: () => new Date(),
    // Ids that rise with time keep SQLite's indexes compact during a large import.
    newId: () => v7(),
    country: getCountry(),
    marks: { decimalMark: decimalSeparator, groupMark: groupingSeparator },
    backupReminderDays: BACKUP_REMINDER_DAYS,
    nextTask,
    watchDay,
  };
}
