import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { FlowStep } from '../../hooks/usePermissionsFlow';
import { spacing } from '../../theme';
import { Text } from '../ui';

interface StepIntroProps {
  step: FlowStep;
}

export function StepIntro({ step }: StepIntroProps) {
  const { t } = useTranslation();
  const title = t(`permissions.${step}.title`);
  // The route does not change between steps, so nothing else tells a screen reader.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <View style={styles.intro}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="secondaryText">{t(`permissions.${step}.body`)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, paddingVertical: spacing.sm },
});
