// What the built-in coach knows of each language: for each meaning, phrases with commas between them.
//   a/b  either word      *  any letters      #  a number      a + b  both, anywhere (urgent and clinician only)
// Besides metrics, topics and periods, the meanings are:
//   overview, drank   name the score, or water, when nothing else is named
//   how, better       together they ask for advice
//   better, versus    set a past period against the present one
//   whatIs, mine      the first without the second asks for a definition or a general rule
//   why, helped, latest   ask what lowered the score, whether a habit helped, and for the last experiment
//   beyond            made of known words, yet asks for something else
//   plain             changes nothing
import de from './de.js';
import en from './en.js';
import es from './es.js';
import fr from './fr.js';
import it from './it.js';
import ja from './ja.js';
import nl from './nl.js';
import pl from './pl.js';
import pt from './pt.js';
import tr from './tr.js';

export const WORDS = { en, es, fr, de, it, pt, nl, pl, tr, ja };
