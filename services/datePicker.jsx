import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

function formatIsoDate(date) {
  return formatISO(date, { representation: 'date' });
}

function DateDialog({ value, onChange, onClose }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      value: parseISO(value),
      onValueChange(_event, date) {
        onChange(formatIsoDate(date));
        onClose();
      },
      onDismiss: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
  }, []);

  return null;
}

function InlineCalendar({ value, locale, onChange }) {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      locale={locale}
      value={parseISO(value)}
      onValueChange={(_event, date) => onChange(formatIsoDate(date))}
    />
  );
}

/**
 * The system's date picker, open while mounted: a dialog on Android, a calendar in the layout on iOS.
 * Its props are `{ value, locale, onChange, onClose }`, and dates are `YYYY-MM-DD` strings.
 */
export const DatePicker = Platform.select({ android: DateDialog, ios: InlineCalendar });
