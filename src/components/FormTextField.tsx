import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { useValidationMessage } from '../hooks/useErrorMessage';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Replaces the standard text for the schema's `ValidationCode`. */
  invalidMessage?: string;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  error,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const getValidationMessage = useValidationMessage();
  return (
    <TextField
      {...textFieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={
        fieldState.error
          ? (invalidMessage ?? getValidationMessage(fieldState.error.message))
          : error
      }
    />
  );
}
