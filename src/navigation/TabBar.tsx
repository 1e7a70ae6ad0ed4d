import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '../components/ui';
import { useIsRecording } from '../hooks/useIsRecording';
import { useTheme } from '../hooks/useTheme';
import { radii, spacing, videoColors } from '../theme';

const TABS = [
  { routeName: 'index', labelKey: 'tabs.record', icon: 'videocam' },
  { routeName: 'clips', labelKey: 'tabs.clips', icon: 'film' },
  { routeName: 'uploads', labelKey: 'tabs.uploads', icon: 'cloud-upload' },
  { routeName: 'settings', labelKey: 'tabs.settings', icon: 'settings' },
] as const;

const RAIL_WIDTH = 80;

interface TabBarProps extends BottomTabBarProps {
  /** Stands at the left edge, which leaves a landscape screen its full height. */
  isRail: boolean;
}

export function TabBar({ state, navigation, insets, isRail }: TabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isRecording = useIsRecording();
  const layoutStyle = isRail
    ? [styles.rail, { width: RAIL_WIDTH + insets.left, paddingLeft: insets.left }]
    : styles.bar;

  return (
    <View
      role="tablist"
      style={[
        layoutStyle,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.outline,
        },
      ]}
    >
      {TABS.map(({ routeName, labelKey, icon }, index) => {
        const isSelected = state.index === index;
        const hasIndicator = routeName === 'index' && isRecording && !isSelected;
        const idleColor = hasIndicator ? 'error' : 'secondaryText';
        const color = isSelected ? 'primaryText' : idleColor;

        function selectTab() {
          // Lists listen for this event to scroll to their top.
          const target = state.routes[index]?.key;
          navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
          navigation.navigate(routeName);
        }

        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            aria-label={t(hasIndicator ? 'tabs.recordingLabel' : labelKey)}
            onPress={selectTab}
            style={styles.tab}
          >
            <View>
              <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
              {hasIndicator && <View style={[styles.indicator, { borderColor: colors.surface }]} />}
            </View>
            <Text
              variant="caption"
              color={color}
              isBold={isSelected || hasIndicator}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
            >
              {t(hasIndicator ? 'tabs.recording' : labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  rail: { paddingTop: spacing.md, borderRightWidth: 1 },
  tab: { flex: 1, minHeight: 54, alignItems: 'center', justifyContent: 'center', gap: 2 },
  indicator: {
    position: 'absolute',
    top: -2,
    right: -7,
    width: 13,
    height: 13,
    borderWidth: 2,
    borderRadius: radii.full,
    backgroundColor: videoColors.record,
  },
});
