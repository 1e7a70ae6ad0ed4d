import { useEffect } from 'react';
import { AccessibilityInfo, Animated, Platform, StyleSheet } from 'react-native';

import type { RecordNotice } from '../../hooks/useNoticeFactory';
import { useTheme } from '../../hooks/useTheme';
import { useTransitionValue } from '../../hooks/useTransitionValue';
import { toneColorNames } from '../../theme';
import { Banner } from '../ui';

interface NoticeCardProps {
  notice: RecordNotice;
}

/** An opaque, outlined banner, which stays legible over the camera. */
export function NoticeCard({ notice }: NoticeCardProps) {
  const { colors } = useTheme();
  const opacity = useTransitionValue(1, 0);
  const { icon, tone, title, body, action, onDismiss } = notice;
  const borderColor = colors[toneColorNames[tone].foreground];

  useEffect(() => {
    // iOS has no live regions; Android reads the banner's.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Animated.View style={{ opacity }}>
      <Banner
        icon={icon}
        tone={tone}
        title={title}
        titleVariant="body"
        message={body}
        action={action && { ...action, variant: 'tinted' }}
        onDismiss={onDismiss}
        style={[styles.banner, { borderColor, backgroundColor: colors.surface }]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: { borderWidth: 1 },
});
