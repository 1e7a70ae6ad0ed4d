import { type Control, Controller, type FieldValues, type Path } from 'react-hook-form';

import { TextField, type TextFieldProps } from '../ui';

const INPUT_PROPS_BY_KIND = {
  email: { inputMode: 'email', autoComplete: 'email', textContentType: 'username' },
  currentPassword: { isPassword: true, autoComplete: 'current-password' },
  newPassword: { isPassword: true, autoComplete: 'new-password' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
} satisfies Record<string, Partial<TextFieldProps>>;

interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: Path<Values>;
  /** Selects the keyboard and the autofill hint. */
  kind: keyof typeof INPUT_PROPS_BY_KIND;
  onEdit: () => void;
}

export function FormField<Values extends FieldValues>({
  control,
  name,
  kind,
  onEdit,
  returnKeyType = 'go',
  ...fieldProps
}: FormFieldProps<Values>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field }) => (
        <TextField
          {...INPUT_PROPS_BY_KIND[kind]}
          {...fieldProps}
          ref={field.ref}
          value={field.value}
          returnKeyType={returnKeyType}
          submitBehavior={returnKeyType === 'next' ? 'submit' : 'blurAndSubmit'}
          onBlur={field.onBlur}
          onChangeText={(text) => {
            field.onChange(text);
            onEdit();
          }}
        />
      )}
    />
  );
}
