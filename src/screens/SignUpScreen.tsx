import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CredentialFields } from '../components/account/CredentialFields';
import { FormScreen } from '../components/account/FormScreen';
import { GoogleSection } from '../components/account/GoogleSection';
import { LegalLinks } from '../components/account/LegalLinks';
import { Button, InlineError } from '../components/ui';
import { useAuthForm } from '../hooks/useAuthForm';
import { useServices } from '../hooks/useServices';
import { signUpSchema } from '../services/auth/schemas';

export function SignUpScreen() {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { auth } = useServices();
  const form = useAuthForm({
    schema: signUpSchema,
    defaultValues: { email, password: '' },
    onSubmit: (values) => auth.signUp(values),
  });

  return (
    <FormScreen title={t('auth.signUp.title')} message={t('auth.signUp.message')}>
      <GoogleSection isDisabled={form.isBusy} />
      <CredentialFields form={form} passwordKind="newPassword" />
      <InlineError message={form.errorMessage} />
      <Button label={t('auth.signUp.submit')} isBusy={form.isBusy} onPress={form.submit} />
      <LegalLinks />
    </FormScreen>
  );
}
