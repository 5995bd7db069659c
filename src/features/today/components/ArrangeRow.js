import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text, Touch } from '#src/shared/components/index.js';
import { accents, colors, corners, layout, sizes, space, tinted } from '#src/shared/theme/index.js';
import { cardName } from '../cardText.js';

export const ARROWS_WIDTH = 2 * sizes.touch;

/** A card in the list. It is dragged by its name; the arrows do the same for a keyboard or a screen reader. */
export function ArrangeRow({ card, isFirst, isLast, marked, lifted, onLift, onStep }) {
  const { t } = useTranslation();
  const name = cardName(t, card);
  const accent = accents[card] ?? colors.brand;
  const arrow = (way, step, disabled) => (
    <Touch
      label={t(`today.arrange.${way}`, { name })}
      disabled={disabled}
      style={layout.centre}
      onPress={() => onStep(step)}
    >
      <Icon name={way} size={18} />
    </Touch>
  );
  return (
    <View
      style={[styles.row, marked && tinted(accent), lifted && { backgroundColor: colors.raised, borderColor: accent }]}
    >
      {/* With a browser's usual delay, a quick tap would lift the row after the finger had left, and it would stay up. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        delayPressIn={0}
        onPressIn={onLift}
        style={[layout.row, layout.fill, styles.handle]}
      >
        <Icon name="grip" color={colors.faint} size={18} />
        <Icon name={card} color={accent} />
        <Text variant="strong" style={layout.fill}>
          {name}
        </Text>
      </Pressable>
      {arrow('up', -1, isFirst)}
      {arrow('down', 1, isLast)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    marginBottom: 2,
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: corners.field,
  },
  // `touchAction` keeps a browser from scrolling the page with a finger that holds a row.
  handle: { gap: 6, paddingLeft: space.sm, touchAction: 'none', userSelect: 'none' },
});
