// What keeps people from reading or using the screen that is in front.
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { LANGUAGES } from '#src/core/languages.js';

/** French has the longest texts, German the longest words, and Japanese its own script. */
export const tourLanguages = () => (process.env.FULL_TOUR ? Object.keys(LANGUAGES) : ['fr', 'de', 'ja']);

/** Runs in the page: small targets, and text that leaves the screen, is cut short or breaks inside a word. */
function layoutFaults() {
  const THUMB = 44;
  // Addresses and codes may break anywhere, and so may Japanese.
  const WORDS = /(?<![\w@/.])\p{Script=Latin}{2,}(?![\w@/]|\.\w)/gu;
  const inFront = document.querySelector('[aria-modal=true]') ?? document;
  const all = (selector) =>
    [...inFront.querySelectorAll(selector)].filter(
      (node) => node.checkVisibility() && !node.closest('[aria-hidden=true]'),
    );
  const named = (fault) => (node) => `${fault}: ${node.ariaLabel ?? node.textContent}`;
  const scrollsSideways = (node) =>
    Boolean(node) && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));

  function isSmall(node) {
    const { width, height } = node.getBoundingClientRect();
    return Math.round(Math.min(width, height)) < THUMB;
  }
  function isOutside(node) {
    const { left, right } = node.getBoundingClientRect();
    return (left < -1 || right > window.innerWidth + 1) && !scrollsSideways(node);
  }
  const brokenWords = (text) =>
    [...text.data.matchAll(WORDS)].filter(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
    });

  const controls = all('button, input, textarea, [role=button], [role=radio], [role=switch], [role=tab]');
  const texts = all('div[dir], h1, h2, h3');
  return [
    ...controls.filter(isSmall).map(named(`Under ${THUMB} px`)),
    ...[...controls, ...texts].filter(isOutside).map(named('Off the screen')),
    ...texts.filter((node) => node.scrollWidth > node.clientWidth + 1).map(named('Cut short')),
    ...texts.filter((node) => /^[a-z]\w+(\.[a-z]\w*){2,}$/.test(node.textContent)).map(named('An untranslated key')),
    ...texts
      .filter((node) => node.dataset.testid !== 'feed-key')
      .flatMap((node) => [...node.childNodes].filter((child) => child instanceof Text))
      .flatMap(brokenWords)
      .map(([word]) => `Broken in two: ${word}`),
  ];
}

export async function axeFaults(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

export const fitFaults = (page) => page.evaluate(layoutFaults);

export const accessFaults = async (page) => [...(await fitFaults(page)), ...(await axeFaults(page))];

export const expectAccessible = async (page) => expect(await accessFaults(page)).toEqual([]);
