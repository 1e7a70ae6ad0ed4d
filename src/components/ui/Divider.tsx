import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

interface DividerProps {
  style?: StyleProp<ViewStyle>;
}

export function Divider({ style }: DividerProps) {
  const { colors } = useTheme();
  return <View style={[{ height: 1, backgroundColor: colors.outline }, style]} />;
}
