// A phone enlarges text by itself, to the size that the user has set.
import { useWindowDimensions } from 'react-native';

export const useFontScale = () => useWindowDimensions().fontScale;

export const enlarged = (style) => style;
