import { yupResolver } from '@hookform/resolvers/yup';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { BloodPressureFields } from '../../components/readings/BloodPressureFields';
import { GlucoseFields } from '../../components/readings/GlucoseFields';
import { listKindOptions } from '../../components/readings/kindOptions';
import {
  createReading,
  createReadingFormSchema,
  editReading,
  getReadingFormDefaults,
  isPossiblyMmol,
  type ReadingFormValues,
} from '../../components/readings/readingForm';
import { useConfirmation } from '../../contexts/ConfirmationContext';
import { useCurrentUser } from '../../hooks/account/session';
import { useNow } from '../../hooks/common/useNow';
import { useEnqueueOperation } from '../../hooks/readings/uploadQueue';
import type { ScreenProps } from '../../navigation/types';
import { readingKindValues, type ReadingKind } from '../../services/schema.generated';
import type { Operation } from '../../store/uploadQueue/types';
import { playSuccessHaptic } from '../../utils/haptics';
import { differsFromPhoneTime } from '../../utils/localTime';
import { getGuidance, MAX_NOTE_LENGTH } from '../../utils/readingRules';
import { showToast } from '../../utils/toast';

export function ReadingFormScreen({ navigation, route }: ScreenProps<'ReadingForm'>) {
  const { reading: original, kind: initialKind = original?.kind ?? 'glucose' } = route.params ?? {};
  const isNew = original === undefined;
  const { t } = useTranslation();
  const [units, setUnits] = useState(useCurrentUser().units);
  const requestConfirmation = useConfirmation();
  const now = useNow();
  const enqueueOperation = useEnqueueOperation();
  // One id per form, so that a repeated submission cannot add a second reading.
  const [newId] = useState(() => randomUUID());
  const form = useForm<ReadingFormValues>({
    resolver: yupResolver(createReadingFormSchema(units)),
    defaultValues: getReadingFormDefaults(initialKind, units, original),
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const isFromOtherZone =
    !isNew && differsFromPhoneTime(original.measured_at, original.utc_offset_minutes);

  // The time follows the clock until the user sets it, since the form may stay open for hours.
  useEffect(() => {
    if (isNew && !form.getFieldState('measured_at').isDirty) {
      form.resetField('measured_at', { defaultValue: new Date(now) });
    }
  }, [form, isNew, now]);

  function handleKindChange(newKind: ReadingKind) {
    form.setValue('kind', newKind);
    form.clearErrors();
  }

  // From 20 to 33, the two units lead to opposite guidance.
  async function confirmUnits(glucoseText: string): Promise<boolean> {
    if (!form.getFieldState('glucose_mgdl').isDirty || !isPossiblyMmol(glucoseText, units)) {
      return true;
    }
    return requestConfirmation({
      title: t('readings.unitsCheck.title'),
      message: t('readings.unitsCheck.message', { value: glucoseText }),
      confirmLabel: t('readings.unitsCheck.confirm'),
      cancelLabel: t('readings.unitsCheck.cancel'),
    });
  }

  async function handleSubmit(values: ReadingFormValues) {
    if (values.kind === 'glucose' && !(await confirmUnits(values.glucose_mgdl))) {
      return;
    }
    const operation: Operation = isNew
      ? { type: 'createReading', reading: createReading(newId, values, units) }
      : { type: 'updateReading', reading: editReading(original, values, units) };
    if (!(await enqueueOperation(operation))) {
      return;
    }
    playSuccessHaptic();
    if (isNew && getGuidance(operation.reading, new Date()) !== null) {
      navigation.replace('ReadingDetail', { readingId: newId });
    } else {
      showToast({ tone: 'success', title: t('readings.form.saved') });
      navigation.goBack();
    }
  }

  return (
    <FormScreen
      title={t(isNew ? 'readings.form.addTitle' : 'readings.form.editTitle')}
      form={form}
      submitLabel={t('readings.form.save')}
      onSubmit={handleSubmit}
    >
      {isNew && (
        <SegmentedControl
          options={listKindOptions(readingKindValues)}
          value={kind}
          onChange={handleKindChange}
        />
      )}
      {kind === 'glucose' ? (
        <GlucoseFields form={form} autoFocus={isNew} units={units} onUnitsChange={setUnits} />
      ) : (
        <BloodPressureFields form={form} autoFocus={isNew} />
      )}
      <Card>
        <DateTimeField
          control={control}
          name="measured_at"
          label={t('readings.fields.measured_at')}
          hint={isFromOtherZone ? t('readings.form.phoneTimeHint') : undefined}
          mode="datetime"
          maximumDate={new Date(now)}
        />
        <TextField
          control={control}
          name="note"
          label={t('readings.fields.note')}
          placeholder={t(`readings.form.notePlaceholder.${kind}`)}
          isOptional
          multiline
          maxLength={MAX_NOTE_LENGTH}
        />
      </Card>
    </FormScreen>
  );
}
