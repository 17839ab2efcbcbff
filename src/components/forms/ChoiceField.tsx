import { useController, type FieldValues } from 'react-hook-form';
import { Chip } from '../common/Chip';
import type { Option } from '../common/option';
import { Row } from '../common/Row';
import type { ControlledFieldProps } from './controlledField';
import { Field } from './Field';

/** One choice among a few options, all of them visible. */
export function ChoiceField<Fields extends FieldValues, Output, Value>(
  props: ControlledFieldProps<Fields, Output, NoInfer<Value> | undefined> & {
    options: Option<Value>[];
  },
) {
  const { control, name, options, ...labelProps } = props;
  const { field, fieldState } = useController({ control, name });

  return (
    <Field {...labelProps} error={fieldState.error?.message}>
      <Row canWrap role="radiogroup" aria-label={labelProps.label}>
        {options.map(({ value, label }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={value === field.value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </Row>
    </Field>
  );
}
