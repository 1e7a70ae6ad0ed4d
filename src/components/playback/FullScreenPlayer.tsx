import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeContext } from '../../contexts/ThemeContext';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { spacing, videoColors } from '../../theme';
import { getInsetPadding } from '../../utils/insetPadding';
import { WindowModal } from '../ui';

interface FullScreenPlayerProps {
  stage: ReactNode;
  scrubber: ReactNode;
  controls: ReactNode;
  onClose: () => void;
}

/** A modal, so that Android's back button leaves full screen and not Playback. */
export function FullScreenPlayer({ stage, scrubber, controls, onClose }: FullScreenPlayerProps) {
  const { t } = useTranslation();
  const padding = getInsetPadding(useSafeAreaInsets());
  const isLandscape = useIsLandscape();

  return (
    <WindowModal aria-label={t('playback.enterFullScreen')} onRequestClose={onClose}>
      <StatusBar hidden />
      {/* Android mounts a modal outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.root, padding]}>
        <ThemeContext value="dark">
          {stage}
          <View style={[styles.bar, isLandscape && styles.landscapeBar]}>
            <View style={isLandscape && styles.half}>{scrubber}</View>
            <View style={isLandscape && styles.half}>{controls}</View>
          </View>
        </ThemeContext>
      </GestureHandlerRootView>
    </WindowModal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: videoColors.background },
  bar: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  landscapeBar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  half: { flex: 1 },
});
