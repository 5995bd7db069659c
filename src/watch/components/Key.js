import { StyleSheet } from 'react-native';
import { Icon } from '#src/shared/components/Icon.js';
import { Touch } from '#src/shared/components/Touch.js';
import { colors, corners, layout, space, tinted } from '#src/shared/theme/index.js';
import { Small } from './Face.js';

/** A round button, or with `text` one that fills its row. `solid` marks the main action. */
export function Key({ icon, text, label = text, accent, solid, ...rest }) {
  const ink = solid ? colors.ground : (accent ?? colors.text);
  const box = solid ? { backgroundColor: accent, borderColor: accent } : accent && tinted(accent);
  return (
    <Touch label={label} style={[layout.centre, styles.key, box, text && styles.wide]} {...rest}>
      {icon && <Icon name={icon} color={ink} size={text ? 16 : 20} />}
      {text && (
        <Small color={ink} numberOfLines={2} style={styles.text}>
          {text}
        </Small>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  key: {
    flexDirection: 'row',
    gap: space.xs,
    borderWidth: 1,
    borderRadius: corners.round,
    backgroundColor: colors.raised,
    borderColor: colors.line,
  },
  wide: { flex: 1, paddingHorizontal: space.xs },
  text: { fontSize: 13, lineHeight: 15 },
});
