import { useController, type FieldValues } from 'react-hook-form';
import type { ControlledFieldProps } from './controlledField';
import { Field } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

export function TextField<Fields extends FieldValues, Output>(
  props: ControlledFieldProps<Fields, Output, string | undefined> & TextBoxProps,
) {
  const { control, name, label, hint, isOptional, ...inputProps } = props;
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  return (
    <Field label={label} hint={hint} isOptional={isOptional} error={fieldState.error?.message}>
      <TextBox
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        hasError={fieldState.invalid}
        {...inputProps}
      />
    </Field>
  );
}
