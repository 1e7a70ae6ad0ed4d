import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme';
import { Text, Touchable } from '../ui';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  isSubtle?: boolean;
  isBold?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextLink({ label, onPress, isSubtle = false, isBold, style }: TextLinkProps) {
  return (
    <Touchable role="link" onPress={onPress} style={[styles.link, style]}>
      <Text
        variant={isSubtle ? 'caption' : 'label'}
        color={isSubtle ? 'secondaryText' : 'primaryText'}
        isBold={isBold}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
