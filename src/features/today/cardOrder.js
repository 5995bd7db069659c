import { TODAY_CARDS } from '../../core/records/limits.js';

/** Every card once: the saved order, then any card that it does not name. */
export const completeOrder = (saved = []) =>
  [...new Set([...saved, ...TODAY_CARDS])].filter((card) => TODAY_CARDS.includes(card));

export function withCardAt(order, card, place) {
  const others = order.filter((other) => other !== card);
  return [...others.slice(0, place), card, ...others.slice(place)];
}
