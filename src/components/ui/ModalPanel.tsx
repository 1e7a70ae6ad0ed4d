import type { ReactNode } from 'react';
import { Animated, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../hooks/useTheme';
import { useTransitionValue } from '../../hooks/useTransitionValue';
import { radii, spacing } from '../../theme';
import { WindowModal } from './WindowModal';

interface ModalPanelProps {
  label: string;
  position: 'center' | 'bottom';
  onClose: () => void;
  children: ReactNode;
  /** Stays in view while `children` scroll. */
  footer?: ReactNode;
}

/**
 * A scrollable panel over a scrim, open while mounted. It animates its own entry and has no exit
 * animation, because iOS refuses to present a modal while another one is still animating out.
 */
export function ModalPanel({ label, position, onClose, children, footer }: ModalPanelProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const entry = useTransitionValue(1, 0);
  const translateY = entry.interpolate({ inputRange: [0, 1], outputRange: [spacing.lg, 0] });

  return (
    <WindowModal transparent aria-label={label} onRequestClose={onClose}>
      <Animated.View
        style={[
          styles.scrim,
          styles[position],
          {
            opacity: entry,
            backgroundColor: colors.scrim,
            paddingTop: insets.top + spacing.md,
            paddingBottom: Math.max(insets.bottom, spacing.ms),
          },
        ]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            {
              backgroundColor: colors.surface,
              borderColor: colors.outline,
              transform: [{ translateY }],
            },
          ]}
        >
          <ScrollView bounces={false}>{children}</ScrollView>
          {footer}
        </Animated.View>
        <View aria-hidden style={styles.backdrop}>
          <Pressable tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        </View>
      </Animated.View>
    </WindowModal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center' },
  center: { justifyContent: 'center', paddingHorizontal: spacing.md },
  bottom: { justifyContent: 'flex-end', paddingHorizontal: spacing.sm },
  backdrop: { position: 'absolute', inset: 0 },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    borderWidth: 1,
    borderRadius: radii.lg,
    overflow: 'hidden',
  },
});
