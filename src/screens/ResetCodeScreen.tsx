import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '../components/account/FormField';
import { FormScreen } from '../components/account/FormScreen';
import { Banner, Button, InlineError } from '../components/ui';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useAuthForm } from '../hooks/useAuthForm';
import { useServices } from '../hooks/useServices';
import { resetCodeSchema } from '../services/auth/schemas';

export function ResetCodeScreen() {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { auth } = useServices();
  const [isResent, setIsResent] = useState(false);
  const resend = useAsyncAction(async () => {
    setIsResent(false);
    await auth.requestPasswordReset({ email });
    setIsResent(true);
  });
  const form = useAuthForm({
    schema: resetCodeSchema,
    defaultValues: { code: '', password: '' },
    onSubmit(values) {
      setIsResent(false);
      return auth.confirmPasswordReset({ email, ...values });
    },
  });

  if (!email) return <Redirect href="/reset-password" />;
  return (
    <FormScreen title={t('auth.resetCode.title')} message={t('auth.resetCode.message', { email })}>
      <FormField
        {...form.getFieldProps('code')}
        kind="code"
        label={t('auth.resetCode.code')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        {...form.getFieldProps('password')}
        kind="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
        onSubmitEditing={form.submit}
      />
      <InlineError message={form.errorMessage} />
      <Button label={t('auth.resetCode.submit')} isBusy={form.isBusy} onPress={form.submit} />
      <InlineError message={resend.errorMessage} />
      {isResent && <Banner tone="success" message={t('auth.resetCode.resent')} />}
      <Button
        variant="ghost"
        label={t('auth.resetCode.resend')}
        isBusy={resend.isBusy}
        onPress={resend.run}
      />
    </FormScreen>
  );
}
