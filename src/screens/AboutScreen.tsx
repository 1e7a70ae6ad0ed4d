import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconTile, Logo, Screen, SectionLabel, StackHeader, Text } from '../components/ui';
import { useServices } from '../hooks/useServices';
import { spacing } from '../theme';

const STEPS = [
  { name: 'seal', icon: 'finger-print' },
  { name: 'confirm', icon: 'time-outline' },
  { name: 'protect', icon: 'lock-closed-outline' },
  { name: 'share', icon: 'shield-checkmark-outline' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const { appVersion } = useServices().platform.deviceInfo;

  return (
    <Screen header={<StackHeader title={t('about.title')} />}>
      <View style={styles.brand}>
        <Logo size={80} />
        <Text variant="title">{t('common.appName')}</Text>
        <Text variant="label" color="secondaryText">
          {t('about.version', { version: appVersion })}
        </Text>
      </View>
      <SectionLabel>{t('about.howItWorks')}</SectionLabel>
      <Card variant="list">
        {STEPS.map(({ name, icon }) => (
          <View key={name} style={styles.step}>
            <IconTile icon={icon} />
            <View style={styles.stepTexts}>
              <Text isBold>{t(`about.steps.${name}.title`)}</Text>
              <Text variant="label" color="secondaryText">
                {t(`about.steps.${name}.description`)}
              </Text>
            </View>
          </View>
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.md },
  step: { flexDirection: 'row', gap: spacing.ms, padding: spacing.md },
  stepTexts: { flex: 1, gap: 2 },
});
