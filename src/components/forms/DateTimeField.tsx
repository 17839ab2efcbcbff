import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { DateTimePickerProps } from '../../adapters/dateTimePicker';
import { useAdapters } from '../../contexts/AdaptersContext';
import { formatDate, formatDateTime, formatTime } from '../../utils/format/dates';
import { getLocalDate } from '../../utils/localTime';
import { Touchable } from '../common/Touchable';
import type { ControlledFieldProps } from './controlledField';
import { Field } from './Field';
import { PickerValue } from './PickerValue';

const FORMATTERS = {
  date: (value: Date) => formatDate(getLocalDate(value), 'long'),
  time: (value: Date) => formatTime(value),
  datetime: (value: Date) => formatDateTime(value),
};

type PickerOptions = Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate'>;

/** Edits a Date in the phone's time zone with the platform's picker. Not for use inside a Sheet. */
export function DateTimeField<Fields extends FieldValues, Output>(
  props: ControlledFieldProps<Fields, Output, Date> & PickerOptions,
) {
  const { control, name, label, hint, isOptional, ...pickerOptions } = props;
  const { DateTimePicker } = useAdapters();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const text = FORMATTERS[pickerOptions.mode](field.value);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleConfirm(value: Date) {
    setIsOpen(false);
    field.onChange(value);
  }

  return (
    <Field label={label} hint={hint} isOptional={isOptional} error={fieldState.error?.message}>
      <Touchable aria-label={label} aria-valuetext={text} onPress={openPicker}>
        <PickerValue
          text={text}
          icon={pickerOptions.mode === 'time' ? undefined : 'calendar-outline'}
          hasError={fieldState.invalid}
        />
      </Touchable>
      {isOpen && (
        <DateTimePicker
          {...pickerOptions}
          title={label}
          value={field.value}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
