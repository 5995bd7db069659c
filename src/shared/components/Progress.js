import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, corners, layout, tint } from '../theme/index.js';

const clamp = (share) => Math.min(1, Math.max(0, share));

/** A ring filled to `share` (0 to 1), with its children in the middle. `label` reads it out as one picture. */
export function Ring({ share, accent, size, thickness = size / 11, label, children }) {
  const radius = (size - thickness) / 2;
  const length = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth: thickness };
  return (
    <View
      {...(label && { accessible: true, role: 'img', 'aria-label': label })}
      style={[layout.centre, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.ring} aria-hidden>
        <Circle {...circle} stroke={tint(accent, 0.16)} />
        {share > 0 && (
          <Circle {...circle} stroke={accent} strokeLinecap="round" strokeDasharray={[length * clamp(share), length]} />
        )}
      </Svg>
      {children}
    </View>
  );
}

/** A bar filled to `share`. Without a `label` it only repeats the text beside it. */
export function Meter({ share, accent = colors.brand, label }) {
  const percent = Math.round(clamp(share) * 100);
  const meaning = label && {
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  };
  return (
    <View {...meaning} style={[styles.track, { backgroundColor: tint(accent, 0.16) }]}>
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  track: { height: 6, borderRadius: corners.round },
});
