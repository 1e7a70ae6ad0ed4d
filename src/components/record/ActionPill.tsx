import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme';
import { Touchable } from '../ui';
import { StatusPill, type StatusPillProps } from './StatusPill';

interface ActionPillProps extends Omit<StatusPillProps, 'isAction'> {
  onPress: () => void;
}

export function ActionPill({ onPress, ...pill }: ActionPillProps) {
  return (
    <Touchable aria-label={pill.label} onPress={onPress} style={styles.button}>
      <StatusPill {...pill} isAction />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin gives the pill a full touch target without making its row taller.
  button: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -6,
    justifyContent: 'center',
  },
});
