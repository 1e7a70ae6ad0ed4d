import { useSelector } from '@legendapp/state/react';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BrandHeader } from '../components/account/BrandHeader';
import { CredentialFields } from '../components/account/CredentialFields';
import { FormScreen } from '../components/account/FormScreen';
import { GoogleSection } from '../components/account/GoogleSection';
import { LegalLinks } from '../components/account/LegalLinks';
import { TextLink } from '../components/account/TextLink';
import { Banner, Button, InlineError, Text } from '../components/ui';
import { useAuthForm } from '../hooks/useAuthForm';
import { useServices } from '../hooks/useServices';
import { signInSchema } from '../services/auth/schemas';
import { spacing } from '../theme';

export function SignInScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { notice } = useLocalSearchParams<{ notice?: 'account_deleted' }>();
  const { auth } = useServices();
  const expiredUser = useSelector(() => (auth.isSessionExpired$.get() ? auth.user$.get() : null));
  const form = useAuthForm({
    schema: signInSchema,
    defaultValues: { email: expiredUser?.email ?? '', password: '' },
    onSubmit: (values) => auth.signIn(values),
  });

  const introduction = expiredUser
    ? { title: t('auth.expired.title'), message: t('auth.expired.message') }
    : {
        brandHeader: <BrandHeader />,
        title: t('auth.headline'),
        titleAccent: t('auth.headlineAccent'),
        message: t('auth.tagline'),
      };

  function openWithEmail(pathname: '/sign-up' | '/reset-password') {
    router.push({ pathname, params: { email: form.getValues('email') } });
  }

  return (
    <FormScreen {...introduction}>
      {notice === 'account_deleted' && <Banner tone="success" message={t('auth.accountDeleted')} />}
      <GoogleSection isDisabled={form.isBusy} />
      <CredentialFields form={form} passwordKind="currentPassword" />
      <TextLink
        label={t('auth.forgotPassword')}
        onPress={() => openWithEmail('/reset-password')}
        style={styles.forgotLink}
      />
      <InlineError message={form.errorMessage} />
      <Button label={t('auth.signIn')} isBusy={form.isBusy} onPress={form.submit} />
      {!expiredUser && (
        <View style={styles.signUpPrompt}>
          <Text variant="label" color="secondaryText">
            {t('auth.newHere')}
          </Text>
          <TextLink
            isBold
            label={t('auth.createAnAccount')}
            onPress={() => openWithEmail('/sign-up')}
          />
        </View>
      )}
      <LegalLinks />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  forgotLink: { alignSelf: 'flex-end', marginTop: -spacing.ms, marginBottom: -spacing.sm },
  signUpPrompt: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs + 2,
    marginTop: -spacing.sm,
  },
});
