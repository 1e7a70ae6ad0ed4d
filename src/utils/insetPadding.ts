import type { EdgeInsets } from 'react-native-safe-area-context';

/** The padding that keeps content `margin` points inside `insets`. */
export function getInsetPadding({ top, right, bottom, left }: EdgeInsets, margin = 0) {
  return {
    paddingTop: top + margin,
    paddingRight: right + margin,
    paddingBottom: bottom + margin,
    paddingLeft: left + margin,
  };
}
