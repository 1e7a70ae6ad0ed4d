import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { type IconName, ListRow, ProgressBar } from '../ui';

interface UsageRowProps {
  icon: IconName;
  title: string;
  usedBytes: number;
  totalBytes: number;
  /** Follows the figures. */
  remark?: string;
  isWarning?: boolean;
  onPress?: () => void;
}

export function UsageRow({ usedBytes, totalBytes, remark, isWarning, ...rowProps }: UsageRowProps) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const usage = t('settings.usage', {
    used: formatBytes(usedBytes),
    total: formatBytes(totalBytes),
  });

  return (
    <ListRow
      {...rowProps}
      tone={isWarning ? 'warning' : 'primary'}
      description={remark ? `${usage} · ${remark}` : usage}
    >
      <View aria-hidden style={styles.bar}>
        <ProgressBar
          label={usage}
          fraction={usedBytes / totalBytes}
          color={isWarning ? 'warning' : 'indicator'}
        />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: spacing.xs },
});
