import Svg, { Path } from 'react-native-svg';
import { colors } from '../theme/index.js';
import { ICON_PATHS } from './iconPaths.js';

const KEEP_SIZE = { flexShrink: 0 };

export function Icon({ name, color = colors.soft, size = 20, weight = 2 }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={KEEP_SIZE} aria-hidden>
      <Path
        d={ICON_PATHS[name]}
        fill="none"
        stroke={color}
        strokeWidth={weight}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
