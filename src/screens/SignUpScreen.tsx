import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FormField } from '../components/account/FormField';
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
      <FormField
        {...form.getFieldProps('email')}
        kind="email"
        label={t('auth.email')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        {...form.getFieldProps('password')}
        kind="newPassword"
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
        onSubmitEditing={form.submit}
      />
      <InlineError message={form.errorMessage} />
      <Button label={t('auth.signUp.submit')} isBusy={form.isBusy} onPress={form.submit} />
      <LegalLinks />
    </FormScreen>
  );
}
