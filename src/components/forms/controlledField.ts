import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import type { FieldLabelProps } from './Field';

/** Binds a field component to the entry `name`, of type `Value`, of a react-hook-form form. */
export interface ControlledFieldProps<
  Fields extends FieldValues,
  Output,
  Value,
> extends FieldLabelProps {
  control: Control<Fields, unknown, Output>;
  name: FieldPathByValue<Fields, Value>;
}
