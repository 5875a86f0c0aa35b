import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { Field, type FieldProps } from './Field';

interface FormFieldProps<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shown when the form's schema refuses the field. Without it, the schema's message is. */
  whenInvalid?: string;
}

export function FormField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>
) {
  const { control, name, whenInvalid, error, ...rest } = props;

  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Field
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error ? (whenInvalid ?? fieldState.error.message) : error}
          {...rest}
        />
      )}
    />
  );
}
