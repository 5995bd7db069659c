// A long press on a card starts its drag. The cards fold into a list that fits the screen, so nothing has to scroll.
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { liftHaptic } from '#src/shared/components/haptics.js';
import { Icon, Text } from '#src/shared/components/index.js';
import { accents, colors, corners, layout, sizes, space, surfaces, tinted } from '#src/shared/theme/index.js';
import { withCardAt } from '../cardOrder.js';
import { cardName } from '../cardText.js';
import { useFinger } from '../hooks/useFinger';

const ROW_HEIGHT = 52;
// A finger that is only held down wavers by less.
const WAVER_PX = 10;

const clamp = (value, high) => Math.max(0, Math.min(high, value));

function FoldedCards({ held: { card, order, place, listTop, rowHeight } }) {
  const { t } = useTranslation();
  return (
    <View testID="folded-cards" style={[StyleSheet.absoluteFill, styles.ground, { paddingTop: listTop }]}>
      {withCardAt(order, card, place).map((each) => {
        const accent = accents[each] ?? colors.brand;
        const lifted = each === card && [tinted(accent), { borderColor: accent }];
        return (
          <View key={each} style={[surfaces.card, layout.row, styles.row, { height: rowHeight - 2 }, lifted]}>
            <Icon name={each} color={accent} />
            <Text variant="strong" numberOfLines={1} style={layout.fill}>
              {cardName(t, each)}
            </Text>
            {lifted && <Icon name="grip" color={accent} />}
          </View>
        );
      })}
    </View>
  );
}

/** `children({ lift, isHeld })` draws the cards; `lift(card, event)` answers a long press. */
export function CardDrag({ order, onDrop, children }) {
  const navigation = useNavigation();
  const frame = useRef(null);
  // Not state: every card would be drawn again whenever another screen covers Today.
  const bounds = useRef({ top: 0, height: 0 });
  const [held, setHeld] = useState(null);
  const measure = () => frame.current?.measure((x, y, width, height, left, top) => (bounds.current = { top, height }));

  function lift(card, { nativeEvent }) {
    const fromY = nativeEvent.pageY;
    const { top, height } = bounds.current;
    const place = order.indexOf(card);
    const rowHeight = Math.min(ROW_HEIGHT, height / order.length);
    // The held card's row comes under the finger, as far as the screen allows.
    const listTop = clamp(fromY - top - (place + 0.5) * rowHeight, height - order.length * rowHeight);
    liftHaptic();
    setHeld({ card, order, place, fromY, listTop, rowHeight, isMoving: false });
  }

  function onMove(y) {
    if (!held.isMoving && Math.abs(y - held.fromY) < WAVER_PX) return;
    const place = clamp(Math.floor((y - bounds.current.top - held.listTop) / held.rowHeight), order.length - 1);
    if (!held.isMoving || place !== held.place) setHeld((now) => now && { ...now, place, isMoving: true });
  }

  function onLift() {
    const { card, place, isMoving } = held;
    setHeld(null);
    if (!isMoving) navigation.navigate('Arrange', { card });
    else if (order[place] !== card) onDrop(card, place);
  }

  const finger = useFinger({ isHeld: held !== null, onMove, onLift, onCancel: () => setHeld(null) });
  return (
    <View ref={frame} onLayout={measure} style={layout.fill}>
      <View style={layout.fill} {...finger}>
        {/* eslint-disable-next-line react-hooks/refs -- the cards call `lift` on a long press, not while drawing */}
        {children({ lift, isHeld: held !== null })}
      </View>
      {held && <FoldedCards held={held} />}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: {
    backgroundColor: colors.ground,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.gutter,
    pointerEvents: 'none',
  },
  row: { width: '100%', maxWidth: sizes.page, paddingHorizontal: space.lg, borderRadius: corners.field },
});
