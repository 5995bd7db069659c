import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { liftHaptic } from '#src/shared/components/haptics.js';
import { RoundButton, Screen, Text, loadLater } from '#src/shared/components/index.js';
import { colors } from '#src/shared/theme/index.js';
import { withCardAt } from '../cardOrder.js';
import { cardName } from '../cardText.js';
import { ARROWS_WIDTH, ArrangeRow } from '../components/ArrangeRow.js';
import { useCardOrder } from '../hooks/useCardOrder.js';

const Sorter = loadLater(() => import('../components/Sorter.js')).later((module) => module.Sorter);

const BESIDE_ARROWS = { right: -ARROWS_WIDTH };

/** Today's cards as a list that fits the screen. Every move is saved at once. `params.card` is the one held. */
export function ArrangeScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { order: saved, saveOrder } = useCardOrder();
  const [order, setOrder] = useState(saved);
  const [moved, setMoved] = useState(null);
  const [dragging, setDragging] = useState(false);

  async function move(card, place) {
    if (order[place] === card) return;
    const next = withCardAt(order, card, place);
    const text = t('today.arrange.moved', { name: cardName(t, card), place: place + 1, total: order.length });
    setOrder(next);
    setMoved({ card, text });
    if (await saveOrder(next)) return AccessibilityInfo.announceForAccessibility(text);
    setOrder(saved);
    setMoved(null);
  }

  function renderRow({ item: card, drag, isActive }) {
    const place = order.indexOf(card);
    return (
      <ArrangeRow
        card={card}
        isFirst={place === 0}
        isLast={place === order.length - 1}
        marked={card === (moved ?? params)?.card}
        lifted={isActive}
        onLift={drag}
        onStep={(step) => move(card, place + step)}
      />
    );
  }

  return (
    <Screen
      title={t('today.arrange.title')}
      action={<RoundButton icon="check" accent={colors.brand} label={t('common.done')} onPress={navigation.goBack} />}
      scrollProps={{ scrollEnabled: !dragging }}
    >
      <Sorter
        data={order}
        renderItem={renderRow}
        dragHitSlop={BESIDE_ARROWS}
        onDragBegin={() => {
          liftHaptic();
          setDragging(true);
        }}
        onDragEnd={({ from, to }) => {
          setDragging(false);
          if (from !== to) move(order[from], to);
        }}
      />
      <Text variant="caption" role="status">
        {moved?.text ?? t('today.arrange.hint')}
      </Text>
    </Screen>
  );
}
