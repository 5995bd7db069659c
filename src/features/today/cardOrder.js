import { TODAY_CARDS } from '#src/core/records/limits.js';

/** Every card once: the saved order, then any card that it does not name. */
export const completeOrder = (saved = []) =>
  [...new Set([...saved, ...TODAY_CARDS])].filter((card) => TODAY_CARDS.includes(card));

export function withCardAt(order, card, place) {
  const others = order.filter((other) => other !== card);
  return [...others.slice(0, place), card, ...others.slice(place)];
}

/** `order` with the cards of a newer app back in the places that they have in `saved`. */
export const withUnknownCards = (order, saved = []) =>
  saved.reduce((all, card, place) => (TODAY_CARDS.includes(card) ? all : withCardAt(all, card, place)), order);
