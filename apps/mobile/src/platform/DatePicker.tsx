import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet, Button} from '../components';
import {useTheme} from '../context/ThemeContext';
import type {DatePickerProps} from './types';

// The native pickers work in the device's time zone, and so do parseISO and formatISO.
function formatIsoDate(date: Date): string {
  return formatISO(date, {representation: 'date'});
}

function parseBounds({minimumDate, maximumDate}: DatePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
  };
}

/** Uses the imperative API, because the component resets its dialog on every render. */
export function AndroidDatePicker(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...parseBounds(props),
      mode: 'date',
      value: parseISO(props.value),
      onValueChange: (_event, date) => props.onSelect(formatIsoDate(date)),
      onDismiss: props.onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

export function IosDatePicker(props: DatePickerProps): ReactElement {
  const {t, i18n} = useTranslation('common');
  const {colors, isDark} = useTheme();
  const [date, setDate] = useState(() => parseISO(props.value));
  return (
    <BottomSheet
      title={t('fields.date')}
      onClose={props.onDismiss}
      footer={
        <Button
          label={t('actions.done')}
          onPress={() => props.onSelect(formatIsoDate(date))}
        />
      }>
      <DateTimePicker
        {...parseBounds(props)}
        mode="date"
        display="inline"
        value={date}
        locale={i18n.language}
        accentColor={colors.accentText}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, newDate) => setDate(newDate)}
      />
    </BottomSheet>
  );
}
