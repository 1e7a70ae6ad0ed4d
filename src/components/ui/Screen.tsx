import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { useScreenInsets } from '../../hooks/useScreenInsets';
import { useTheme } from '../../hooks/useTheme';
import { MAX_CONTENT_WIDTH, spacing } from '../../theme';
import { getInsetPadding } from '../../utils/insetPadding';

interface ScreenProps {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content, padded like it. */
  footer?: ReactNode;
  /** False gives an unpadded column for a list that scrolls itself. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A centred column inside the safe area and above the keyboard. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  contentStyle,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useScreenInsets();
  // Scrolling content passes under the home indicator; fixed content stops above it.
  const scrollInset = isScrollable && !footer ? insets.bottom : 0;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // On iOS the scroll view makes room itself, which also scrolls to the focused field.
      enabled={Platform.OS === 'android'}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View
        style={[styles.fill, getInsetPadding({ ...insets, bottom: insets.bottom - scrollInset })]}
      >
        {header && <View style={styles.column}>{header}</View>}
        {isScrollable ? (
          <ScrollView
            // Lets a hardware keyboard scroll content that has no control in it.
            tabIndex={0}
            automaticallyAdjustKeyboardInsets
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.column,
              styles.scrollContent,
              { paddingBottom: scrollInset + spacing.md },
              contentStyle,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill, contentStyle]}>{children}</View>
        )}
        {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  scrollContent: { flexGrow: 1, gap: spacing.ms, paddingHorizontal: spacing.md },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.ms },
});
