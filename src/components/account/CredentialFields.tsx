import { useTranslation } from 'react-i18next';

import type { useAuthForm } from '../../hooks/useAuthForm';
import type { SignInInput } from '../../services/auth/schemas';
import { FormField } from './FormField';

interface CredentialFieldsProps {
  form: ReturnType<typeof useAuthForm<SignInInput>>;
  passwordKind: 'currentPassword' | 'newPassword';
}

export function CredentialFields({ form, passwordKind }: CredentialFieldsProps) {
  const { t } = useTranslation();

  return (
    <>
      <FormField
        {...form.getFieldProps('email')}
        kind="email"
        label={t('auth.email')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        {...form.getFieldProps('password')}
        kind={passwordKind}
        label={t('auth.password')}
        hint={passwordKind === 'newPassword' ? t('auth.passwordHint') : undefined}
        onSubmitEditing={form.submit}
      />
    </>
  );
}
