import { useSelector } from '@legendapp/state/react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useProtectedUpload } from '../../hooks/useProtectedUpload';
import { useServices } from '../../hooks/useServices';
import type { LiveProtection } from '../../services/recording/types';
import { spacing } from '../../theme';
import { InlineError } from '../ui';
import { ActionPill } from './ActionPill';
import { StatusPill } from './StatusPill';

interface ProtectionPillsProps {
  protection: LiveProtection;
}

/** What the trip in progress has protected. Upload now states its size, so it needs no dialog. */
export function ProtectionPills({ protection }: ProtectionPillsProps) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { protectedCount, waitingBytes, upload } = useProtectedUpload(protection);
  const { protectionNotice$ } = useServices().recording;
  // The notice says the same, and both together would cover the road on a small screen.
  const isNoticeShown = useSelector(() => protectionNotice$.get() !== null);
  if (protectedCount === 0 || isNoticeShown) return null;

  const impactCount = protection.impacts.length;
  const label = [
    ...(impactCount > 0 ? [t('record.protection.impactCount', { count: impactCount })] : []),
    t('record.protection.clipCount', { count: protectedCount }),
  ].join(' · ');

  return (
    <View style={styles.pills}>
      <StatusPill icon="lock-closed" iconColor="warning" label={label} />
      {waitingBytes > 0 && (
        <ActionPill
          icon="cloud-upload"
          iconColor="primaryText"
          label={t('record.protection.uploadNow', { size: formatBytes(waitingBytes) })}
          onPress={upload.run}
        />
      )}
      <InlineError message={upload.errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding holds the touch target of ActionPill, which a scroll view would clip.
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingVertical: 6,
    alignItems: 'center',
  },
});
