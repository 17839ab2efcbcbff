import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../dateTimePicker';

/** Android has no combined dialog, so `datetime` asks for the date and then for the time. */
export function AndroidDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, minimumDate, maximumDate, onConfirm, onCancel } = props;

  function openDialog(
    dialogMode: 'date' | 'time',
    initialValue: Date,
    onPick: (date: Date) => void,
  ) {
    DateTimePickerAndroid.open({
      mode: dialogMode,
      value: initialValue,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => onPick(date),
      onDismiss: onCancel,
      // Otherwise the picker would stay mounted without a dialog, and could not be reopened.
      onError: onCancel,
    });
  }

  const openFirstDialog = useEffectEvent(() => {
    if (mode === 'datetime') {
      openDialog('date', value, (date) => openDialog('time', date, onConfirm));
    } else {
      openDialog(mode, value, onConfirm);
    }
  });

  useEffect(() => openFirstDialog(), []);

  return null;
}
