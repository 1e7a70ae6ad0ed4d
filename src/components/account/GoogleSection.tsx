import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { Banner, Divider, InlineError, Text } from '../ui';
import { GoogleButton } from './GoogleButton';

interface GoogleSectionProps {
  isDisabled: boolean;
}

/** Draws nothing in a build without Google sign-in. */
export function GoogleSection({ isDisabled }: GoogleSectionProps) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const signIn = useAsyncAction(() => auth.signInWithGoogle());
  if (!auth.isGoogleSignInAvailable) return null;

  return (
    <>
      <GoogleButton isBusy={signIn.isBusy} isDisabled={isDisabled} onPress={signIn.run} />
      {signIn.errorCode === 'google_cancelled' ? (
        <Banner tone="neutral" message={t('errors.google_cancelled')} />
      ) : (
        <InlineError message={signIn.errorMessage} />
      )}
      <View style={styles.separator}>
        <Divider style={styles.line} />
        <Text variant="caption" color="secondaryText">
          {t('auth.or')}
        </Text>
        <Divider style={styles.line} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  line: { flex: 1 },
});
