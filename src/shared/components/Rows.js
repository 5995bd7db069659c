import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, layout, space, surfaces, useFontScale } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touch } from './Touch.js';

// A value that would leave its title less room goes under it.
const LEAST_TITLE_WIDTH = 112;

/** A card of rows with a line between them. */
export function Rows({ children, ...rest }) {
  return (
    <View style={surfaces.card} {...rest}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </View>
  );
}

/** With `onPress` it is one control. `trailing` replaces the chevron. */
export function Row({ icon, accent, title, detail, value, trailing, ...rest }) {
  const fontScale = useFontScale();
  const Box = rest.onPress ? Touch : View;
  const label = rest.onPress && { label: [title, value, detail].filter(Boolean).join(', ') };
  return (
    <Box style={styles.row} {...label} {...rest}>
      {icon && <Icon name={icon} color={accent} />}
      <View style={[layout.fill, styles.texts]}>
        <View style={[styles.titles, { flexBasis: LEAST_TITLE_WIDTH * fontScale }]}>
          <Text variant="strong">{title}</Text>
          {detail ? <Text variant="caption">{detail}</Text> : null}
        </View>
        {value ? (
          <Text variant="soft" style={styles.value}>
            {value}
          </Text>
        ) : null}
      </View>
      {trailing === undefined ? rest.onPress && <Icon name="forward" color={colors.faint} size={16} /> : trailing}
    </Box>
  );
}

export function SwitchRow({ on, onChange, ...rest }) {
  const track = (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={[styles.thumb, on && styles.thumbOn]} />
    </View>
  );
  return <Row role="switch" aria-checked={on} onPress={() => onChange(!on)} trailing={track} {...rest} />;
}

/** One of several in a `Rows` whose role is radiogroup. */
export function RadioRow({ chosen, ...rest }) {
  const mark = chosen ? <Icon name="check" color={colors.brand} /> : null;
  return <Row role="radio" aria-checked={chosen} trailing={mark} {...rest} />;
}

const styles = StyleSheet.create({
  divided: { borderTopWidth: 1, borderColor: colors.line },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  texts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  titles: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
  track: { width: 48, padding: 3, borderRadius: corners.round, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.brand },
  thumb: { width: 22, height: 22, borderRadius: corners.round, backgroundColor: colors.text },
  thumbOn: { alignSelf: 'flex-end', backgroundColor: colors.ground },
});
