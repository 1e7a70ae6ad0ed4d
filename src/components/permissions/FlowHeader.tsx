import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PermissionsFlow } from '../../hooks/usePermissionsFlow';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { IconButton, Logo, ProgressBar, Text } from '../ui';

interface FlowHeaderProps {
  flow: PermissionsFlow;
}

export function FlowHeader({ flow: { stepNumber, stepCount, goBack } }: FlowHeaderProps) {
  const { t } = useTranslation();
  const label = t('permissions.step', { current: stepNumber, total: stepCount });
  return (
    <View style={styles.header}>
      <View style={styles.slot}>
        {goBack ? (
          <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
        ) : (
          <Logo size={28} />
        )}
      </View>
      <View style={styles.progress}>
        <ProgressBar label={label} fraction={stepNumber / stepCount} />
      </View>
      <Text aria-hidden variant="caption" color="secondaryText">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  slot: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  progress: { flex: 1 },
});
