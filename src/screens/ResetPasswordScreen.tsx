import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FormField } from '../components/account/FormField';
import { FormScreen } from '../components/account/FormScreen';
import { Button, InlineError } from '../components/ui';
import { useAuthForm } from '../hooks/useAuthForm';
import { useServices } from '../hooks/useServices';
import { resetRequestSchema } from '../services/auth/schemas';

export function ResetPasswordScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { auth } = useServices();
  const form = useAuthForm({
    schema: resetRequestSchema,
    defaultValues: { email },
    async onSubmit(values) {
      await auth.requestPasswordReset(values);
      router.push({ pathname: '/reset-code', params: values });
    },
  });

  return (
    <FormScreen title={t('auth.resetRequest.title')} message={t('auth.resetRequest.message')}>
      <FormField
        {...form.getFieldProps('email')}
        kind="email"
        label={t('auth.email')}
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      <InlineError message={form.errorMessage} />
      <Button label={t('auth.resetRequest.submit')} isBusy={form.isBusy} onPress={form.submit} />
    </FormScreen>
  );
}
