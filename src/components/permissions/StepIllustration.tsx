import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme';
import { Icon, type IconName, IconTile } from '../ui';

// A shorter window gives its room to the text.
const MIN_HEIGHT_FOR_ROAD = 760;
const MIN_HEIGHT_FOR_TILE = 640;

interface StepIllustrationProps {
  icon: IconName;
}

/** A road that runs towards the step's icon. */
export function StepIllustration({ icon }: StepIllustrationProps) {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  if (height < MIN_HEIGHT_FOR_TILE) return null;
  if (height < MIN_HEIGHT_FOR_ROAD) return <IconTile icon={icon} size="large" />;

  return (
    <View aria-hidden style={styles.area}>
      <View style={styles.canvas}>
        <Svg width={280} height={240}>
          <Defs>
            <LinearGradient id="road" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.indicator} stopOpacity={0.45} />
              <Stop offset="1" stopColor={colors.indicator} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Circle cx={140} cy={100} r={98} fill={colors.indicator} fillOpacity={0.06} />
          <Circle cx={140} cy={100} r={70} fill={colors.indicator} fillOpacity={0.1} />
          <Path d="M122 130H158L272 240H8Z" fill="url(#road)" />
          <Path
            d="M139 150h2l.4 10h-2.8ZM138.3 170h3.4l.6 16h-4.6ZM137.2 200h5.6l.9 26h-7.4Z"
            fill={colors.primaryText}
          />
        </Svg>
        <View style={[styles.tile, { backgroundColor: colors.primary }]}>
          <Icon name={icon} size={40} color="onPrimary" />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  canvas: { width: 280, height: 240 },
  tile: {
    position: 'absolute',
    top: 60,
    left: 100,
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg + radii.sm,
  },
});
