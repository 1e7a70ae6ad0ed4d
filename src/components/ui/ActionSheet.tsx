import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import type { Locale } from '../../types/domain';
import { Button } from './Button';
import { Divider } from './Divider';
import { Icon, type IconName } from './Icon';
import { ModalPanel } from './ModalPanel';
import { PanelHeading } from './PanelHeading';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ActionSheetOption {
  label: string;
  description?: string;
  icon?: IconName;
  /** The language of `label`, when it is not the app's. */
  locale?: Locale;
  isDestructive?: boolean;
  /** Set it on every option of a sheet that picks one value. */
  isSelected?: boolean;
  /** Called after the sheet's `onClose`. */
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  message?: string;
  options: ActionSheetOption[];
  onClose: () => void;
}

/** Open while mounted. */
export function ActionSheet({ title, message, options, onClose }: ActionSheetProps) {
  const { t } = useTranslation();

  return (
    <ModalPanel label={title} position="bottom" onClose={onClose}>
      <View style={styles.header}>
        <PanelHeading title={title} message={message} />
      </View>
      <Divider />
      {options.map((option) => {
        const choiceColor = option.isSelected ? 'primaryText' : 'text';
        const color = option.isDestructive ? 'error' : choiceColor;
        return (
          <Touchable
            key={option.label}
            role={option.isSelected === undefined ? 'button' : 'radio'}
            aria-checked={option.isSelected}
            feedback="highlight"
            onPress={() => {
              onClose();
              option.onPress();
            }}
            style={styles.option}
          >
            {option.icon && <Icon name={option.icon} size={22} color={color} />}
            <View style={styles.optionTexts}>
              <Text color={color} isBold={option.isSelected} locale={option.locale}>
                {option.label}
              </Text>
              {option.description !== undefined && (
                <Text variant="caption" color="secondaryText">
                  {option.description}
                </Text>
              )}
            </View>
            {option.isSelected && <Icon name="checkmark" size={22} color={color} />}
          </Touchable>
        );
      })}
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={onClose}
        style={styles.cancel}
      />
    </ModalPanel>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.md },
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  optionTexts: { flex: 1 },
  cancel: { margin: spacing.md, marginTop: spacing.sm },
});
