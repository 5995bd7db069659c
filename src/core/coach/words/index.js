// What the built-in coach knows of each language: for each meaning, phrases with commas between them.
//   a/b  either word     *  any letters     #  a number     '  an apostrophe or none
//   ~  up to three words     @  any of the drugs     $  the end     (these three in urgent and clinician only)
// A subject's first phrase spells it in an offer. understand.js says what the other meanings do.
import de from './de.js';
import en from './en.js';
import es from './es.js';
import fr from './fr.js';
import it from './it.js';
import ja from './ja.js';
import nl from './nl.js';
import pl from './pl.js';
import pt from './pt.js';
import shared from './shared.js';
import tr from './tr.js';

export const WORDS = { en, es, fr, de, it, pt, nl, pl, tr, ja };

/** meaning → phrases */
export function phrasesOf(language) {
  const table = {};
  for (const entry of (WORDS[language] + shared).trim().split(/\n+(?=\S)|; /)) {
    const [meaning, list] = entry.split(':');
    table[meaning] ??= [];
    table[meaning].push(...list.trim().split(/,\s+/));
  }
  return table;
}
