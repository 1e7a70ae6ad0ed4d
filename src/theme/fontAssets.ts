import Ionicons from '@expo/vector-icons/Ionicons';
// Each weight is imported alone: a package's index would bundle all nine, at about 6 MB each.
import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular';
import { NotoSansJP_700Bold } from '@expo-google-fonts/noto-sans-jp/700Bold';
import { NotoSansKR_400Regular } from '@expo-google-fonts/noto-sans-kr/400Regular';
import { NotoSansKR_700Bold } from '@expo-google-fonts/noto-sans-kr/700Bold';
import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';

export const fontAssets = {
  ...Ionicons.font,
  NotoSansJP_400Regular,
  NotoSansJP_700Bold,
  NotoSansKR_400Regular,
  NotoSansKR_700Bold,
  SpaceMono_400Regular,
};
