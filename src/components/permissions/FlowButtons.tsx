import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLandscape } from '../../hooks/useIsLandscape';
import type { PermissionsFlow } from '../../hooks/usePermissionsFlow';
import { spacing } from '../../theme';
import { Button, type ButtonProps } from '../ui';

interface FlowButtonsProps {
  flow: PermissionsFlow;
}

export function FlowButtons({ flow }: FlowButtonsProps) {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  const { step, isBusy } = flow;

  /** The main action comes first. */
  function getActions(): ButtonProps[] {
    const next = { label: t('common.continue'), onPress: flow.passStep };
    const skip = { label: t('permissions.skip'), onPress: flow.passStep };
    const openSettings = { label: t('permissions.openSettings'), onPress: flow.openSystemSettings };

    if (step === 'mobileData') {
      const isDisabled = flow.isCellularAllowed === null;
      return [{ label: t('permissions.finish'), isBusy, isDisabled, onPress: flow.finishFlow }];
    }
    if (step === 'dailyDriving') return [next];
    // No API reports the exemption, so the driver confirms it by continuing.
    if (step === 'battery') {
      return flow.hasRequested
        ? [next, openSettings]
        : [{ ...openSettings, onPress: flow.requestStep }, skip];
    }
    const allow = { label: t(`permissions.${step}.allow`), isBusy, onPress: flow.requestStep };
    if (!flow.isRefused) return [allow, skip];
    if (step === 'camera') return [openSettings, skip];
    return [next, flow.isBlocked ? openSettings : allow];
  }

  return (
    <View style={[styles.buttons, isLandscape && styles.row]}>
      {getActions().map((action, index) => (
        <Button
          key={index}
          variant={index === 0 ? 'primary' : 'ghost'}
          style={isLandscape && styles.fill}
          {...action}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The main action stays at the bottom, under the same thumb at every step.
  buttons: { flexDirection: 'column-reverse', gap: spacing.xs },
  row: { flexDirection: 'row-reverse' },
  fill: { flex: 1 },
});
