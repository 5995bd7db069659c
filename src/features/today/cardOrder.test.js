import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { TODAY_CARDS } from '#src/core/records/limits.js';
import { completeOrder, withCardAt, withUnknownCards } from './cardOrder.js';

const anyCard = fc.constantFrom(...TODAY_CARDS);

test('a saved order leads, with repeats and unknown cards dropped and the missing ones after it', () => {
  assert.deepEqual(completeOrder(undefined), TODAY_CARDS);
  const rest = TODAY_CARDS.filter((card) => !['water', 'hrv'].includes(card));
  assert.deepEqual(completeOrder(['water', 'mood', 'hrv', 'water']), ['water', 'hrv', ...rest]);
});

test('a move puts one card in its place and keeps the order of the others', () => {
  const property = fc.property(fc.array(anyCard), anyCard, fc.nat(TODAY_CARDS.length - 1), (saved, card, place) => {
    const before = completeOrder(saved);
    const after = withCardAt(before, card, place);
    assert.equal(after[place], card);
    assert.deepEqual(after.toSpliced(place, 1), before.toSpliced(before.indexOf(card), 1));
  });
  fc.assert(property, { seed: 5 });
});

test('the cards of a newer app keep their places when the others move', () => {
  assert.deepEqual(withUnknownCards(['hrv', 'water'], ['water', 'pollen', 'hrv']), ['hrv', 'pollen', 'water']);
});
