import { useFormState, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { READING_LIMITS } from '../../utils/readingRules';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { FieldError } from '../forms/FieldError';
import type { ReadingFormValues } from './readingForm';
import { ValueInput } from './ValueInput';

interface BloodPressureFieldsProps {
  form: UseFormReturn<ReadingFormValues>;
  autoFocus: boolean;
}

export function BloodPressureFields({ form, autoFocus }: BloodPressureFieldsProps) {
  const { t } = useTranslation();
  const { control } = form;
  const { errors, isSubmitted } = useFormState({ control });
  const messages = [errors.systolic, errors.diastolic, errors.pulse].flatMap(
    (error) => error?.message ?? [],
  );

  function handleSystolicChange(text: string) {
    if (isComplete(text, READING_LIMITS.systolic)) {
      form.setFocus('diastolic');
    }
  }

  function handleDiastolicChange(text: string) {
    if (isComplete(text, READING_LIMITS.diastolic)) {
      form.setFocus('pulse');
    }
    // The error of the comparison belongs to the systolic field.
    if (isSubmitted) {
      void form.trigger('systolic');
    }
  }

  return (
    <Card>
      <Row canWrap style={styles.row}>
        <ValueInput
          control={control}
          name="systolic"
          unit={t('readings.units.mmhg')}
          autoFocus={autoFocus}
          onChangeText={handleSystolicChange}
        />
        <ValueInput
          control={control}
          name="diastolic"
          unit={t('readings.units.mmhg')}
          onChangeText={handleDiastolicChange}
        />
        <ValueInput control={control} name="pulse" unit={t('readings.units.bpm')} />
      </Row>
      {messages.length === 0 && (
        <Text variant="caption" color="secondaryText" isCentered>
          {t('readings.form.pressureHint')}
        </Text>
      )}
      {messages.map((message) => (
        <FieldError key={message} message={message} />
      ))}
    </Card>
  );
}

/** The iOS number pad has no Next key. No valid pressure is the prefix of another valid one. */
function isComplete(text: string, { min, max }: { min: number; max: number }): boolean {
  return Number(text) >= min && Number(text) <= max;
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
