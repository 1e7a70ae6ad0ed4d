import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Card, Screen, StackHeader, Text } from '../ui';

interface LegalDocumentProps {
  name: 'privacy' | 'terms';
}

export function LegalDocument({ name }: LegalDocumentProps) {
  const { t } = useTranslation();
  const sections: Record<string, { title: string; body: string }> = t(`legal.${name}.sections`, {
    returnObjects: true,
  });

  return (
    <Screen header={<StackHeader title={t(`legal.${name}.title`)} />}>
      <Card>
        <Text>{t(`legal.${name}.summary`)}</Text>
      </Card>
      {Object.values(sections).map(({ title, body }) => (
        <View key={title} style={styles.section}>
          <Text role="heading" isBold>
            {title}
          </Text>
          <Text variant="label" color="secondaryText" selectable style={styles.body}>
            {body}
          </Text>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, marginTop: spacing.sm },
  body: { lineHeight: 22 },
});
