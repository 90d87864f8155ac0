import type { ReactNode } from 'react';
import { useController, type FieldError } from 'react-hook-form';
import { i18n } from '../i18n';
import { form } from '../i18n/messages';
import { AmountField, type AmountFieldProps } from './AmountField';
import type { Option } from './OptionRow';
import { SelectField } from './SelectField';
import { TextField, type TextFieldProps } from './TextField';

// These components read their value from the enclosing react-hook-form `FormProvider`.

function isFormErrorKey(message: string): message is keyof typeof form.es {
  return message in form.es;
}

export function translateFieldError(error: FieldError | undefined): string | undefined {
  const message = error?.message;
  return message && i18n.t(`form.${isFormErrorKey(message) ? message : 'required'}`);
}

export function FormTextField({ name, ...props }: TextFieldProps & { name: string }): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={translateFieldError(fieldState.error)}
      {...props}
    />
  );
}

export function FormAmountField({
  name,
  ...props
}: Omit<AmountFieldProps, 'value' | 'onChangeText'> & { name: string }): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name });
  return (
    <AmountField
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={translateFieldError(fieldState.error)}
      {...props}
    />
  );
}

export function FormSelectField({
  name,
  ...props
}: {
  name: string;
  label: string;
  options: Option<string>[];
}): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ name });
  return (
    <SelectField
      value={value}
      onChange={onChange}
      error={translateFieldError(fieldState.error)}
      {...props}
    />
  );
}
