import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { IconButton } from '../ui';

interface RowMenuButtonProps {
  label: string;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

/** Opens a row's long-press menu. It lies over the row, since a button cannot contain another. */
export function RowMenuButton({ style, ...buttonProps }: RowMenuButtonProps) {
  return (
    <IconButton
      icon="ellipsis-vertical"
      iconSize={18}
      color="secondaryText"
      style={[styles.button, style]}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: 0 },
});
