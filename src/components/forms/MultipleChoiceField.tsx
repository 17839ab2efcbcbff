import { useController, type FieldValues } from 'react-hook-form';
import { Chip } from '../common/Chip';
import type { Option } from '../common/option';
import { Row } from '../common/Row';
import type { ControlledFieldProps } from './controlledField';
import { Field } from './Field';

export function MultipleChoiceField<Fields extends FieldValues, Output, Value>(
  props: ControlledFieldProps<Fields, Output, NoInfer<Value>[]> & { options: Option<Value>[] },
) {
  const { control, name, options, ...labelProps } = props;
  const { field, fieldState } = useController({ control, name });
  const values: Value[] = field.value;

  function toggleValue(value: Value) {
    field.onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  }

  return (
    <Field {...labelProps} error={fieldState.error?.message}>
      <Row canWrap>
        {options.map(({ value, label }) => (
          <Chip
            key={label}
            role="checkbox"
            label={label}
            isSelected={values.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </Row>
    </Field>
  );
}
