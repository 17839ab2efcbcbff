import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Sheet } from '../../components/common/Sheet';
import type { DateTimePickerProps } from '../dateTimePicker';

export function IosDateTimePicker({
  title,
  value,
  onConfirm,
  onCancel,
  ...pickerProps
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const [draftValue, setDraftValue] = useState(value);

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label={t('common.done')} onPress={() => onConfirm(draftValue)} />}
    >
      <DateTimePicker
        {...pickerProps}
        value={draftValue}
        display="spinner"
        themeVariant="light"
        style={styles.picker}
        onValueChange={(_event, date) => setDraftValue(date)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
