import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, type Path, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ZodType } from 'zod';

import type { ErrorKey } from '../i18n/errorKeys';
import type { FieldErrorCode } from '../services/auth/schemas';
import { useAsyncAction } from './useAsyncAction';

/** The field under which each refusal of the server is shown; others go above the button. */
const FIELD_BY_ERROR_KEY: Partial<Record<ErrorKey, string>> = {
  invalid_email: 'email',
  email_already_registered: 'email',
  invalid_credentials: 'password',
  invalid_reset_code: 'code',
};

interface AuthFormOptions<Values extends FieldValues> {
  schema: ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  onSubmit: (values: Values) => Promise<void>;
}

export function useAuthForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: AuthFormOptions<Values>) {
  const { t } = useTranslation();
  const { control, formState, getFieldState, getValues, handleSubmit, setFocus } = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const submission = useAsyncAction(onSubmit);
  const refusedField = submission.errorCode && FIELD_BY_ERROR_KEY[submission.errorCode];
  const isRefusalInField = typeof refusedField === 'string' && refusedField in defaultValues;

  /** The props of the `FormField` for `name`. */
  function getFieldProps(name: Path<Values>) {
    const code = getFieldState(name, formState).error?.message as FieldErrorCode | undefined;
    const refusal = refusedField === name ? submission.errorMessage : null;
    return {
      control,
      name,
      errorMessage: code ? t(`auth.fieldErrors.${code}`) : refusal,
      onEdit: submission.clearError,
    };
  }

  return {
    getFieldProps,
    getValues,
    setFocus,
    submit: () => void handleSubmit((values) => submission.run(values))(),
    isBusy: submission.isBusy,
    errorMessage: isRefusalInField ? null : submission.errorMessage,
  };
}
