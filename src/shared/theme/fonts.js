import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { loadAsync } from 'expo-font';

/** The style of a weight: 400, 600 or 800. A phone has one family for each. */
export const face = (weight) => ({ fontFamily: `Inter${weight}` });

export const loadFonts = () =>
  loadAsync({ Inter400: Inter_400Regular, Inter600: Inter_600SemiBold, Inter800: Inter_800ExtraBold });
