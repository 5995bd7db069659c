// JSON.parse cannot be interrupted, and its time depends less on a text's length than on its shape: 4 MB of meals
// take 40 ms, and 4 MB of objects that each have fields of their own take 40 times as long.
import { randomInt } from 'node:crypto';
import { apiError } from '../http/errors.js';
import { createPace } from './pace.js';

const MOST_VALUES = 2000;
const MOST_LEVELS = 64;
// A layout is a field's name together with those before it in its object.
const MOST_LAYOUTS = 2000;
// V8 is several times slower at the fields of a very wide object, so these count for more.
const WIDE = { fields: 100, values: 10 };
const BYTES_AT_A_TIME = 256 * 1024;

const [QUOTE, BACKSLASH, COMMA, COLON, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = Buffer.from('"\\,:[]{}');

/** Returns `scan(bytes)`, which takes a text piece by piece and gives the counts so far. It checks no syntax. */
function createScanner() {
  const multiplier = randomInt(2 ** 30) * 2 + 1;
  const mix = (hash, number) => Math.imul(hash ^ (hash >>> 15) ^ number, multiplier);
  const layouts = new Set();
  const open = [];
  let [values, levels, textHash, inText, isEscaped] = [0, 0, 0, false, false];

  return function scan(bytes) {
    for (let at = 0; at < bytes.length; at++) {
      const byte = bytes[at];
      if (inText) {
        inText = isEscaped || byte !== QUOTE;
        isEscaped = !isEscaped && byte === BACKSLASH;
        textHash = mix(textHash, byte);
      } else if (byte === QUOTE) {
        inText = true;
        textHash = 0;
      } else if (byte === COLON && open.length > 0) {
        const object = open.at(-1);
        object.layout = mix(object.layout, textHash);
        object.fields += 1;
        layouts.add(object.layout);
        if (object.fields > WIDE.fields) values += WIDE.values;
      } else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
        levels = Math.max(levels, open.push({ layout: 0, fields: 0 }));
        values += 1;
      } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) {
        open.pop();
      } else if (byte === COMMA) {
        values += 1;
      }
    }
    return { values, levels, layouts: layouts.size };
  };
}

const tooLarge = (what) => apiError(413, 'too_large', `The request has ${what}.`);

/** Refuses JSON that would take long to parse or check. A route raises `mostValues` in its `config`. */
export async function checkShape(bytes, mostValues = MOST_VALUES, mostLayouts = MOST_LAYOUTS) {
  const scan = createScanner();
  const pause = createPace();
  for (let from = 0; from < bytes.length; from += BYTES_AT_A_TIME) {
    const { values, levels, layouts } = scan(bytes.subarray(from, from + BYTES_AT_A_TIME));
    if (levels > MOST_LEVELS) throw apiError(400, 'invalid_input', `The request is nested over ${MOST_LEVELS} deep.`);
    if (values > mostValues) throw tooLarge(`more than ${mostValues} values`);
    if (layouts > mostLayouts) throw tooLarge(`more than ${mostLayouts} different fields`);
    await pause();
  }
}
