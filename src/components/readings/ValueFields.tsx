import { useFormState, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCurrentUser } from '../../hooks/account/session';
import { mealContextValues } from '../../services/schema.generated';
import { READING_LIMITS } from '../../utils/readingRules';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { FieldError } from '../forms/FieldError';
import { SelectField } from '../forms/SelectField';
import type { ReadingFormValues } from './readingForm';
import { ValueInput } from './ValueInput';

interface ValueFieldsProps {
  form: UseFormReturn<ReadingFormValues>;
  autoFocus: boolean;
}

export function GlucoseFields({ form: { control }, autoFocus }: ValueFieldsProps) {
  const { t } = useTranslation();
  const { units } = useCurrentUser();
  const message = useFormState({ control }).errors.glucose_mgdl?.message;

  return (
    <Card>
      <ValueInput
        control={control}
        name="glucose_mgdl"
        unit={t(`readings.units.${units}`)}
        inputMode={units === 'mmol' ? 'decimal' : 'numeric'}
        autoFocus={autoFocus}
      />
      {message !== undefined && <FieldError message={message} />}
      <SelectField
        control={control}
        name="meal_context"
        label={t('readings.fields.meal_context')}
        options={mealContextValues.map((value) => ({
          value,
          label: t(`readings.contexts.${value}`),
        }))}
      />
    </Card>
  );
}

export function BloodPressureFields({ form, autoFocus }: ValueFieldsProps) {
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
        <ValueInput
          control={control}
          name="pulse"
          unit={`${t('readings.units.bpm')}\n${t('common.optional')}`}
        />
      </Row>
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
