import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { radii, type Tone, toneColorNames } from '../../theme';
import { Icon, type IconName } from './Icon';

const TILE_SIZES = {
  small: { side: 36, iconSize: 19, borderRadius: radii.sm },
  medium: { side: 48, iconSize: 24, borderRadius: radii.md },
  large: { side: 96, iconSize: 46, borderRadius: radii.full },
};

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof TILE_SIZES;
}

export function IconTile({ icon, tone = 'primary', size = 'small' }: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColorNames[tone];
  const { side, iconSize, borderRadius } = TILE_SIZES[size];

  return (
    <View
      style={[
        styles.tile,
        { width: side, height: side, borderRadius, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={iconSize} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
