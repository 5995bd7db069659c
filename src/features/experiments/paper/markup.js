import escapeHtml from 'escape-html';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function textOf(part) {
  if (part instanceof Markup) return part.text;
  if (Array.isArray(part)) return part.map(textOf).join('');
  return part || part === 0 ? escapeHtml(String(part)) : '';
}

/** A template tag that escapes all that is put into it, except other `markup`. So a user's words stay words. */
export const markup = (literals, ...parts) =>
  new Markup(literals.map((literal, index) => literal + textOf(parts[index])).join(''));
