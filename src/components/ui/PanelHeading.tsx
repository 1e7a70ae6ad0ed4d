import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Text } from './Text';

interface PanelHeadingProps {
  title: string;
  message?: string;
}

export function PanelHeading({ title, message }: PanelHeadingProps) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="label" color="secondaryText">
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
});
