// Text reduced to what tells words apart, so that case, accents and punctuation do not matter.
const UNDECOMPOSED = { ł: 'l', ı: 'i', ß: 'ss' };

export const fold = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u3099\u309a]/g, '')
    .replace(/[łıß]/g, (letter) => UNDECOMPOSED[letter]);

export const wordsOf = (text) => fold(text.replace(/([a-z]{2})([A-Z])/g, '$1 $2')).match(/[\p{L}\d]+|%/gu) ?? [];

/** The phrases of a list that is written with commas between them, each as its words with spaces between. */
export const phrases = (list) => list.split(',').map((phrase) => wordsOf(phrase).join(' '));
