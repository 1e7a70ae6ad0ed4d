import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Text } from '../ui';
import { TextLink } from './TextLink';

/** Sits at the bottom of the screen when there is room to spare. */
export function LegalLinks() {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <View style={styles.container}>
      <Text variant="caption" color="secondaryText" align="center">
        {t('auth.signUp.consent')}
      </Text>
      <View style={styles.links}>
        <TextLink
          isSubtle
          label={t('legal.privacy.title')}
          onPress={() => router.push('/privacy')}
        />
        <TextLink isSubtle label={t('legal.terms.title')} onPress={() => router.push('/terms')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: 'auto', marginBottom: -spacing.ms },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
});
