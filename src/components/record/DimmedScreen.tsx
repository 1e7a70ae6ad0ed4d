import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLandscape } from '../../hooks/useIsLandscape';
import type { RecordNotice } from '../../hooks/useNoticeFactory';
import { spacing, toneColorNames, videoColors } from '../../theme';
import { getInsetPadding } from '../../utils/insetPadding';
import { Icon, Text, Touchable, WindowModal } from '../ui';
import { PhasePill } from './PhasePill';
import { ProtectButton } from './ProtectButton';
import { SpeedReadout } from './SpeedReadout';

interface DimmedScreenProps {
  notice: RecordNotice | undefined;
  onProtect: () => void;
  onClose: () => void;
}

/** Black, over the tab bar too, so that the phone does not glare or reflect at night. */
export function DimmedScreen({ notice, onProtect, onClose }: DimmedScreenProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const padding = getInsetPadding(insets, spacing.md);

  return (
    <WindowModal
      backdropColor={videoColors.background}
      aria-label={t('record.dim.title')}
      onRequestClose={onClose}
    >
      <StatusBar hidden />
      <View style={styles.screen}>
        <Touchable aria-label={t('record.dim.end')} onPress={onClose} style={styles.backdrop} />
        <View style={[styles.content, isLandscape && styles.landscape, padding]}>
          <View style={styles.readouts}>
            <PhasePill />
            <SpeedReadout size="large" />
            {notice ? (
              <View accessible role="alert" style={styles.notice}>
                <Icon name={notice.icon} color={toneColorNames[notice.tone].foreground} />
                <Text isBold style={styles.noticeTitle}>
                  {notice.title}
                </Text>
              </View>
            ) : (
              <Text aria-hidden>{t('record.dim.end')}</Text>
            )}
          </View>
          <ProtectButton
            variant="outlined"
            shape={isLandscape ? 'square' : 'bar'}
            onPress={onProtect}
          />
        </View>
      </View>
    </WindowModal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: videoColors.background },
  backdrop: { position: 'absolute', inset: 0 },
  // The lowest opacity that keeps every text at a contrast of 4.5:1.
  content: { flex: 1, opacity: 0.62, pointerEvents: 'box-none' },
  landscape: { flexDirection: 'row', alignItems: 'flex-end' },
  readouts: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.ms,
    pointerEvents: 'none',
  },
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  noticeTitle: { flexShrink: 1 },
});
