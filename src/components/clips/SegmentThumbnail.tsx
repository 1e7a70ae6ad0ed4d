import { Image, StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { useFileUri } from '../../hooks/useFileUri';
import { radii } from '../../theme';
import { Icon, type IconName } from '../ui';

interface SegmentThumbnailProps {
  thumbnailPath: string | null;
  /** Drawn where there is no image. */
  placeholderIcon?: IconName;
  width?: number;
}

/** Decorative: the row around it names the segment. */
export function SegmentThumbnail({
  thumbnailPath,
  placeholderIcon = 'film-outline',
  width = 96,
}: SegmentThumbnailProps) {
  const { colors } = useTheme();
  const uri = useFileUri(thumbnailPath);
  return (
    <View aria-hidden style={[styles.frame, { width, backgroundColor: colors.surfaceRaised }]}>
      <Icon name={placeholderIcon} color="secondaryText" />
      {uri !== null && <Image source={{ uri }} resizeMode="cover" style={styles.image} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    overflow: 'hidden',
  },
  image: { position: 'absolute', width: '100%', height: '100%' },
});
