import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useIsRecording } from '../../hooks/useIsRecording';
import type { RecordControls } from '../../hooks/useRecordControls';
import type { RecordNotice } from '../../hooks/useNoticeFactory';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { spacing, videoColors } from '../../theme';
import { CaptureToggles } from './CaptureToggles';
import { FreeStoragePill } from './FreeStoragePill';
import { GpsPill } from './GpsPill';
import { HeaderButtons } from './HeaderButtons';
import { LoopPill } from './LoopPill';
import { NoticeStack } from './NoticeStack';
import { PhasePill } from './PhasePill';
import { ProtectButton } from './ProtectButton';
import { RecordButton } from './RecordButton';
import { SpeedReadout } from './SpeedReadout';

/** A window whose shorter side is under this has no room for the large speed. */
const MIN_LARGE_SPEED_SIDE = 360;
/** A shorter portrait window has no room for a notice and three rows of controls. */
const MIN_REGULAR_HEIGHT = 700;

interface RecordOverlayProps {
  controls: RecordControls;
  notices: readonly RecordNotice[];
  onDim: () => void;
}

/** Everything that is drawn over the camera, arranged for the window's orientation. */
export function RecordOverlay({ controls, notices, onDim }: RecordOverlayProps) {
  const insets = useScreenInsets();
  const { width, height } = useWindowDimensions();
  const isLandscape = useIsLandscape();
  const isRecording = useIsRecording();
  const isShort = height < MIN_REGULAR_HEIGHT;

  const padding = {
    paddingTop: insets.top + spacing.ms,
    paddingBottom: Math.max(insets.bottom, spacing.md),
    paddingLeft: insets.left + spacing.md,
    paddingRight: Math.max(insets.right, spacing.md),
  };
  const headerButtons = <HeaderButtons onDim={isRecording ? onDim : undefined} />;
  const recordButton = <RecordButton onPress={controls.toggleRecording} />;
  const protectBar = <ProtectButton shape="bar" onPress={controls.protectSegments} />;
  const gpsPill = <GpsPill onAllowLocation={() => controls.allowPermission('location')} />;
  const telemetry = (
    <View style={[styles.telemetry, !isLandscape && styles.spread]}>
      <SpeedReadout size={Math.min(width, height) < MIN_LARGE_SPEED_SIDE ? 'regular' : 'large'} />
      <View style={styles.loop}>
        <LoopPill />
      </View>
    </View>
  );

  return (
    <>
      <LinearGradient
        colors={[videoColors.gradientEnd, videoColors.gradientStart]}
        style={[styles.shade, styles.topShade, { height: insets.top + spacing.xxl }]}
      />
      <LinearGradient
        colors={[videoColors.gradientStart, videoColors.panel, videoColors.gradientEnd]}
        locations={[0, 0.65, 1]}
        style={[styles.shade, styles.bottomShade]}
      />
      {isLandscape ? (
        <View style={[styles.landscape, padding]}>
          <View style={styles.column}>
            <View style={styles.pills}>
              <PhasePill />
              {gpsPill}
              <FreeStoragePill />
            </View>
            <NoticeStack notices={notices} />
            {telemetry}
          </View>
          <View style={styles.sideColumn}>
            {headerButtons}
            {recordButton}
            <View style={styles.sideSlot}>
              {isRecording ? (
                <ProtectButton shape="square" onPress={controls.protectSegments} />
              ) : (
                <CaptureToggles controls={controls} />
              )}
            </View>
          </View>
        </View>
      ) : (
        <View style={[styles.column, padding]}>
          <View style={[styles.header, styles.spread]}>
            <PhasePill />
            {headerButtons}
          </View>
          <View style={styles.pills}>
            {gpsPill}
            <FreeStoragePill />
          </View>
          <NoticeStack notices={notices} />
          {(isRecording || !isShort || notices.length === 0) && telemetry}
          {isRecording && isShort ? (
            <View style={styles.compactRow}>
              <View style={styles.column}>{protectBar}</View>
              {recordButton}
            </View>
          ) : (
            <>
              {isRecording && protectBar}
              <View style={styles.captureRow}>
                <CaptureToggles controls={controls}>{recordButton}</CaptureToggles>
              </View>
            </>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shade: { position: 'absolute', left: 0, right: 0 },
  topShade: { top: 0, opacity: 0.7 },
  bottomShade: { bottom: 0, height: '52%' },
  landscape: { flex: 1, flexDirection: 'row', gap: spacing.ms },
  column: { flex: 1, gap: spacing.sm },
  spread: { justifyContent: 'space-between' },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  pills: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  telemetry: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.ms },
  loop: { flexShrink: 1, flexDirection: 'row', marginBottom: spacing.xs + 2 },
  compactRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  captureRow: { marginTop: spacing.sm },
  sideColumn: { width: 124, alignItems: 'center', justifyContent: 'space-between' },
  // A fixed height keeps Start and Stop under the same thumb.
  sideSlot: { alignSelf: 'stretch', height: 96, alignItems: 'center', justifyContent: 'flex-end' },
});
