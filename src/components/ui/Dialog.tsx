import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { InlineError } from './InlineError';
import { ModalPanel } from './ModalPanel';
import { PanelHeading } from './PanelHeading';

/** In a shorter window, the icon would push the closing button out of view. */
const MIN_HEIGHT_FOR_ICON = 600;

interface DialogProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  errorMessage?: string | null;
  /** Stacked above the closing button. The dialog cannot be closed while one is busy. */
  actions?: ButtonProps[];
  /** The label of the closing button: "Cancel" by default, and null for no such button. */
  closeLabel?: string | null;
  onClose: () => void;
  children?: ReactNode;
}

/** Open while mounted. */
export function Dialog({
  title,
  message,
  icon,
  tone,
  errorMessage,
  actions = [],
  closeLabel,
  onClose,
  children,
}: DialogProps) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const isIconVisible = height / fontScale >= MIN_HEIGHT_FOR_ICON;
  const isBusy = actions.some((action) => action.isBusy);

  return (
    <ModalPanel label={title} position="center" onClose={() => !isBusy && onClose()}>
      <View style={styles.content}>
        {icon && isIconVisible && <IconTile icon={icon} tone={tone} size="medium" />}
        <PanelHeading title={title} message={message} />
        {children}
        <InlineError message={errorMessage} />
        <View style={styles.buttons}>
          {actions.map((action) => (
            <Button key={action.label} isDisabled={isBusy && !action.isBusy} {...action} />
          ))}
          {closeLabel !== null && (
            <Button
              variant="secondary"
              label={closeLabel ?? t('common.cancel')}
              isDisabled={isBusy}
              onPress={onClose}
            />
          )}
        </View>
      </View>
    </ModalPanel>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, gap: spacing.md },
  buttons: { gap: spacing.sm },
});
