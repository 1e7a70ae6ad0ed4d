import { useSelector } from '@legendapp/state/react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useLocale } from '../../hooks/useLocale';
import type { Playback } from '../../hooks/usePlayback';
import { useTheme } from '../../hooks/useTheme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { ActionSheet, IconButton, Text, Touchable } from '../ui';

const PLAYBACK_RATES = [0.25, 0.5, 1, 1.5, 2];
const PLAY_BUTTON_SIZE = 52;

interface TransportControlsProps {
  playback: Playback;
  isFullScreen: boolean;
  onToggleFullScreen: () => void;
}

export function TransportControls({
  playback,
  isFullScreen,
  onToggleFullScreen,
}: TransportControlsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const locale = useLocale();
  const { formatTimer } = useFormatters();
  const [isRateSheetVisible, setIsRateSheetVisible] = useState(false);
  const { timeMs$, range, segment, previousSegment, nextSegment, isPlaying } = playback;
  const position = useSelector(() => formatTimer(timeMs$.get() - range.startMs));
  const formatRate = (rate: number) => `${rate.toLocaleString(locale)}×`;

  return (
    <View style={styles.row}>
      <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.2} style={styles.side}>
        {position} / {formatTimer(segment.durationMs)}
      </Text>
      <IconButton
        icon="play-skip-back"
        label={t('playback.previous')}
        isDisabled={!previousSegment}
        onPress={() => previousSegment && playback.seekSegment(previousSegment)}
      />
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        color="onPrimary"
        label={t(isPlaying ? 'playback.pause' : 'playback.play')}
        isDisabled={!playback.canPlay}
        onPress={playback.togglePlaying}
        style={[styles.playButton, { backgroundColor: colors.primary }]}
      />
      <IconButton
        icon="play-skip-forward"
        label={t('playback.next')}
        isDisabled={!nextSegment}
        onPress={() => nextSegment && playback.seekSegment(nextSegment)}
      />
      <View style={[styles.side, styles.options]}>
        <Touchable
          aria-label={`${t('playback.rate')}, ${formatRate(playback.playbackRate)}`}
          onPress={() => setIsRateSheetVisible(true)}
          style={styles.rateButton}
        >
          <Text variant="label" color="secondaryText" isBold maxFontSizeMultiplier={1.2}>
            {formatRate(playback.playbackRate)}
          </Text>
        </Touchable>
        <IconButton
          icon={isFullScreen ? 'contract' : 'expand'}
          iconSize={20}
          color="secondaryText"
          label={t(isFullScreen ? 'playback.exitFullScreen' : 'playback.enterFullScreen')}
          onPress={onToggleFullScreen}
          style={styles.edgeButton}
        />
      </View>
      {isRateSheetVisible && (
        <ActionSheet
          title={t('playback.rate')}
          options={PLAYBACK_RATES.map((rate) => ({
            label: formatRate(rate),
            isSelected: rate === playback.playbackRate,
            onPress: () => playback.setPlaybackRate(rate),
          }))}
          onClose={() => setIsRateSheetVisible(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1 },
  options: { flexDirection: 'row', justifyContent: 'flex-end' },
  playButton: { width: PLAY_BUTTON_SIZE, height: PLAY_BUTTON_SIZE, borderRadius: radii.full },
  rateButton: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Aligns the glyph, not its touch area, with the end of the graph.
  edgeButton: { marginRight: -spacing.ms },
});
