import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_TITLE_WIDTH = 60;

interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** The current choice, shown at the end of the row. */
  value?: string;
  /** A control at the end of the row. Leave out `onPress` when it is interactive. */
  accessory?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  isDisabled?: boolean;
  /** Drawn under the row at its full width. */
  children?: ReactNode;
}

export function ListRow({
  title,
  description,
  icon,
  tone,
  value,
  accessory,
  onPress,
  isDisabled,
  children,
}: ListRowProps) {
  const { fontScale } = useWindowDimensions();

  const content = (
    <>
      <View style={styles.line}>
        {icon && <IconTile icon={icon} tone={tone} />}
        <View style={styles.wrappingLine}>
          <View style={[styles.texts, { minWidth: MIN_TITLE_WIDTH * fontScale }]}>
            <Text color={tone === 'error' && onPress ? 'error' : 'text'}>{title}</Text>
            {description !== undefined && (
              <Text variant="caption" color="secondaryText">
                {description}
              </Text>
            )}
          </View>
          {value !== undefined && (
            <Text variant="label" color="secondaryText">
              {value}
            </Text>
          )}
          {accessory}
        </View>
        {onPress && <Icon name="chevron-forward" size={16} color="secondaryText" />}
      </View>
      {children}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      feedback="highlight"
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.ms,
    paddingVertical: spacing.sm,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  // With large text, the accessory moves under the title instead of squeezing it.
  wrappingLine: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  texts: { flex: 1, paddingVertical: 2 },
});
