import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Option } from '../common/option';
import type { ControlledFieldProps } from './controlledField';
import { Field } from './Field';
import { PickerValue } from './PickerValue';
import { Select } from './Select';

export function SelectField<Fields extends FieldValues, Output>(
  props: ControlledFieldProps<Fields, Output, string | undefined> & { options: Option<string>[] },
) {
  const { control, name, options, ...labelProps } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const placeholder = { value: '', label: t('common.choose') };
  const selected = options.find((option) => option.value === field.value) ?? placeholder;
  const isPlaceholder = selected === placeholder;

  return (
    <Field {...labelProps} error={fieldState.error?.message}>
      <Select
        label={labelProps.label}
        options={isPlaceholder ? [placeholder, ...options] : options}
        value={selected.value}
        onChange={(value) => field.onChange(value || undefined)}
      >
        <PickerValue
          text={selected.label}
          isPlaceholder={isPlaceholder}
          hasError={fieldState.invalid}
        />
      </Select>
    </Field>
  );
}
