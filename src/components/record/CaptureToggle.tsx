import { StyleSheet, View } from 'react-native';

import { useIsRecording } from '../../hooks/useIsRecording';
import { radii, spacing, videoColors } from '../../theme';
import { Icon, type IconName, Text, Touchable } from '../ui';
import { OVERLAY_MAX_FONT_SCALE } from './overlayMetrics';

interface CaptureToggleProps {
  icon: IconName;
  caption: string;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
}

/** A camera or audio choice, which cannot change during a recording. */
export function CaptureToggle({ icon, caption, label, onPress }: CaptureToggleProps) {
  const isRecording = useIsRecording();
  return (
    <Touchable aria-label={label} isDisabled={isRecording} onPress={onPress} style={styles.toggle}>
      <View style={styles.circle}>
        <Icon name={icon} size={24} color="onPrimary" />
      </View>
      <Text
        variant="caption"
        color="onPrimary"
        align="center"
        maxFontSizeMultiplier={OVERLAY_MAX_FONT_SCALE}
      >
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { flex: 1, alignItems: 'center', gap: spacing.xs },
  circle: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: videoColors.track,
    borderRadius: radii.full,
    backgroundColor: videoColors.panel,
  },
});
