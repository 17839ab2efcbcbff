import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/account/session';
import { mealContextValues } from '../../services/schema.generated';
import { listUnitsOptions } from '../../utils/glucoseUnits';
import type { GlucoseUnits } from '../../utils/readingRules';
import { Card } from '../common/Card';
import { SegmentedControl } from '../common/SegmentedControl';
import { Field } from '../forms/Field';
import { FieldError } from '../forms/FieldError';
import { SelectField } from '../forms/SelectField';
import { isPossiblyMmol, type ReadingFormValues } from './readingForm';
import { ValueInput } from './ValueInput';

interface GlucoseFieldsProps {
  form: UseFormReturn<ReadingFormValues>;
  autoFocus: boolean;
  /** The units of the typed value, which can differ from the account's. */
  units: GlucoseUnits;
  onUnitsChange: (units: GlucoseUnits) => void;
}

export function GlucoseFields({ form, autoFocus, units, onUnitsChange }: GlucoseFieldsProps) {
  const { t } = useTranslation();
  const { control } = form;
  const accountUnits = useCurrentUser().units;
  const { errors, isSubmitted } = useFormState({ control });
  const glucoseText = useWatch({ control, name: 'glucose_mgdl' });
  const message = errors.glucose_mgdl?.message;
  const hasUnitsChoice =
    units !== accountUnits || (isSubmitted && isPossiblyMmol(glucoseText, units));

  function handleUnitsChange(newUnits: GlucoseUnits) {
    onUnitsChange(newUnits);
    form.clearErrors('glucose_mgdl');
  }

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
      {hasUnitsChoice && (
        <Field label={t('readings.unitsCheck.question')} hint={t('readings.unitsCheck.hint')}>
          <SegmentedControl
            options={listUnitsOptions()}
            value={units}
            onChange={handleUnitsChange}
          />
        </Field>
      )}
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
