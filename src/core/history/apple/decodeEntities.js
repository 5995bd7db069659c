import { Parser } from 'htmlparser2';

/** An attribute's raw text with "&amp;" and the like turned into what they stand for. */
export function decodeEntities(raw) {
  let text = '';
  new Parser({ ontext: (piece) => (text += piece) }, { xmlMode: true }).end(raw.replace(/</g, '&lt;'));
  return text;
}
