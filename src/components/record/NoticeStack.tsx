import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLiveProtection } from '../../hooks/useLiveProtection';
import type { RecordNotice } from '../../hooks/useNoticeFactory';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Touchable } from '../ui';
import { NoticeCard } from './NoticeCard';
import { ProtectionPills } from './ProtectionPills';
import { StatusPill } from './StatusPill';

interface NoticeStackProps {
  notices: readonly RecordNotice[];
}

/** Fills the space between the controls. It shows one notice, so the road stays in view. */
export function NoticeStack({ notices }: NoticeStackProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const protection = useLiveProtection();
  const hiddenCount = notices.length - 1;
  if (isExpanded && hiddenCount < 1) setIsExpanded(false);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      tabIndex={notices.length > 0 ? 0 : -1}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {notices.slice(0, isExpanded ? undefined : 1).map((notice) => (
        <View key={notice.id} style={styles.notice}>
          <NoticeCard notice={notice} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <Touchable onPress={() => setIsExpanded(!isExpanded)} style={styles.toggle}>
          <StatusPill
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={
              isExpanded ? t('record.notice.less') : t('record.notice.more', { count: hiddenCount })
            }
          />
        </Touchable>
      )}
      {protection && <ProtectionPills protection={protection} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: { gap: spacing.sm },
  notice: { maxWidth: 440 },
  toggle: {
    alignSelf: 'flex-start',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginTop: -6,
  },
});
