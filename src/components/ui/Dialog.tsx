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

/** A shorter window has no room for the icon and the full padding. */
const MIN_FULL_LAYOUT_HEIGHT = 600;

interface DialogProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  errorMessage?: string | null;
  /** Stacked above the closing button. The dialog cannot be closed while one is busy. */
  actions?: ButtonProps[];
  /** The label of the closing button, which never scrolls out of view. "Cancel" by default. */
  closeLabel?: string;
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
  const isShortWindow = height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
  const isBusy = actions.some((action) => action.isBusy);
  const padding = isShortWindow ? spacing.md : spacing.lg;

  const footer = (
    <View style={[styles.footer, { paddingHorizontal: padding, paddingBottom: padding }]}>
      <Button
        variant="secondary"
        label={closeLabel ?? t('common.cancel')}
        isDisabled={isBusy}
        onPress={onClose}
      />
    </View>
  );

  return (
    <ModalPanel
      label={title}
      position="center"
      footer={footer}
      onClose={() => !isBusy && onClose()}
    >
      <View style={[styles.content, { paddingHorizontal: padding, paddingTop: padding }]}>
        {icon && !isShortWindow && <IconTile icon={icon} tone={tone} size="medium" />}
        <PanelHeading title={title} message={message} />
        {children}
        <InlineError message={errorMessage} />
        <View style={styles.buttons}>
          {actions.map((action) => (
            <Button key={action.label} isDisabled={isBusy && !action.isBusy} {...action} />
          ))}
        </View>
      </View>
    </ModalPanel>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  buttons: { gap: spacing.sm },
  footer: { paddingTop: spacing.sm },
});
